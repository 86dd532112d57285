import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant, type Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';

// At these scales a figure of ₹99,99,99,999, and a title between its header's buttons, still fit a
// 360-point screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { figure: 1.2, title: 1.5 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'ink', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[TEXT_VARIANTS[variant], { color: colors[tone], textAlign: align }, style]}
    />
  );
}
