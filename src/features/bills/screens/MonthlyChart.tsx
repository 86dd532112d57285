import { formatMonth, formatShortMonth } from '../../../model/dateFormats';
import type { IsoMonth } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import { BarChart } from '../../../ui/charts/BarChart';
import { Block } from '../../../ui/layout';

interface MonthlyChartProps {
  label: string;
  months: readonly { month: IsoMonth; total: Paise; isPeak?: boolean }[];
  mean?: Paise;
}

export function MonthlyChart({ label, months, mean }: MonthlyChartProps) {
  const bars = months.map(({ month, total, isPeak }) => ({
    key: month,
    axisLabel: formatShortMonth(month),
    name: formatMonth(month),
    value: total,
    isHighlighted: isPeak,
  }));
  return (
    <Block>
      <BarChart label={label} bars={bars} mean={mean} highlightLabel="Peak month" />
    </Block>
  );
}
