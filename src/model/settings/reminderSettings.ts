import { type } from 'arktype';

import { isoDateSchema } from '../dates';

const issuedReminderSchema = type({
  reminderId: 'string',
  date: isoDateSchema,
  notificationId: 'string',
});
export type IssuedReminder = typeof issuedReminderSchema.infer;

export const reminderSettingsSchema = type({
  '+': 'reject',
  id: "'reminders'",
  /** What was scheduled or shown. The phone does not report a notification that was dismissed. */
  issuedReminders: issuedReminderSchema.array(),
});

export const DEFAULT_REMINDER_SETTINGS: typeof reminderSettingsSchema.infer = {
  id: 'reminders',
  issuedReminders: [],
};
