import { useAppNavigation } from '../../../../hooks/navigation';
import { formatRupees, toPaise } from '../../../../model/money';
import { Amount } from '../../../../ui/Amount';
import { Banner } from '../../../../ui/Banner';
import { Section } from '../../../../ui/Section';
import { ValueRow } from '../../../../ui/ValueRow';
import { getUnexplainedAmount } from '../../rules/reconcileStatement';
import type { Statement } from '../../rules/settlement';
import { describeReconciliation, explainDifference } from '../../rules/statementText';

export function ReconciliationSection({
  cardId,
  statement,
}: {
  cardId: string;
  statement: Statement;
}) {
  const navigation = useAppNavigation();
  const { summary, isEstimate } = statement;
  const unexplainedAmount = getUnexplainedAmount(statement);
  const openImport = () => navigation.navigate('Import', { accountId: cardId });
  return (
    <Section
      title={isEstimate ? 'How this is estimated' : 'Does this bill add up?'}
      description={describeReconciliation(statement)}
    >
      <ValueRow label="From the bill before" value={formatRupees(summary.openingBalance)} />
      <ValueRow label="Spends and charges" value={formatRupees(summary.debits)} />
      <ValueRow label="Payments" value={formatRupees(toPaise(0 - summary.payments))} />
      <ValueRow label="Refunds and cashback" value={formatRupees(toPaise(0 - summary.credits))} />
      <ValueRow label="Adds up to" value={<Amount value={summary.closingBalance} />} />
      {unexplainedAmount ? (
        <>
          <ValueRow
            label="Unexplained"
            value={<Amount value={unexplainedAmount} tone="dueSoon" />}
          />
          <Banner
            message={`${explainDifference(statement)} The statement file shows every row.`}
            actions={[{ label: 'Import statement', onPress: openImport }]}
          />
        </>
      ) : null}
    </Section>
  );
}
