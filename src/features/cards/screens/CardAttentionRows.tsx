import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { Row } from '../../../ui/Row';
import { listCardsWithDues, type CardWithDues } from '../queries/listCardsWithDues';
import { isDueSoon } from '../rules/dues';
import { describeDueStatus } from '../rules/duesText';
import { BilledAmount } from './BilledAmount';
import { DeletedCardBanners } from './DeletedCardBanners';
import { getStatusTone } from './DueStatusLine';

function CardAttentionRow({ card }: { card: CardWithDues }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { dueStatement } = card.dues;
  if (!dueStatement || !isDueSoon(dueStatement, today)) return null;
  const tone = getStatusTone(card.dues, today);
  const statusText = describeDueStatus(card, dueStatement, today);
  return (
    <Row
      icon="credit-card-outline"
      iconTone={tone}
      title={card.account.name}
      subtitle={card.paymentHint ? `${statusText} · Paid?` : statusText}
      subtitleTone={tone}
      trailing={<BilledAmount dues={card.dues} />}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    />
  );
}

export function CardAttentionRows() {
  const { data: cards = [] } = useDatabaseQuery(listCardsWithDues, useToday());
  return (
    <>
      <DeletedCardBanners />
      {cards.map((card) => (
        <CardAttentionRow key={card.id} card={card} />
      ))}
    </>
  );
}
