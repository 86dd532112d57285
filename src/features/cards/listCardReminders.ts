import type { ReminderSource } from '../reminders/reminderSource';
import { listCardsWithDues } from './queries/listCardsWithDues';
import { buildCardReminders } from './rules/cardReminders';

export const listCardReminders: ReminderSource = async (reader, today) => {
  const cards = await listCardsWithDues(reader, today);
  return cards.flatMap((card) => buildCardReminders(card, card.dues, today));
};
