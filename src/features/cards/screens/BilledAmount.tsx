import { Amount } from '../../../ui/Amount';
import { Text } from '../../../ui/Text';
import type { CardDues } from '../rules/dues';

/** What is left to pay, for the end of a row. A clear card shows nothing. */
export function BilledAmount({ dues }: { dues: CardDues }) {
  const { payableStatement } = dues;
  if (!payableStatement) return null;
  const { remainingAmount, isEstimate } = payableStatement;
  if (remainingAmount === null) {
    return (
      <Text variant="detail" tone="muted">
        Amount not known
      </Text>
    );
  }
  return (
    <>
      {isEstimate ? (
        <Text variant="detail" tone="muted">
          about
        </Text>
      ) : null}
      <Amount value={remainingAmount} isRounded={isEstimate} />
    </>
  );
}
