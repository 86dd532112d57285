import type { AppVisibility, Lifecycle } from '../../src/device/lifecycle';
import type { StateStore } from './stateStore';

export type AppState = AppVisibility | 'closed';

export function createFakeLifecycle(store: StateStore) {
  const state = store.createState('lifecycle', {
    appState: 'closed' as AppState,
    isContentHidden: false,
  });
  const listeners = new Set<(visibility: AppVisibility) => void>();

  const lifecycle: Lifecycle = {
    subscribeToVisibility(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setContentHidden: async (isContentHidden) => state.update({ isContentHidden }),
  };

  function setVisibility(visibility: AppVisibility): void {
    if (state.get().appState === visibility) return;
    state.update({ appState: visibility });
    for (const listener of listeners) listener(visibility);
  }

  const controls = {
    getAppState: () => state.get().appState,
    /** Launches a closed app, or resumes one from the background. */
    openApp: () => setVisibility('foreground'),
    sendAppToBackground: () => setVisibility('background'),
    /** Records the end of the app's process. The caller closes the session. */
    markAppClosed: () => state.update({ appState: 'closed', isContentHidden: false }),
    isContentHidden: () => state.get().isContentHidden,
  };
  return { lifecycle, controls };
}
