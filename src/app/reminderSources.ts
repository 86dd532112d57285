import { listBillReminders } from '../features/bills/listBillReminders';
import { listCardReminders } from '../features/cards/listCardReminders';
import { listClaimReminders } from '../features/fee-audit/listClaimReminders';
import type { ReminderSource } from '../features/reminders/reminderSource';
import { listPointsReminders } from '../features/rewards/listPointsReminders';

export const REMINDER_SOURCES: readonly ReminderSource[] = [
  listCardReminders,
  listPointsReminders,
  listBillReminders,
  listClaimReminders,
];
