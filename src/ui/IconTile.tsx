import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { getTranslucentColor, RADIUS, type Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface IconTileProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'ink', size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = tone === 'ink' ? colors.tint : getTranslucentColor(colors[tone]);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
});
