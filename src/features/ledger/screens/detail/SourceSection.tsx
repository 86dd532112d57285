import { compact } from 'es-toolkit';

import { useAction } from '../../../../hooks/useAction';
import { formatDate, formatTime } from '../../../../model/dateFormats';
import { toLedgerDate } from '../../../../model/dates';
import type { Transaction, TransactionSource } from '../../../../model/records/transaction';
import { Button } from '../../../../ui/Button';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';
import { Text } from '../../../../ui/Text';
import { splitTransaction } from '../../actions/splitTransaction';
import { formatKnownAmount } from '../../rules/transactionText';
import { useUndoFeedback } from '../useUndoFeedback';

function getSourceLabel(source: TransactionSource): { icon: string; title: string; time: string } {
  switch (source.type) {
    case 'alert':
      return {
        icon: 'message-text-outline',
        title: source.sender ? 'Bank alert' : 'Pasted message',
        time: `${formatDate(toLedgerDate(source.receivedAt))}, ${formatTime(source.receivedAt)}`,
      };
    case 'row':
      return {
        icon: 'file-document-outline',
        title: 'Statement row',
        time: formatDate(source.date),
      };
    case 'manual':
      return { icon: 'pencil-outline', title: 'Entered by you', time: formatDate(source.date) };
  }
}

export function SourceSection({ transaction }: { transaction: Transaction }) {
  const { offerUndo } = useUndoFeedback();
  const split = useAction(splitTransaction, {
    onSuccess: (undo) => offerUndo('Now counted as two payments', undo),
  });
  const { id: transactionId, sources } = transaction;
  return (
    <Section
      title="Where this came from"
      description={sources.length > 1 ? `These ${sources.length} count as one payment.` : undefined}
    >
      {sources.map((source, index) => {
        const { icon, title, time } = getSourceLabel(source);
        return (
          <Row
            key={source.id}
            icon={icon}
            title={title}
            subtitle={compact([
              source.description,
              time,
              source.type === 'alert' && source.sender,
            ]).join('\n')}
            trailing={
              <Text variant="detail" tone="muted">
                {formatKnownAmount(source)}
              </Text>
            }
            footer={
              index > 0 ? (
                <Button
                  variant="text"
                  label="These were two payments"
                  onPress={() => split.run({ transactionId, sourceId: source.id })}
                />
              ) : null
            }
          />
        );
      })}
    </Section>
  );
}
