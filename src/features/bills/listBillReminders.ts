import type { ReminderSource } from '../reminders/reminderSource';

export const listBillReminders: ReminderSource = () => Promise.resolve([]);
