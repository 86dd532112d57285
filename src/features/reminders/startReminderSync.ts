import { debounce } from 'es-toolkit';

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
  onError: () => void,
): () => void {
  let isStopped = false;
  const requestSync = debounce(() => {
    syncReminders(context, sources).catch(() => {
      // After a stop, the cause is the database closing during the sync.
      if (!isStopped) onError();
    });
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
    isStopped = true;
    requestSync.cancel();
    unsubscribeFromCommits();
    unsubscribeFromVisibility();
  };
}
