import { useAppNavigation } from '../../../hooks/navigation';
import { useToday } from '../../../hooks/useToday';
import { Row } from '../../../ui/Row';
import { BILL_TYPES } from '../data/billTypes';
import type { CardSuggestion } from '../queries/suggestCards';
import type { AgendaEntry } from '../rules/agenda';
import { formatBillName } from '../rules/labels';
import { describePeriod } from './describePeriod';
import { PeriodAmount } from './PeriodAmount';

export function BillRow({
  entry: { bill, period },
  cardSuggestion,
}: {
  entry: AgendaEntry;
  cardSuggestion?: CardSuggestion;
}) {
  const navigation = useAppNavigation();
  const { detail, tone } = describePeriod(period, useToday());
  const cardLine = cardSuggestion ? `\nBest: ${cardSuggestion.cardName}` : '';
  return (
    <Row
      icon={BILL_TYPES[bill.type].icon}
      iconTone={tone === 'late' || tone === 'dueSoon' ? tone : undefined}
      title={formatBillName(bill)}
      subtitle={detail + cardLine}
      trailing={<PeriodAmount period={period} />}
      onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
    />
  );
}
