import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../model/dateFormats';
import {
  addDays,
  countDaysBetween,
  isInRange,
  type DateRange,
  type IsoDate,
} from '../../model/dates';
import { formatWholeRupees, ZERO_PAISE, type Paise } from '../../model/money';
import { Inline } from '../layout';
import { useTheme } from '../theme/useTheme';
import { DeferredCanvas, LineCanvas } from './DeferredCanvas';
import { LegendItem } from './LegendItem';
import { Plot, PlotLabel, ReferenceLine } from './Plot';
import { createAmountScale, toPercentLength } from './scale';

const MARKER_RADIUS = 5;

interface CumulativeChartProps {
  /** The accessible name. */
  label: string;
  range: DateRange;
  /** The running total at the end of each date, in date order. */
  points: readonly { date: IsoDate; total: Paise }[];
  target?: Paise;
  today: IsoDate;
}

export function CumulativeChart({ label, range, points, target, today }: CumulativeChartProps) {
  const { colors } = useTheme();
  const scale = createAmountScale([target ?? 0, ...points.map((point) => point.total)]);
  const currentTotal = points.at(-1)?.total ?? ZERO_PAISE;
  const originDate = addDays(range.start, -1);
  const dayCount = countDaysBetween(originDate, range.end);

  function getPosition(date: IsoDate, total: Paise) {
    return {
      x: clamp(countDaysBetween(originDate, date) / dayCount, 0, 1),
      y: scale.getFraction(total),
    };
  }

  const todayPosition = getPosition(today, currentTotal);
  const positions = [
    { x: 0, y: 0 },
    ...points.map(({ date, total }) => getPosition(date, total)),
    todayPosition,
  ];
  const isCurrent = isInRange(today, range);

  return (
    <Plot
      label={label}
      scale={scale}
      xAxis={
        <Inline justify="space-between">
          <PlotLabel text={formatDate(range.start)} />
          <PlotLabel text={formatDate(range.end)} />
        </Inline>
      }
      legend={
        <>
          <LegendItem
            shape="square"
            color={colors.accent}
            text={`${isCurrent ? 'Up to today' : 'Total'} ${formatWholeRupees(currentTotal)}`}
          />
          {target ? (
            <LegendItem
              shape="line"
              color={colors.ink}
              text={`Target ${formatWholeRupees(target)}`}
            />
          ) : null}
        </>
      }
    >
      <DeferredCanvas>
        <LineCanvas data={positions} color={colors.accent} />
      </DeferredCanvas>
      {target ? <ReferenceLine fraction={scale.getFraction(target)} /> : null}
      {isCurrent ? (
        <View
          style={[
            styles.marker,
            {
              left: toPercentLength(todayPosition.x),
              bottom: toPercentLength(todayPosition.y),
              backgroundColor: colors.accent,
            },
          ]}
        />
      ) : null}
    </Plot>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    margin: -MARKER_RADIUS,
    borderRadius: MARKER_RADIUS,
  },
});
