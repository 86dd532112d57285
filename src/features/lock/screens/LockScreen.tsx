import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import type { Session } from '../../../db/session';
import { Button } from '../../../ui/Button';
import { getUserMessage } from '../../../ui/feedback/getUserMessage';
import { IconTile } from '../../../ui/IconTile';
import { Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { RecoveryCodeEntrySheet } from './RecoveryCodeEntrySheet';

interface LockScreenProps {
  session: Session;
  /** Shows the biometric prompt. On success the parent unmounts this screen. */
  onUnlock: () => Promise<unknown>;
}

/** Makes Android's back button leave the app instead of popping the hidden screens. */
function subscribeToBackButton(): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

/** Prompts once by itself. After a failure it waits for the user's next attempt. */
export function LockScreen({ session, onUnlock }: LockScreenProps) {
  // Null while the prompt shows.
  const [failure, setFailure] = useState<string | null>(null);
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);

  function showPrompt(): void {
    void onUnlock()
      .then(() => 'Use your fingerprint, face or phone passcode.', getUserMessage)
      .then(setFailure);
  }

  function retryPrompt(): void {
    setFailure(null);
    showPrompt();
  }

  const showFirstPrompt = useEffectEvent(showPrompt);
  useEffect(() => showFirstPrompt(), []);
  useEffect(() => subscribeToBackButton(), []);

  return (
    <Screen
      isScrollable={false}
      footer={
        failure === null ? undefined : (
          <Stack>
            <Button label="Unlock" icon="fingerprint" onPress={retryPrompt} />
            <Button
              label="Use recovery code"
              variant="text"
              onPress={() => setIsCodeSheetOpen(true)}
            />
          </Stack>
        )
      }
    >
      <View style={styles.message}>
        <IconTile name="lock-outline" tone="accent" size={72} />
        <Text variant="title" role="heading">
          Your ledger is locked
        </Text>
        <Text tone="muted" align="center">
          {failure ?? 'Confirm that it is you.'}
        </Text>
      </View>
      <RecoveryCodeEntrySheet
        session={session}
        isOpen={isCodeSheetOpen}
        onClose={() => setIsCodeSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
