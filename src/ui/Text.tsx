import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_VARIANTS, type TextVariant, type Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';

// At this scale ₹99,99,99,999 in the figure variant still fits one line of a 360-point screen.
const MAX_FIGURE_FONT_SCALE = 1.2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'ink', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'figure' ? MAX_FIGURE_FONT_SCALE : undefined}
      {...props}
      style={[TEXT_VARIANTS[variant], { color: colors[tone], textAlign: align }, style]}
    />
  );
}
