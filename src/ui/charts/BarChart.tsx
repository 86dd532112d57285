import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { formatWholeRupees, type Paise } from '../../model/money';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { BarCanvas, DeferredCanvas } from './DeferredCanvas';
import { hasValueLabel } from './hasValueLabel';
import { LegendItem } from './LegendItem';
import { Plot, PlotLabel, ReferenceLine } from './Plot';
import { createAmountScale, formatCompactAmount, toPercentLength } from './scale';

// A narrower column shows only the first letter of its axis label.
const MIN_FULL_LABEL_WIDTH = 26;

interface ChartBar {
  key: string;
  /** Up to three letters, such as "Jan". */
  axisLabel: string;
  /** The full name, such as "January 2027". */
  name: string;
  value: Paise;
  /** A highlighted bar has the accent colour and shows its value. */
  isHighlighted?: boolean;
}

interface BarChartProps {
  /** The accessible name. */
  label: string;
  bars: readonly ChartBar[];
  mean?: Paise;
  /** The meaning of a highlighted bar, such as "Peak month". */
  highlightLabel?: string;
}

function describeBar({ name, value }: ChartBar): string {
  return `${name}: ${formatWholeRupees(value)}`;
}

/** A bar is too narrow to aim at, so a touch or a drag anywhere in the plot selects the nearest. */
export function BarChart({ label, bars, mean, highlightLabel }: BarChartProps) {
  const { colors } = useTheme();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [plotWidth, setPlotWidth] = useState(0);
  const columnWidth = plotWidth / bars.length;
  const selectedBar = bars.find((bar) => bar.key === selectedKey);
  const scale = createAmountScale([mean ?? 0, ...bars.map((bar) => bar.value)]);
  const hasHighlight = bars.some((bar) => bar.isHighlighted);

  function getBarColor(bar: ChartBar): string {
    if (bar === selectedBar) return colors.ink;
    return bar.isHighlighted || !hasHighlight ? colors.accent : colors.outline;
  }

  function selectBar({ nativeEvent }: GestureResponderEvent) {
    const index = clamp(Math.floor(nativeEvent.locationX / columnWidth), 0, bars.length - 1);
    setSelectedKey(bars[index]?.key ?? null);
  }

  const legend = (
    <>
      {highlightLabel && hasHighlight ? (
        <LegendItem shape="square" color={colors.accent} text={highlightLabel} />
      ) : null}
      {mean ? (
        <LegendItem shape="line" color={colors.ink} text={`Average ${formatWholeRupees(mean)}`} />
      ) : null}
      {selectedBar ? (
        <LegendItem shape="square" color={colors.ink} text={describeBar(selectedBar)} />
      ) : null}
    </>
  );

  return (
    <Plot
      label={label}
      scale={scale}
      xAxis={<BarAxis bars={bars} columnWidth={columnWidth} />}
      legend={legend}
    >
      <DeferredCanvas>
        <BarCanvas
          bars={bars.map((bar) => ({
            height: scale.getFraction(bar.value),
            color: getBarColor(bar),
          }))}
        />
      </DeferredCanvas>
      {mean ? <ReferenceLine fraction={scale.getFraction(mean)} /> : null}
      <View
        onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectBar}
        onResponderMove={selectBar}
        style={[styles.columns, styles.touchTarget]}
      >
        {bars.map((bar, index) => (
          <View
            key={bar.key}
            accessible
            role="img"
            aria-label={
              bar.isHighlighted && highlightLabel
                ? `${describeBar(bar)}, ${highlightLabel}`
                : describeBar(bar)
            }
            style={styles.column}
          >
            {hasValueLabel(bars, index) ? (
              <PlotLabel
                text={formatCompactAmount(bar.value)}
                tone="accent"
                style={[
                  styles.valueLabel,
                  { bottom: toPercentLength(scale.getFraction(bar.value)) },
                ]}
              />
            ) : null}
          </View>
        ))}
      </View>
    </Plot>
  );
}

function BarAxis({ bars, columnWidth }: { bars: readonly ChartBar[]; columnWidth: number }) {
  const hasFullLabels = columnWidth >= MIN_FULL_LABEL_WIDTH;
  return (
    <View style={styles.columns}>
      {bars.map(({ key, axisLabel, isHighlighted }) => (
        <PlotLabel
          key={key}
          text={hasFullLabels ? axisLabel : axisLabel.charAt(0)}
          tone={isHighlighted ? 'accent' : 'muted'}
          style={styles.axisLabel}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so the columns must not take touches.
  touchTarget: { flex: 1, pointerEvents: 'box-only' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  valueLabel: { position: 'absolute', width: 48, marginBottom: SPACING.xs, textAlign: 'center' },
  axisLabel: { flex: 1, textAlign: 'center' },
});
