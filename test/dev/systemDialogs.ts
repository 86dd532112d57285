import type { PermissionName } from '../../src/device/permissions';
import { createStateStore, type StateStore } from '../fakes/stateStore';
import type { SystemUi } from '../fakes/systemUi';
import { downloadFile, showFilePicker } from './browserFiles';

export interface SystemDialog {
  title: string;
  message: string;
  /** The last button declines. */
  buttons: { label: string; onPress: () => void }[];
}

const PERMISSION_MESSAGES: Record<PermissionName, string> = {
  sms: 'Allow this app to view SMS messages?',
  notifications: 'Allow this app to send you notifications?',
};

export function createSystemDialogs(persistentStore: StateStore) {
  const settings = persistentStore.createState('dialogs', { isEnabled: false });
  const memoryStore = createStateStore();
  const queue = memoryStore.createState('queue', { dialogs: [] as SystemDialog[] });

  function showDialog<const Response>(
    title: string,
    message: string,
    responsesByLabel: Record<string, Response>,
  ): Promise<Response | undefined> {
    if (!settings.get().isEnabled) return Promise.resolve(undefined);
    return new Promise((resolve) => {
      const buttons = Object.entries(responsesByLabel).map(([label, response]) => ({
        label,
        onPress() {
          queue.update({ dialogs: queue.get().dialogs.slice(1) });
          resolve(response);
        },
      }));
      queue.update({ dialogs: [...queue.get().dialogs, { title, message, buttons }] });
    });
  }

  const systemUi: SystemUi = {
    showPermissionPrompt: (name) =>
      showDialog('Permission', PERMISSION_MESSAGES[name], {
        Allow: 'granted',
        'Never ask again': 'blocked',
        Deny: 'denied',
      }),
    showBiometricPrompt: (failureCount) =>
      showDialog(
        'Verify your identity',
        failureCount === 0 ? 'Touch the fingerprint sensor.' : 'Not recognised. Try again.',
        {
          'Right finger': 'approve',
          'Wrong finger': 'fail',
          'Use passcode': 'passcode',
          Cancel: 'cancel',
        },
      ),
    showPurchasePrompt: (price) =>
      showDialog('Test store', `Pro, ${price}. No money is charged.`, {
        'Pay now': 'buy',
        'Pay later': 'pending',
        Cancel: 'cancel',
      }),
    showSystemSettings: () =>
      showDialog('System settings', 'Change permissions in the phone controls.', { OK: null }),
    showFilePicker,
    exportFile: downloadFile,
  };

  const controls = {
    /** While disabled, each permission, biometric and purchase prompt is accepted at once. */
    setSystemDialogsEnabled: (isEnabled: boolean) => settings.update({ isEnabled }),
    getSystemDialog: () => queue.get().dialogs[0] ?? null,
  };
  return {
    systemUi,
    controls,
    declineDialogs() {
      for (const { buttons } of queue.get().dialogs) buttons.at(-1)?.onPress();
    },
    subscribeToChanges: memoryStore.subscribeToChanges,
  };
}
