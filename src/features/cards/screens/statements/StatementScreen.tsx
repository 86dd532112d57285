import { useAppNavigation, type ScreenProps } from '../../../../hooks/navigation';
import { useToday } from '../../../../hooks/useToday';
import { formatDate } from '../../../../model/dateFormats';
import { formatRupees } from '../../../../model/money';
import { Button } from '../../../../ui/Button';
import { EmptyState } from '../../../../ui/EmptyState';
import { Headline } from '../../../../ui/Headline';
import { Block, Inline } from '../../../../ui/layout';
import { Row } from '../../../../ui/Row';
import { Screen } from '../../../../ui/Screen';
import { ValueRow } from '../../../../ui/ValueRow';
import { formatDateRange } from '../../rules/cardText';
import type { ResolvedCard } from '../../rules/resolveCard';
import type { Statement } from '../../rules/settlement';
import { isSameStatement } from '../../rules/statementDates';
import { describeSettlement } from '../../rules/statementText';
import { CardLoader } from '../CardLoader';
import { useMarkStatement } from '../useMarkStatement';
import { EnterTotalButton } from './EnterTotalButton';
import { ReconciliationSection } from './ReconciliationSection';

interface StatementProps {
  card: ResolvedCard;
  statement: Statement;
}

function StatementActions({ card, statement }: StatementProps) {
  const mark = useMarkStatement();
  const { isMarkedPaid, isSettled, isFromBank, cycle } = statement;
  const canMark = isMarkedPaid || !isSettled;
  if (isFromBank && !canMark) return null;
  return (
    <Block>
      <Inline>
        {canMark ? (
          <Button
            isExpanded
            variant={isMarkedPaid ? 'secondary' : 'primary'}
            label={isMarkedPaid ? 'Mark not paid' : 'Mark paid'}
            onPress={() =>
              mark.run({ cardId: card.id, statementDate: cycle.end, isPaid: !isMarkedPaid })
            }
          />
        ) : null}
        {isFromBank ? null : <EnterTotalButton cardId={card.id} statementDate={cycle.end} />}
      </Inline>
    </Block>
  );
}

function StatementDetail({ card, statement }: StatementProps) {
  const navigation = useAppNavigation();
  const { cycle, total, isEstimate, dueDate, minimumDue } = statement;
  const filter = { accountId: card.id, dateRange: cycle };
  return (
    <>
      <Headline
        label={`${card.account.name}${isEstimate && total !== null ? ' (estimate)' : ''}`}
        value={total ?? 'Not known'}
        isRounded={isEstimate}
        caption={describeSettlement(statement, useToday())}
      />
      <StatementActions card={card} statement={statement} />
      <ValueRow label="Due date" value={formatDate(dueDate)} />
      {minimumDue ? <ValueRow label="Minimum due" value={formatRupees(minimumDue)} /> : null}
      <Row
        title="Transactions"
        subtitle={formatDateRange(cycle)}
        onPress={() =>
          navigation.navigate('TransactionList', { title: formatDateRange(cycle), filter })
        }
      />
      {total === null ? null : <ReconciliationSection cardId={card.id} statement={statement} />}
    </>
  );
}

export function StatementScreen({ route }: ScreenProps<'CardStatement'>) {
  const { cardId, statementDate } = route.params;
  return (
    <CardLoader cardId={cardId}>
      {(card) => {
        const statement = card.dues.statements.find(({ cycle }) =>
          isSameStatement(cycle.end, statementDate),
        );
        return (
          <Screen title={`Bill of ${formatDate(statementDate)}`}>
            {statement ? (
              <StatementDetail card={card} statement={statement} />
            ) : (
              <EmptyState icon="file-hidden" message="Nothing is left of this bill." />
            )}
          </Screen>
        );
      }}
    </CardLoader>
  );
}
