import type { ReminderSource } from '../reminders/reminderSource';

export const listClaimReminders: ReminderSource = () => Promise.resolve([]);
