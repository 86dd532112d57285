import type { ReminderSource } from '../reminders/reminderSource';

export const listCardReminders: ReminderSource = () => Promise.resolve([]);
