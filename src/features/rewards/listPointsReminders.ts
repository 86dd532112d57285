import type { ReminderSource } from '../reminders/reminderSource';

export const listPointsReminders: ReminderSource = () => Promise.resolve([]);
