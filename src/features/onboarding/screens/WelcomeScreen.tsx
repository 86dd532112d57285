import { Image, StyleSheet, View } from 'react-native';

import appIcon from '../../../../assets/icon.png';
import { useAppContext } from '../../../hooks/useAppContext';
import { Button } from '../../../ui/Button';
import { Inline, Stack } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { RestoreSheet } from '../../backup/screens/RestoreSheet';
import { useRestore } from '../../backup/screens/useRestore';
import { SmsDisclosure } from '../../sms/screens/SmsDisclosure';

interface WelcomeScreenProps {
  onAccept: () => void;
  onDecline: () => void;
}

export function WelcomeScreen({ onAccept, onDecline }: WelcomeScreenProps) {
  const { session, device } = useAppContext();
  const { sms } = device;
  const restore = useRestore(session);
  return (
    <Screen
      footer={
        <Stack>
          <Button
            label={sms.isSupported ? 'Agree and allow SMS' : 'Allow reminders'}
            onPress={onAccept}
          />
          <Inline>
            <Button label="Not now" variant="text" isExpanded onPress={onDecline} />
            <Button
              label="Restore a backup"
              variant="text"
              isExpanded
              onPress={restore.pickBackup}
            />
          </Inline>
        </Stack>
      }
    >
      <View style={styles.introduction}>
        <Inline gap="md">
          <Image source={appIcon} style={styles.icon} aria-hidden />
          <Text variant="heading">Card Expenses</Text>
        </Inline>
        <Text variant="figure" role="heading">
          Every card, right to the paisa
        </Text>
        <Text tone="muted">Spends, dues, rewards and hidden fees.</Text>
      </View>
      {sms.isSupported ? (
        <SmsDisclosure />
      ) : (
        <Row
          icon="cellphone-lock"
          iconTone="accent"
          title="Paste alerts or import statements"
          subtitle="An iPhone lets no app read SMS. What you add is read on this phone and never leaves it."
        />
      )}
      <RestoreSheet restore={restore} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.sm },
  icon: { width: 40, height: 40, borderRadius: RADIUS },
});
