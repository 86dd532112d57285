import { useState } from 'react';

import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { formatDayAndMonth, formatMonth, formatShortMonth } from '../../../model/dateFormats';
import { formatWholeRupees, toPaise } from '../../../model/money';
import { Amount } from '../../../ui/Amount';
import { Headline } from '../../../ui/Headline';
import { QueryResult } from '../../../ui/QueryResult';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { BILL_TYPES } from '../data/billTypes';
import { getBillsOverview } from '../queries/getBillsOverview';
import { formatBillName } from '../rules/labels';
import type { Runway, RunwayMonth } from '../rules/runway';
import { MonthlyChart } from './MonthlyChart';

const BASIS_LABELS = { billed: 'as billed', lastYear: 'as last year', expected: 'usual amount' };

function describePeaks({ months }: Runway): string {
  const names = months.filter(({ isPeak }) => isPeak).map(({ month }) => formatShortMonth(month));
  const lastName = names.pop();
  if (!lastName) return 'No month stands out';
  return `Bills peak in ${names.length > 0 ? `${names.join(', ')} and ` : ''}${lastName}`;
}

function RunwayMonthSheet({ month, onClose }: { month: RunwayMonth; onClose: () => void }) {
  return (
    <Sheet isOpen title={formatMonth(month.month)} onClose={onClose}>
      {month.payments.map(({ bill, dueDate, amount, basis }) => (
        <Row
          key={bill.id + dueDate}
          icon={BILL_TYPES[bill.type].icon}
          title={formatBillName(bill)}
          subtitle={`${formatDayAndMonth(dueDate)} · ${BASIS_LABELS[basis]}`}
          trailing={<Amount isRounded value={amount} />}
        />
      ))}
    </Sheet>
  );
}

export function RunwayScreen() {
  const query = useDatabaseQuery(getBillsOverview, useToday());
  const [openMonth, setOpenMonth] = useState<RunwayMonth | null>(null);
  return (
    <Screen title="Runway">
      <QueryResult query={query}>
        {({ runway }) => (
          <>
            <Headline
              label="Bills in the next 12 months"
              value={runway.total}
              caption={`About ${formatWholeRupees(runway.mean)} a month`}
            />
            <Section title={describePeaks(runway)}>
              <MonthlyChart
                label="Projected bills by month"
                months={runway.months}
                mean={runway.mean}
              />
            </Section>
            {runway.months.map((month) => (
              <Row
                key={month.month}
                title={formatMonth(month.month)}
                subtitle={
                  month.isPeak
                    ? `Peak · ${formatWholeRupees(toPaise(month.total - runway.mean))} above average`
                    : undefined
                }
                subtitleTone="accent"
                trailing={<Amount isRounded value={month.total} />}
                onPress={month.payments.length > 0 ? () => setOpenMonth(month) : undefined}
              />
            ))}
          </>
        )}
      </QueryResult>
      {openMonth ? <RunwayMonthSheet month={openMonth} onClose={() => setOpenMonth(null)} /> : null}
    </Screen>
  );
}
