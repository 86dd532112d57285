import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { Text } from '../Text';
import { SPACING, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { formatCompactAmount, toPercentLength, type AmountScale } from './scale';

const PLOT_HEIGHT = 152;
const Y_AXIS_WIDTH = 40;

interface PlotProps {
  label: string;
  scale: AmountScale;
  xAxis: ReactNode;
  legend: ReactNode;
  children: ReactNode;
}

/** The grid, axes and legend around a chart's marks. */
export function Plot({ label, scale, xAxis, legend, children }: PlotProps) {
  const { colors } = useTheme();
  return (
    <View role="figure" aria-label={label} style={styles.chart}>
      <View style={styles.plot}>
        {scale.ticks.map((tick) => (
          <View
            key={tick}
            aria-hidden
            style={[
              styles.gridLine,
              {
                bottom: toPercentLength(scale.getFraction(tick)),
                backgroundColor: colors.hairline,
              },
            ]}
          >
            <PlotLabel text={`₹${formatCompactAmount(tick)}`} style={styles.tickLabel} />
          </View>
        ))}
        {children}
      </View>
      <View aria-hidden style={styles.xAxis}>
        {xAxis}
      </View>
      <View style={styles.legend}>{legend}</View>
    </View>
  );
}

interface PlotLabelProps {
  text: string;
  tone?: Tone;
  style?: StyleProp<TextStyle>;
}

/** Text of a fixed size, since larger labels would overlap. The legend's text does scale. */
export function PlotLabel({ text, tone = 'muted', style }: PlotLabelProps) {
  return (
    <Text variant="caption" tone={tone} allowFontScaling={false} style={[styles.label, style]}>
      {text}
    </Text>
  );
}

/** A horizontal line for a mean or a target. */
export function ReferenceLine({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.referenceLine,
        { bottom: toPercentLength(fraction), backgroundColor: colors.ink },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm, paddingTop: SPACING.lg },
  plot: { height: PLOT_HEIGHT, marginLeft: Y_AXIS_WIDTH },
  gridLine: { position: 'absolute', left: 0, right: 0, height: StyleSheet.hairlineWidth },
  referenceLine: { position: 'absolute', left: 0, right: 0, height: 1, pointerEvents: 'none' },
  label: { letterSpacing: -0.5 },
  tickLabel: {
    position: 'absolute',
    left: -Y_AXIS_WIDTH,
    top: -SPACING.sm,
    width: Y_AXIS_WIDTH,
    height: SPACING.lg,
  },
  xAxis: { marginLeft: Y_AXIS_WIDTH },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
});
