import { useToday } from '../../../hooks/useToday';
import type { IsoDate } from '../../../model/dates';
import { Inline } from '../../../ui/layout';
import { StatusLabel } from '../../../ui/StatusLabel';
import { Text } from '../../../ui/Text';
import type { Tone } from '../../../ui/theme/tokens';
import type { CardWithDues } from '../queries/listCardsWithDues';
import { describeDueDate } from '../rules/duesText';
import { isDueSoon, type CardDues, type DueStatus } from '../rules/dues';

const STATUS_NAMES: Record<DueStatus, string> = {
  overdue: 'Overdue',
  pastDue: 'Past due',
  due: 'Due',
  clear: 'Clear',
};

export function getStatusTone({ status, dueStatement }: CardDues, today: IsoDate): Tone {
  if (!dueStatement) return 'moneyIn';
  if (status !== 'due') return 'late';
  return isDueSoon(dueStatement, today) ? 'dueSoon' : 'muted';
}

export function DueStatusLine({ card }: { card: CardWithDues }) {
  const today = useToday();
  const { dues } = card;
  // Without a cycle, "Clear" would only mean that no bill can be computed.
  const isStatusKnown = dues.nextStatement !== null || dues.statements.length > 0;
  return (
    <Inline>
      {isStatusKnown ? (
        <StatusLabel label={STATUS_NAMES[dues.status]} tone={getStatusTone(dues, today)} />
      ) : null}
      {card.paymentHint ? <StatusLabel label="Paid?" tone="dueSoon" /> : null}
      <Text variant="detail" tone="muted">
        {describeDueDate(dues, today)}
      </Text>
    </Inline>
  );
}
