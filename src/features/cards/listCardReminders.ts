import type { ReminderSource } from '../reminders/reminderSource';
import { getCardDues } from './queries/getCardDues';
import { listCards } from './queries/listCards';
import { buildCardReminders } from './rules/cardReminders';

export const listCardReminders: ReminderSource = async (reader, today) => {
  const reminders = [];
  for (const card of await listCards(reader)) {
    reminders.push(...buildCardReminders(card, await getCardDues(reader, card, today), today));
  }
  return reminders;
};
