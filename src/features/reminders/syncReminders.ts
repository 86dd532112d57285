import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';

import type { AppContext } from '../../db/appContext';
import { getSettings, updateSettings } from '../../db/settings';
import { getToday } from '../../device/clock';
import type { AppNotification } from '../../model/notification';
import type { Reminder } from '../../model/reminder';
import type { ReminderSource } from './reminderSource';
import { getNotificationId, getShowTime, planReminders } from './rules/planReminders';

// The UI and a background task share a runtime, and two syncs at once would show a reminder twice.
const syncMutex = new Mutex();

function toNotification(reminder: Reminder): AppNotification {
  return {
    id: getNotificationId(reminder),
    channel: 'reminders',
    title: reminder.title,
    body: reminder.body,
    actions: [],
    data: { route: JSON.stringify(reminder.route) },
  };
}

async function listReminders({ database, device }: AppContext, sources: readonly ReminderSource[]) {
  const today = getToday(device.clock);
  const reminders: Reminder[] = [];
  // One read for each source lets a screen's query run between them.
  for (const source of sources) {
    reminders.push(...(await database.read((reader) => source(reader, today))));
  }
  return reminders;
}

async function applyReminders({ database, device }: AppContext, reminders: readonly Reminder[]) {
  const { notifications } = device;
  const { issuedReminders } = await database.read((reader) => getSettings(reader, 'reminders'));
  const plan = planReminders(reminders, {
    issuedReminders,
    canShowNotifications: await device.permissions.isGranted('notifications'),
    scheduledIds: await notifications.listScheduledIds(),
    now: device.clock.getNow(),
  });
  if (plan.idsToCancel.length > 0) await notifications.cancelNotifications(plan.idsToCancel);
  for (const reminder of plan.remindersToShow) {
    await notifications.showNotification(toNotification(reminder));
  }
  for (const reminder of plan.remindersToSchedule) {
    const showAt = getShowTime(reminder.date);
    await notifications.scheduleNotification({ ...toNotification(reminder), showAt });
  }
  if (isEqual(plan.issuedReminders, issuedReminders)) return;
  await database.write((writer) =>
    updateSettings(writer, 'reminders', { issuedReminders: plan.issuedReminders }),
  );
}

/** Makes the phone's reminder notifications match what `sources` list now. It is idempotent. */
export function syncReminders(
  context: AppContext,
  sources: readonly ReminderSource[],
): Promise<void> {
  return syncMutex.runExclusive(async () =>
    applyReminders(context, await listReminders(context, sources)),
  );
}
