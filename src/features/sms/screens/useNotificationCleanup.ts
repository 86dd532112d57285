import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useAppContext } from '../../../hooks/useAppContext';
import { cancelReviewedNotifications } from '../capture/cancelReviewedNotifications';

/** Removes a transaction's notification once the user has reviewed the transaction in the app. */
export function useNotificationCleanup(): void {
  const context = useAppContext();
  useEffect(() => {
    // A failure is harmless: an answer to a stale notification changes nothing.
    const cancelNotifications = () => void cancelReviewedNotifications(context).catch(noop);
    cancelNotifications();
    return context.database.subscribeToCommits((changedCollections) => {
      if (changedCollections.has('transactions')) cancelNotifications();
    });
  }, [context]);
}
