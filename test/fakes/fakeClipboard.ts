import type { Clipboard } from '../../src/device/clipboard';
import type { StateStore } from './stateStore';

export function createFakeClipboard(store: StateStore) {
  const state = store.createState('clipboard', { text: '' });
  const controls = {
    getClipboardText: () => state.get().text,
    setClipboardText: (text: string) => state.update({ text }),
  };
  const clipboard: Clipboard = {
    copyText: async (text) => controls.setClipboardText(text),
    readText: async () => controls.getClipboardText(),
  };
  return { clipboard, controls };
}
