import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ThemeColors } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface IconProps {
  /** A Material Community Icons name. */
  name: string;
  tone?: keyof ThemeColors;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, tone = 'ink', size = 24 }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name as keyof typeof MaterialCommunityIcons.glyphMap}
      size={size}
      color={colors[tone]}
    />
  );
}
