import { formatDayAndMonth } from '../../model/dateFormats';
import { addDays } from '../../model/dates';
import { formatWholeRupees } from '../../model/money';
import type { ReminderSource } from '../reminders/reminderSource';
import { listExpiringPoints } from './queries/listExpiringPoints';
import { describeExpiry, EXPIRY_WARNING_DAYS } from './rules/pointsExpiry';

const REMINDER_LEAD_DAYS = [EXPIRY_WARNING_DAYS, 7];
// Reminders are scheduled again after each change, so a later expiry is picked up in time.
const HORIZON_DAYS = 90;

export const listPointsReminders: ReminderSource = async (reader, today) => {
  const expiries = await listExpiringPoints(reader, today, HORIZON_DAYS);
  const reminders = expiries.flatMap(({ cardId, cardName, ...expiry }) =>
    REMINDER_LEAD_DAYS.map((leadDays) => ({
      id: `points:${cardId}:${expiry.expiresOn}:${leadDays}`,
      date: addDays(expiry.expiresOn, -leadDays),
      title: `${describeExpiry(expiry)} on ${formatDayAndMonth(expiry.expiresOn)}`,
      body: `${cardName}: worth about ${formatWholeRupees(expiry.value)}, unless already redeemed.`,
      route: { name: 'CardPoints', params: { cardId } },
    })),
  );
  return reminders.filter(({ date }) => date >= today);
};
