import { use, useState } from 'react';

import { useAction } from '../../../hooks/useAction';
import { Block } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { getRecoveryCode, setLockEnabled } from '../appLock';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import { LockSettingContext } from './ResumeLock';

export function LockSettingsScreen() {
  const setting = use(LockSettingContext);
  if (!setting) throw new Error('LockSettingsScreen was rendered outside ResumeLock');
  const [sheet, setSheet] = useState<{ code: string; isEnabling: boolean } | null>(null);

  const showCode = useAction(getRecoveryCode, {
    onSuccess: (code) => setSheet({ code, isEnabling: false }),
  });
  const startEnabling = useAction(getRecoveryCode, {
    onSuccess: (code) => setSheet({ code, isEnabling: true }),
  });
  const changeLock = useAction(async (context, change: { isEnabled: boolean }) => {
    setSheet(null);
    await setLockEnabled(context, change);
    setting.setIsEnabled(change.isEnabled);
  });

  return (
    <Screen title="App lock">
      <SwitchRow
        label="Lock the app"
        description="Asks for your fingerprint, face or phone passcode at launch, and after a minute away."
        value={setting.isEnabled}
        isDisabled={changeLock.isPending}
        onChange={(isEnabled) => (isEnabled ? startEnabling.run() : changeLock.run({ isEnabled }))}
      />
      <Row icon="key-outline" title="Show recovery code" onPress={() => showCode.run()} />
      <Block>
        <Text variant="detail" tone="muted">
          While the app is locked, bank alerts are still captured and you can answer their
          notifications. The app is also hidden in the app switcher.
        </Text>
      </Block>
      {sheet ? (
        <RecoveryCodeSheet
          code={sheet.code}
          onEnableLock={sheet.isEnabling ? () => changeLock.run({ isEnabled: true }) : undefined}
          onClose={() => setSheet(null)}
        />
      ) : null}
    </Screen>
  );
}
