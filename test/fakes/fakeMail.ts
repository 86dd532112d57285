import type { Email, Mail } from '../../src/device/mail';
import type { StateStore } from './stateStore';

export function createFakeMail(store: StateStore) {
  const state = store.createState('mail', { isAvailable: true, lastEmail: null as Email | null });
  const mail: Mail = {
    async openComposer(email) {
      if (!state.get().isAvailable) return 'unavailable';
      state.update({ lastEmail: email });
      return 'opened';
    },
  };
  const controls = {
    isMailAvailable: () => state.get().isAvailable,
    setMailAvailable: (isAvailable: boolean) => state.update({ isAvailable }),
    getLastEmail: () => state.get().lastEmail,
  };
  return { mail, controls };
}
