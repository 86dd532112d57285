import { useEffect } from 'react';

import { useAppContext } from '../../../hooks/useAppContext';
import type { ReminderSource } from '../reminderSource';
import { startReminderSync } from '../startReminderSync';

export function useReminderSync(sources: readonly ReminderSource[]): void {
  const { database, device } = useAppContext();
  useEffect(() => startReminderSync({ database, device }, sources), [database, device, sources]);
}
