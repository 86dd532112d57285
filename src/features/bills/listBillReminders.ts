import type { ReminderSource } from '../reminders/reminderSource';
import { getBillsState } from './queries/getBillsState';
import { buildBillReminders } from './rules/billReminders';

export const listBillReminders: ReminderSource = async (reader, today) => {
  const { bills } = await getBillsState(reader, today);
  return bills.flatMap((bill) => buildBillReminders(bill, today));
};
