import { useAppNavigation } from '../../../hooks/navigation';
import { useToday } from '../../../hooks/useToday';
import { formatDate } from '../../../model/dateFormats';
import { formatRupees } from '../../../model/money';
import { Amount } from '../../../ui/Amount';
import { Banner } from '../../../ui/Banner';
import { Headline } from '../../../ui/Headline';
import { Block } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { listEvidence } from '../rules/composeEmail';
import type { Outcome } from '../rules/finding';
import { getFlagGroup, type Flag } from '../rules/flags';
import { describeProgress } from '../rules/flagText';
import { FlagLabels } from './FlagLabels';

const OUTCOME_EXPLANATIONS: Record<Outcome, string> = {
  owed: 'By the card’s terms in this app, the bank should return it.',
  query: 'It may be correct, but you can ask the bank to show that or to return it.',
  disclosed: 'The bank need not return it, though some do when asked.',
};

function NextStepBanner({ flag }: { flag: Flag }) {
  const navigation = useAppNavigation();
  const progress = describeProgress(flag, useToday());
  const { missingInput, card } = flag;
  const isUnsentClaim = getFlagGroup(flag) === 'claims';
  if (isUnsentClaim && missingInput === 'anniversary') {
    const openTerms = () =>
      navigation.navigate('CardTerms', { cardId: card.id, section: 'annualFee' });
    return (
      <Banner
        tone="dueSoon"
        message="It may be a normal renewal. Set the card’s anniversary to check."
        actions={[{ label: 'Set anniversary', onPress: openTerms }]}
      />
    );
  }
  if (isUnsentClaim && missingInput === 'statement') {
    const openImport = () => navigation.navigate('Import', { accountId: card.id });
    return (
      <Banner
        tone="dueSoon"
        message="The bank may have credited this without an alert. Import the statements that followed it to be sure."
        actions={[{ label: 'Import statement', onPress: openImport }]}
      />
    );
  }
  return progress ? <Banner message={progress} /> : null;
}

export function FlagDetail({ flag }: { flag: Flag }) {
  const navigation = useAppNavigation();
  const { amount, gst, total, status } = flag;
  const hasBothParts = amount > 0 && total === amount + gst;
  return (
    <>
      <Headline
        label={flag.card.account.name}
        value={total}
        isRounded={false}
        caption={
          hasBothParts
            ? `${formatRupees(amount)} plus ${formatRupees(gst)} of GST, which some banks keep`
            : undefined
        }
      >
        <FlagLabels flag={flag} />
      </Headline>
      <Block gap="xs">
        <Text>{flag.reason}</Text>
        {status === 'open' && !flag.missingInput ? (
          <Text variant="detail" tone="muted">
            {OUTCOME_EXPLANATIONS[flag.outcome]}
          </Text>
        ) : null}
      </Block>
      <NextStepBanner flag={flag} />
      <Section title="Transactions">
        {listEvidence(flag).map((row) => (
          <Row
            key={row.id}
            title={row.merchant || 'No name given'}
            subtitle={formatDate(row.date)}
            trailing={<Amount value={row.amount} isCredit={row.direction === 'credit'} />}
            onPress={() => navigation.navigate('TransactionDetail', { transactionId: row.id })}
          />
        ))}
      </Section>
    </>
  );
}
