import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { formatWholeRupees, type Paise } from '../../model/money';
import { useTheme } from '../theme/useTheme';
import { DeferredCanvas, DonutCanvas } from './DeferredCanvas';
import { findSliceIndex } from './findSliceIndex';

const OUTER_RADIUS = 96;
const INNER_RADIUS = 70;
// The press target is a ring of 48 points, wider than the drawn one.
const MIN_PRESS_RADIUS = 48;

interface DonutChartProps<Slice> {
  /** The accessible name, to which each slice's amount is added. */
  label: string;
  /** Every amount must be positive. */
  slices: Slice[];
  onPressSlice: (slice: Slice) => void;
  /** Shown in the centre. */
  children?: ReactNode;
}

/** Put a list of the same slices beside it, for those who cannot aim at one. */
export function DonutChart<Slice extends { name: string; amount: Paise; color: string }>({
  label,
  slices,
  onPressSlice,
  children,
}: DonutChartProps<Slice>) {
  const { colors } = useTheme();
  const description = slices
    .map(({ name, amount }) => `${name} ${formatWholeRupees(amount)}`)
    .join(', ');

  function handleRelease({ nativeEvent }: GestureResponderEvent) {
    const offset = {
      x: nativeEvent.locationX - OUTER_RADIUS,
      y: nativeEvent.locationY - OUTER_RADIUS,
    };
    const radius = Math.hypot(offset.x, offset.y);
    const slice =
      slices[
        findSliceIndex(
          slices.map(({ amount }) => amount),
          offset,
        )
      ];
    if (slice && radius >= MIN_PRESS_RADIUS && radius <= OUTER_RADIUS) onPressSlice(slice);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${description}`}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
      style={styles.donut}
    >
      <DeferredCanvas>
        <DonutCanvas slices={slices} innerRadius={INNER_RADIUS} gapColor={colors.page} />
      </DeferredCanvas>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: {
    width: 2 * OUTER_RADIUS,
    height: 2 * OUTER_RADIUS,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  center: { alignItems: 'center', maxWidth: 1.6 * INNER_RADIUS, pointerEvents: 'none' },
});
