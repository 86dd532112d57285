import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  /** Draws a tick at this fraction, such as today's position in the card year. */
  markerFraction?: number;
  tone?: Tone;
}

function toPercent(fraction: number): number {
  return Number.isNaN(fraction) ? 0 : clamp(fraction, 0, 1) * 100;
}

export function ProgressBar({
  label,
  fraction,
  markerFraction,
  tone = 'accent',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = toPercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.hairline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
      {markerFraction === undefined ? null : (
        <View
          style={[
            styles.marker,
            { left: `${toPercent(markerFraction)}%`, backgroundColor: colors.ink },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS },
  marker: { position: 'absolute', top: -4, bottom: -4, width: 2, marginLeft: -1 },
});
