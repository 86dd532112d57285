import { useAppNavigation } from '../../../../hooks/navigation';
import { formatDayAndMonth } from '../../../../model/dateFormats';
import { formatRupees } from '../../../../model/money';
import { formatQuantity } from '../../../../model/text';
import { Row } from '../../../../ui/Row';
import { ValueRow } from '../../../../ui/ValueRow';
import type { CardDetail } from '../../queries/getCardDetail';
import { formatDateRange } from '../../rules/cardText';
import { describeReconciliation, formatStatementTotal } from '../../rules/statementText';
import { EditableSection } from './EditableSection';
import { LimitRows } from './LimitRows';

export function CycleSection({ card }: { card: CardDetail }) {
  const navigation = useAppNavigation();
  const { id: cardId, account, graceDays } = card;
  const { nextStatement, statements, unbilledAmount } = card.dues;
  const [lastStatement] = statements;
  return (
    <EditableSection cardId={cardId} section="billing">
      <LimitRows card={card} />
      {lastStatement ? (
        <ValueRow
          label={`Billed on ${formatDayAndMonth(lastStatement.cycle.end)}`}
          value={formatStatementTotal(lastStatement)}
        />
      ) : null}
      {nextStatement ? (
        <>
          <ValueRow label="Unbilled" value={formatRupees(unbilledAmount)} />
          <ValueRow label="This cycle" value={formatDateRange(nextStatement.cycle)} />
          <ValueRow label="Next bill due" value={formatDayAndMonth(nextStatement.dueDate)} />
        </>
      ) : (
        <ValueRow label="Statement day" value="Not known" tone="muted" />
      )}
      <ValueRow label="Grace period" value={formatQuantity(graceDays, 'day')} />
      {lastStatement?.isFromBank ? (
        <Row
          title="Does this bill add up?"
          subtitle={describeReconciliation(lastStatement)}
          onPress={() =>
            navigation.navigate('CardStatement', { cardId, statementDate: lastStatement.cycle.end })
          }
        />
      ) : null}
      {lastStatement ? (
        <Row title="Statements" onPress={() => navigation.navigate('CardStatements', { cardId })} />
      ) : null}
      <Row
        title="Transactions"
        onPress={() =>
          navigation.navigate('TransactionList', {
            title: account.name,
            filter: { accountId: cardId },
          })
        }
      />
    </EditableSection>
  );
}
