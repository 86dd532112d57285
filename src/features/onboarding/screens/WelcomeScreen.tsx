import { Image, StyleSheet, View } from 'react-native';

import appIcon from '../../../../assets/icon.png';
import { useAppContext } from '../../../hooks/useAppContext';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { SmsDisclosure } from '../../sms/screens/SmsDisclosure';

interface WelcomeScreenProps {
  onAccept: () => void;
  onDecline: () => void;
}

export function WelcomeScreen({ onAccept, onDecline }: WelcomeScreenProps) {
  const { sms } = useAppContext().device;
  return (
    <Screen
      footer={
        <Stack>
          <Button
            label={sms.isSupported ? 'Agree and allow SMS' : 'Allow reminders'}
            onPress={onAccept}
          />
          <Button label="Not now" variant="text" onPress={onDecline} />
        </Stack>
      }
    >
      <View style={styles.introduction}>
        <Image source={appIcon} style={styles.icon} aria-hidden />
        <Text variant="figure" role="heading">
          Every card, right to the paisa
        </Text>
        <Text tone="muted">Spends, dues, rewards and hidden fees in one place.</Text>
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
  icon: { width: 56, height: 56, borderRadius: RADIUS },
});
