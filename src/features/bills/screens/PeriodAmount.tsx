import { useToday } from '../../../hooks/useToday';
import { formatWholeRupees } from '../../../model/money';
import { Amount } from '../../../ui/Amount';
import { StatusLabel } from '../../../ui/StatusLabel';
import { Text } from '../../../ui/Text';
import type { ResolvedPeriod } from '../rules/resolveBill';
import { describePeriod } from './describePeriod';

/** The end of a period's row: its amount above its status. */
export function PeriodAmount({ period }: { period: ResolvedPeriod }) {
  const { statusLabel, tone } = describePeriod(period, useToday());
  return (
    <>
      {period.isEstimate ? (
        <Text variant="heading">{`≈\u00a0${formatWholeRupees(period.amount)}`}</Text>
      ) : (
        <Amount value={period.amount} />
      )}
      <StatusLabel label={statusLabel} tone={tone} />
    </>
  );
}
