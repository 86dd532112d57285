import { ScrollView } from 'react-native';

import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { formatMonth, formatShortMonth } from '../../../model/dateFormats';
import { getMonth, type IsoMonth } from '../../../model/dates';
import { Amount } from '../../../ui/Amount';
import { BarChart } from '../../../ui/charts/BarChart';
import { Headline } from '../../../ui/Headline';
import { Block } from '../../../ui/layout';
import { QueryResult } from '../../../ui/QueryResult';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { getMonthlySpend } from '../../ledger/queries/getMonthlySpend';
import { createSpendFilter } from '../rules/createSpendFilter';
import { summarizeMonths, type MonthSpend } from '../rules/summarizeMonths';
import { EmptyMonth } from './EmptyMonth';

const MONTH_COUNT = 12;

export function YearBreakdown({ lastMonth }: { lastMonth: IsoMonth }) {
  const query = useDatabaseQuery(getMonthlySpend, lastMonth, MONTH_COUNT);
  return (
    <QueryResult query={query}>
      {(months) => <MonthList months={months} lastMonth={lastMonth} />}
    </QueryResult>
  );
}

function MonthList({ months, lastMonth }: { months: MonthSpend[]; lastMonth: IsoMonth }) {
  const navigation = useAppNavigation();
  const currentMonth = getMonth(useToday());
  const { total, mean, highestMonth } = summarizeMonths(months, currentMonth);
  if (!highestMonth) return <EmptyMonth month={lastMonth} />;

  const bars = months.map(({ month, amount }) => ({
    key: month,
    axisLabel: formatShortMonth(month),
    name: formatMonth(month),
    value: amount,
    isHighlighted: month === highestMonth,
  }));

  function openMonth(month: IsoMonth) {
    navigation.navigate('TransactionList', {
      title: formatMonth(month),
      filter: createSpendFilter(month),
    });
  }

  return (
    <ScrollView>
      <Headline label={`Spent in the 12 months to ${formatMonth(lastMonth)}`} value={total} />
      <Section title={`You spent most in ${formatMonth(highestMonth)}`}>
        <Block>
          <BarChart label="Spend by month" bars={bars} mean={mean} />
        </Block>
        {[...months].reverse().map(({ month, amount }) => (
          <Row
            key={month}
            title={formatMonth(month)}
            subtitle={month === currentMonth ? 'So far' : undefined}
            trailing={<Amount value={amount} isRounded />}
            onPress={() => openMonth(month)}
          />
        ))}
      </Section>
    </ScrollView>
  );
}
