import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { getTranslucentColor, RADIUS, type Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface IconTileProps {
  name: string;
  tone?: Tone;
  size?: number;
  /** A solid background, which makes the tile a chart's legend. */
  fillColor?: string;
}

export function IconTile({ name, tone = 'ink', size = 40, fillColor }: IconTileProps) {
  const { colors } = useTheme();
  const toneBackground = tone === 'ink' ? colors.tint : getTranslucentColor(colors[tone]);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: fillColor ?? toneBackground },
      ]}
    >
      <Icon name={name} tone={fillColor ? 'page' : tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
});
