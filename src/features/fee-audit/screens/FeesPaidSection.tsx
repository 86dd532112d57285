import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { DateRange } from '../../../model/dates';
import { formatRupees, sumPaise } from '../../../model/money';
import { Section } from '../../../ui/Section';
import { ValueRow } from '../../../ui/ValueRow';
import { listFeeTotals } from '../queries/listFeeTotals';

export function FeesPaidSection({ year, isShownEmpty }: { year: number; isShownEmpty?: boolean }) {
  const navigation = useAppNavigation();
  const dateRange: DateRange = { start: `${year}-01-01`, end: `${year}-12-31` };
  const { data: totals } = useDatabaseQuery(listFeeTotals, dateRange);
  const title = `Fees paid in ${year}`;
  if (!totals) return null;
  if (totals.length === 0)
    return isShownEmpty ? <Section title={title} description="None seen so far" /> : null;
  return (
    <Section
      title={`${title}: ${formatRupees(sumPaise(totals.map(({ amount }) => amount)))}`}
      description="On all accounts, after reversals"
      action={{
        label: 'View',
        accessibilityLabel: `View fees paid in ${year}`,
        onPress: () =>
          navigation.navigate('TransactionList', { title, filter: { kinds: ['fee'], dateRange } }),
      }}
    >
      {totals.map(({ label, amount }) => (
        <ValueRow key={label} label={label} value={formatRupees(amount)} />
      ))}
    </Section>
  );
}
