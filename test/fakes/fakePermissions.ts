import type { PermissionName, PermissionResult, Permissions } from '../../src/device/permissions';
import type { StateStore } from './stateStore';
import type { SystemUi } from './systemUi';

export function createFakePermissions(store: StateStore, systemUi: SystemUi) {
  const state = store.createState<Record<PermissionName, PermissionResult>>('permissions', {
    sms: 'granted',
    notifications: 'granted',
  });
  const queuedResponses: Record<PermissionName, PermissionResult[]> = {
    sms: [],
    notifications: [],
  };
  let settingsOpenCount = 0;

  const permissions: Permissions = {
    isGranted: async (name) => state.get()[name] === 'granted',
    async requestPermission(name) {
      if (state.get()[name] === 'denied') {
        const response = queuedResponses[name].shift() ?? systemUi.showPermissionPrompt?.(name);
        state.update({ [name]: (await response) ?? 'granted' });
      }
      return state.get()[name];
    },
    async openSystemSettings() {
      settingsOpenCount += 1;
      systemUi.showSystemSettings?.();
    },
  };

  const controls = {
    getPermission: (name: PermissionName) => state.get()[name],
    /** A request prompts only while the permission is `denied`. */
    setPermission: (name: PermissionName, result: PermissionResult) =>
      state.update({ [name]: result }),
    /** Answers the next prompt. The default answer is `granted`. */
    queuePermissionResponse: (name: PermissionName, response: PermissionResult) =>
      void queuedResponses[name].push(response),
    getSystemSettingsOpenCount: () => settingsOpenCount,
  };
  return { permissions, controls };
}
