import { useAppNavigation } from '../../../../hooks/navigation';
import { formatDayAndMonth } from '../../../../model/dateFormats';
import { formatRupees } from '../../../../model/money';
import { Banner } from '../../../../ui/Banner';
import { Button } from '../../../../ui/Button';
import { Headline } from '../../../../ui/Headline';
import { Block, Inline } from '../../../../ui/layout';
import { Text } from '../../../../ui/Text';
import type { PaymentHint } from '../../queries/findPaymentHint';
import type { CardWithDues } from '../../queries/listCardsWithDues';
import { explainDues } from '../../rules/duesText';
import { DueStatusLine } from '../DueStatusLine';
import { useMarkStatement } from '../useMarkStatement';

function describePaymentHint(hint: PaymentHint): string {
  switch (hint.type) {
    case 'bankDebit':
      return `${formatRupees(hint.amount)} left your bank account on ${formatDayAndMonth(hint.date)}. If it was for this bill, mark it paid.`;
    case 'smallerPayment':
      return `You paid ${formatRupees(hint.amount)}, less than the estimate. If that was the whole bill, mark it paid.`;
    case 'lowerNextTotal':
      return 'The next bill does not seem to include this one. If you paid it, mark it paid.';
  }
}

export function DueSummary({ card }: { card: CardWithDues }) {
  const navigation = useAppNavigation();
  const mark = useMarkStatement();
  const { dueStatement, payableStatement, nextStatement } = card.dues;
  if (!dueStatement || !payableStatement) {
    return (
      <Headline label="Left to pay" value={nextStatement ? 'Nothing' : 'Not known'}>
        <DueStatusLine card={card} />
      </Headline>
    );
  }
  const statementKey = { cardId: card.id, statementDate: dueStatement.cycle.end };
  const explanation = explainDues(card.dues, card.graceDays);
  return (
    <>
      <Headline
        label={
          payableStatement.isEstimate && payableStatement.total
            ? 'Left to pay (estimate)'
            : 'Left to pay'
        }
        value={payableStatement.remainingAmount ?? 'Not known'}
        isRounded={payableStatement.isEstimate}
      >
        <DueStatusLine card={card} />
        {explanation ? (
          <Text variant="detail" tone="muted">
            {explanation}
          </Text>
        ) : null}
      </Headline>
      {card.paymentHint ? (
        <Banner tone="dueSoon" message={describePaymentHint(card.paymentHint)} />
      ) : null}
      <Block>
        <Inline>
          <Button
            isExpanded
            label="Mark paid"
            isPending={mark.isPending}
            onPress={() => mark.run({ ...statementKey, isPaid: true })}
          />
          <Button
            isExpanded
            variant="secondary"
            label="View bill"
            onPress={() => navigation.navigate('CardStatement', statementKey)}
          />
        </Inline>
      </Block>
    </>
  );
}
