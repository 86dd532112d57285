import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../../hooks/navigation';
import { useToday } from '../../../hooks/useToday';
import { formatDate } from '../../../model/dateFormats';
import { Amount } from '../../../ui/Amount';
import { Button } from '../../../ui/Button';
import { Divider, Inline } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { TitleLine } from '../../../ui/TitleLine';
import { Touchable } from '../../../ui/Touchable';
import { getGrievanceEmail } from '../rules/composeEmail';
import { getFlagGroup, type Flag } from '../rules/flags';
import { describeProgress, getChargeName } from '../rules/flagText';
import { DraftEmailButton, StatusButton } from './FlagButtons';
import { FlagLabels } from './FlagLabels';

function formatSubtitle({ purchase, card, charge }: Flag): string {
  return compact([formatDate(charge.date), card.account.name, purchase?.merchant]).join(' · ');
}

function ClaimRow({ flag, onPress }: { flag: Flag; onPress: () => void }) {
  const navigation = useAppNavigation();
  const openAnnualFeeTerms = () =>
    navigation.navigate('CardTerms', { cardId: flag.card.id, section: 'annualFee' });
  const notes = compact([
    describeProgress(flag, useToday()),
    flag.missingInput === 'statement' && 'No statement confirms this yet.',
    flag.missingInput === 'anniversary' && 'It may be a normal renewal.',
    !getGrievanceEmail(flag.card) && 'No address is known for this bank.',
  ]);
  return (
    <View>
      <Touchable onPress={onPress} style={styles.body}>
        <TitleLine trailing={<Amount value={flag.total} />}>
          <Text>{getChargeName(flag)}</Text>
          <Text variant="detail" tone="muted">
            {formatSubtitle(flag)}
          </Text>
        </TitleLine>
        <FlagLabels flag={flag} />
        <Text variant="detail">{flag.reason}</Text>
        {notes.length > 0 ? (
          <Text variant="detail" tone="muted">
            {notes.join(' ')}
          </Text>
        ) : null}
      </Touchable>
      <View style={styles.actions}>
        <Inline>
          {flag.status === 'open' && flag.missingInput === 'anniversary' ? (
            <Button label="Set anniversary" onPress={openAnnualFeeTerms} />
          ) : null}
          {flag.status === 'sent' ? (
            <StatusButton flag={flag} status="resolved" />
          ) : (
            <DraftEmailButton flag={flag} variant="secondary" />
          )}
          {flag.status === 'drafted' ? <StatusButton flag={flag} status="sent" /> : null}
        </Inline>
      </View>
      <Divider />
    </View>
  );
}

export function FlagRow({ flag }: { flag: Flag }) {
  const navigation = useAppNavigation();
  const progress = describeProgress(flag, useToday());
  const openFlag = () => navigation.navigate('FeeFlag', { flagId: flag.id });
  const group = getFlagGroup(flag);
  if (group === 'claims' || group === 'sent') return <ClaimRow flag={flag} onPress={openFlag} />;
  return (
    <Row
      title={getChargeName(flag)}
      subtitle={formatSubtitle(flag)}
      trailing={<Amount value={flag.total} isCredit={flag.status === 'resolved'} />}
      onPress={openFlag}
    >
      {progress ? <Text variant="detail">{progress}</Text> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
