import { useState } from 'react';

import type { ScreenProps } from '../../../hooks/navigation';
import { Block } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { SegmentedChoice } from '../../../ui/SegmentedChoice';
import { BalanceBreakdown } from './BalanceBreakdown';
import { MonthBreakdown } from './MonthBreakdown';
import { YearBreakdown } from './YearBreakdown';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: '12 months' },
  { value: 'balances', label: 'Balances' },
] as const;

export function BreakdownScreen({ route }: ScreenProps<'Breakdown'>) {
  const [view, setView] = useState(route.params.view ?? 'month');
  const [month, setMonth] = useState(route.params.month);
  return (
    <Screen title="Breakdown" isScrollable={false}>
      <Block>
        <SegmentedChoice label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </Block>
      {view === 'month' ? <MonthBreakdown month={month} onChangeMonth={setMonth} /> : null}
      {view === 'year' ? <YearBreakdown lastMonth={month} /> : null}
      {view === 'balances' ? <BalanceBreakdown /> : null}
    </Screen>
  );
}
