import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_VARIANTS, type TextVariant, type Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'ink', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[TEXT_VARIANTS[variant], { color: colors[tone], textAlign: align }, style]}
    />
  );
}
