import { debounce, noop } from 'es-toolkit';

import type { AppContext } from '../../db/appContext';
import type { CollectionName } from '../../db/collections';
import type { ReminderSource } from './reminderSource';
import { syncReminders } from './syncReminders';

/** Long enough for the screens to refresh first, and for a run of commits to need one sync. */
export const SYNC_DELAY_MS = 1000;
const IRRELEVANT_COLLECTIONS: readonly CollectionName[] = ['settings', 'merchants', 'imports'];

/** Syncs soon, after relevant commits, and on each return to the app. Returns the stop function. */
export function startReminderSync(
  context: AppContext,
  sources: readonly ReminderSource[],
): () => void {
  // A sync fails when the database closes during it. The next commit or launch repeats it.
  const requestSync = debounce(() => {
    syncReminders(context, sources).catch(noop);
  }, SYNC_DELAY_MS);
  const unsubscribeFromCommits = context.database.subscribeToCommits((collections) => {
    if ([...collections].some((name) => !IRRELEVANT_COLLECTIONS.includes(name))) requestSync();
  });
  const unsubscribeFromVisibility = context.device.lifecycle.subscribeToVisibility((visibility) => {
    // Timers stop in the background, so a pending sync cannot wait there.
    if (visibility === 'background') requestSync.flush();
    else requestSync();
  });
  requestSync();
  return () => {
    requestSync.cancel();
    unsubscribeFromCommits();
    unsubscribeFromVisibility();
  };
}
