import { Headline } from '../../../ui/Headline';
import { Icon } from '../../../ui/Icon';
import { Inline } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { describeUnconverted } from '../../ledger/rules/transactionText';
import type { MonthOverview } from '../getMonthOverview';

export function SpendHeadline({ overview }: { overview: MonthOverview }) {
  const { total, unconverted, comparison } = overview;
  return (
    <Headline label="Spent" value={total} caption={describeUnconverted(unconverted)}>
      {comparison ? (
        <Inline gap="xs">
          <Icon name={`trending-${comparison.trend}`} tone="muted" size={18} />
          <Text variant="detail" tone="muted">
            {comparison.text}
          </Text>
        </Inline>
      ) : null}
    </Headline>
  );
}
