import { useState } from 'react';

import { useToday } from '../../../../hooks/useToday';
import { formatWholeRupees, sumPaise } from '../../../../model/money';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';
import type { BillDetail } from '../../queries/getBillDetail';
import { buildHistory } from '../../rules/history';
import { formatPeriodName } from '../../rules/labels';
import type { ResolvedPeriod } from '../../rules/resolveBill';
import { describePeriod } from '../describePeriod';
import { MonthlyChart } from '../MonthlyChart';
import { PeriodAmount } from '../PeriodAmount';

const RECENT_PERIOD_COUNT = 4;

interface HistorySectionsProps {
  detail: BillDetail;
  onPressPeriod: (period: ResolvedPeriod) => void;
}

export function HistorySections({
  detail: { bill, periods },
  onPressPeriod,
}: HistorySectionsProps) {
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const history = buildHistory(periods, today);
  const total = sumPaise(history.map((month) => month.total));
  const nextPeriod = periods.find(({ status }) => status === 'due');
  const listedPeriods = periods
    .filter((period) => period.status !== 'due' || period === nextPeriod)
    .reverse();
  const visiblePeriods = isExpanded ? listedPeriods : listedPeriods.slice(0, RECENT_PERIOD_COUNT);
  const canExpand = visiblePeriods.length < listedPeriods.length;
  return (
    <>
      {total > 0 ? (
        <Section title={`${formatWholeRupees(total)} paid in the last 12 months`}>
          <MonthlyChart label="Payments by month" months={history} />
        </Section>
      ) : null}
      <Section
        title="History"
        action={canExpand ? { label: 'Show all', onPress: () => setIsExpanded(true) } : undefined}
      >
        {visiblePeriods.map((period) => (
          <Row
            key={period.scheduledDate}
            title={formatPeriodName(bill, period)}
            subtitle={describePeriod(period, today).detail}
            trailing={<PeriodAmount period={period} />}
            onPress={() => onPressPeriod(period)}
          />
        ))}
      </Section>
    </>
  );
}
