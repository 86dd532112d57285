import { isEqual } from 'es-toolkit';

import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { formatDate, formatMonth } from '../../../../model/dateFormats';
import { getMonth, getMonthRange, type DateRange } from '../../../../model/dates';
import { formatWholeRupees } from '../../../../model/money';
import { formatQuantity } from '../../../../model/text';
import { Block, Inline } from '../../../../ui/layout';
import { Text } from '../../../../ui/Text';
import { getTransactionTotal } from '../../queries/getTransactionTotal';
import type { TransactionFilter } from '../../rules/transactionFilter';
import { describeUnconverted } from '../../rules/transactionText';

function describePeriod(range: DateRange): string {
  const month = getMonth(range.start);
  return isEqual(range, getMonthRange(month))
    ? `in ${formatMonth(month)}`
    : `from ${formatDate(range.start)} to ${formatDate(range.end)}`;
}

export function FilterTotal({ filter }: { filter: TransactionFilter }) {
  const { data: total } = useDatabaseQuery(getTransactionTotal, filter);
  if (!total?.count) return null;
  const hasSpend = total.spend !== 0 && filter.status !== 'discarded';
  const countText = formatQuantity(total.count, 'transaction');
  const unconvertedText = describeUnconverted(total.unconverted);
  return (
    <Block gap="xs">
      <Inline gap="xs" justify="space-between">
        <Text variant="detail" tone="muted">
          {filter.dateRange ? `${countText} ${describePeriod(filter.dateRange)}` : countText}
        </Text>
        {hasSpend ? <Text variant="label">{formatWholeRupees(total.spend)} spent</Text> : null}
      </Inline>
      {unconvertedText ? (
        <Text variant="detail" tone="muted">
          {unconvertedText}
        </Text>
      ) : null}
    </Block>
  );
}
