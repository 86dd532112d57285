export interface ThemeColors {
  page: string;
  surface: string;
  ink: string;
  muted: string;
  accent: string;
  moneyIn: string;
  dueSoon: string;
  late: string;
  /** The background of icons, tracks and selected controls. */
  tint: string;
  hairline: string;
  /** The border of a field, which needs a contrast of 3. */
  outline: string;
}

/** The colours that text and icons may take. */
export type Tone = 'ink' | 'muted' | 'accent' | 'moneyIn' | 'dueSoon' | 'late';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** One colour for each of a donut's five largest slices. */
  seriesColors: readonly string[];
}

const DARK_STATUS_COLORS = { moneyIn: '#5FD3A0', dueSoon: '#F2B65A', late: '#FF9088' };

export const THEMES = {
  light: {
    isDark: false,
    colors: {
      page: '#F7F6F2',
      surface: '#FFFFFF',
      ink: '#16181D',
      muted: '#5B606B',
      accent: '#2F3FB0',
      moneyIn: '#0B7048',
      dueSoon: '#8F5400',
      late: '#B3261E',
      tint: '#E9E9F1',
      hairline: '#DEDDD7',
      outline: '#868A93',
    },
    seriesColors: ['#2F3FB0', '#0E8A9C', '#B0458F', '#6C83E8', '#1B2150'],
  },
  dark: {
    isDark: true,
    colors: {
      page: '#0F1115',
      surface: '#1A1D23',
      ink: '#F2F3F5',
      muted: '#A3A9B5',
      accent: '#A5B0FF',
      ...DARK_STATUS_COLORS,
      tint: '#242838',
      hairline: '#2B2F38',
      outline: '#6C7280',
    },
    seriesColors: ['#A5B0FF', '#45C2D4', '#E58BC8', '#6174E0', '#E4E7FF'],
  },
  midnight: {
    isDark: true,
    colors: {
      page: '#050B1C',
      surface: '#0E1830',
      ink: '#EAF2FF',
      muted: '#98A9C9',
      accent: '#74C7FF',
      ...DARK_STATUS_COLORS,
      tint: '#152647',
      hairline: '#1D2B4A',
      outline: '#5C7099',
    },
    seriesColors: ['#74C7FF', '#B49CFF', '#F08FC0', '#3F7FD9', '#DDEEFF'],
  },
  forest: {
    isDark: true,
    colors: {
      page: '#09130F',
      surface: '#12211A',
      ink: '#EDF5EE',
      muted: '#9DB3A5',
      accent: '#C6E37F',
      ...DARK_STATUS_COLORS,
      tint: '#1D3125',
      hairline: '#23362C',
      outline: '#5F7C6B',
    },
    seriesColors: ['#C6E37F', '#58BCCB', '#D7A0DC', '#6E9B4B', '#EEF5DC'],
  },
  espresso: {
    isDark: true,
    colors: {
      page: '#16100C',
      surface: '#231A14',
      ink: '#F8F0E7',
      muted: '#BBA999',
      accent: '#EBCBA8',
      ...DARK_STATUS_COLORS,
      tint: '#34271D',
      hairline: '#392C23',
      outline: '#86715F',
    },
    seriesColors: ['#EBCBA8', '#7FBDBA', '#D592B4', '#B57A4A', '#A9A6E8'],
  },
} satisfies Record<string, Theme>;

export type ThemeName = keyof typeof THEMES;

export const BACKDROP_COLOR = '#00000099';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 12;
export const TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.6;

export const FONT_FAMILIES = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold' };

const { regular, semibold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  figure: { fontFamily: semibold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: semibold, fontSize: 16, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24, letterSpacing: -0.2 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
};

/** iOS offers more than 3, at which an amount no longer fits one line. */
export const MAX_FONT_SCALE = 2;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** `color` at 10% opacity, as a background for text in that colour. */
export function getTranslucentColor(color: string): string {
  return `${color}1A`;
}
