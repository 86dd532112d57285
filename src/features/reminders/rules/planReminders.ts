import { difference, partition, sortBy } from 'es-toolkit';

import {
  getStartOfDay,
  HOUR_MS,
  toLedgerDate,
  type Instant,
  type IsoDate,
} from '../../../model/dates';
import { computeDigest } from '../../../model/identifiers';
import type { Reminder } from '../../../model/reminder';
import type { IssuedReminder } from '../../../model/settings/reminderSettings';

const REMINDER_HOUR = 9;
/** The notification library allows 50 on Android, and iOS allows 64. */
export const MAX_SCHEDULED_COUNT = 48;
const NOTIFICATION_ID_PREFIX = 'reminder:';

interface ReminderState {
  now: Instant;
  scheduledIds: readonly string[];
  issuedReminders: readonly IssuedReminder[];
  canShowNotifications: boolean;
}

interface ReminderPlan {
  idsToCancel: string[];
  remindersToShow: Reminder[];
  remindersToSchedule: Reminder[];
  issuedReminders: IssuedReminder[];
}

export function getShowTime(date: IsoDate): Instant {
  return getStartOfDay(date) + REMINDER_HOUR * HOUR_MS;
}

/** The id changes with the content, since the phone lists only the ids that it has scheduled. */
export function getNotificationId(reminder: Reminder): string {
  return NOTIFICATION_ID_PREFIX + computeDigest(JSON.stringify(reminder));
}

function toIssuedReminder(reminder: Reminder): IssuedReminder {
  const { id, date } = reminder;
  return { reminderId: id, date, notificationId: getNotificationId(reminder) };
}

/** The changes that make the phone's notifications match `reminders`. */
export function planReminders(reminders: readonly Reminder[], state: ReminderState): ReminderPlan {
  const today = toLedgerDate(state.now);
  const scheduledIds = state.scheduledIds.filter((id) => id.startsWith(NOTIFICATION_ID_PREFIX));
  const [elapsed, future] = partition(
    sortBy(reminders, ['date', 'id']).filter(({ date }) => date >= today),
    ({ date }) => getShowTime(date) <= state.now,
  );
  const upcoming = future.slice(0, MAX_SCHEDULED_COUNT);
  // The phone may deliver late, so one that is still scheduled has not been shown.
  const shown = state.issuedReminders.filter(
    ({ date, notificationId }) =>
      date === today && getShowTime(date) <= state.now && !scheduledIds.includes(notificationId),
  );
  const obsoleteShownIds = shown
    .filter(({ reminderId }) => !elapsed.some(({ id }) => id === reminderId))
    .map(({ notificationId }) => notificationId);
  const remindersToShow = state.canShowNotifications
    ? elapsed.filter(({ id }) => !shown.some(({ reminderId }) => reminderId === id))
    : [];
  return {
    idsToCancel: [
      ...difference(scheduledIds, upcoming.map(getNotificationId)),
      ...obsoleteShownIds,
    ],
    remindersToShow,
    remindersToSchedule: upcoming.filter(
      (reminder) => !scheduledIds.includes(getNotificationId(reminder)),
    ),
    issuedReminders: [...shown, ...[...remindersToShow, ...upcoming].map(toIssuedReminder)],
  };
}
