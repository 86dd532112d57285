import { useEffect, useEffectEvent } from 'react';

import { useAppContext } from '../../../hooks/useAppContext';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import type { ReminderSource } from '../reminderSource';
import { startReminderSync } from '../startReminderSync';

export function useReminderSync(sources: readonly ReminderSource[]): void {
  const { database, device } = useAppContext();
  const { showSnackbar } = useFeedback();
  const reportError = useEffectEvent(() =>
    showSnackbar('Reminders could not be updated. Reopen the app to try again.'),
  );
  useEffect(
    () => startReminderSync({ database, device }, sources, () => reportError()),
    [database, device, sources],
  );
}
