import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createTestApp } from '../../../test/support/createTestApp';
import { addDays, getStartOfDay, HOUR_MS } from '../../model/dates';
import type { Reminder } from '../../model/reminder';
import { MAX_SCHEDULED_COUNT } from './rules/planReminders';
import { syncReminders } from './syncReminders';

const TODAY = '2026-05-04';
const TOMORROW = '2026-05-05';
const ROUTE = { name: 'CardDetail', params: { cardId: 'card-1' } };

function buildReminder(date: string, body = 'The bill was ₹900.'): Reminder {
  return { id: `due:${date}`, date, title: date, body, route: ROUTE };
}

function getTime(date: string, hour: number) {
  return getStartOfDay(date) + hour * HOUR_MS;
}

async function createReminderApp() {
  const app = await createTestApp({ startTime: getTime(TODAY, 14) });
  function runSync(reminders: Reminder[]) {
    return syncReminders(app.context, [async () => reminders]);
  }
  function dismissAll() {
    for (const { id } of app.phone.listNotifications()) app.phone.dismissNotification(id);
  }
  return { app, phone: app.phone, runSync, dismissAll };
}

it('schedules a reminder for 9:00 on its date, with its route', async () => {
  const { phone, runSync } = await createReminderApp();
  await runSync([buildReminder(TOMORROW)]);
  expect(phone.listScheduledNotifications()).toMatchObject([
    { showAt: getTime(TOMORROW, 9), channel: 'reminders', data: { route: JSON.stringify(ROUTE) } },
  ]);
});

it('cancels a scheduled reminder that is no longer listed', async () => {
  const { phone, runSync } = await createReminderApp();
  await runSync([buildReminder(TOMORROW)]);
  await runSync([]);
  expect(phone.listScheduledNotifications()).toEqual([]);
});

it('replaces a scheduled reminder whose text changed', async () => {
  const { phone, runSync } = await createReminderApp();
  await runSync([buildReminder(TOMORROW)]);
  await runSync([buildReminder(TOMORROW, 'The bill was ₹950.')]);
  expect(phone.listScheduledNotifications()).toMatchObject([{ body: 'The bill was ₹950.' }]);
});

it('schedules only the earliest reminders, whatever their order', async () => {
  const { phone, runSync } = await createReminderApp();
  const dates = range(1, 80).map((dayCount) => addDays(TODAY, dayCount));
  await runSync(dates.map((date) => buildReminder(date)).reverse());
  const scheduledDates = phone.listScheduledNotifications().map(({ title }) => title);
  expect(scheduledDates).toEqual(dates.slice(0, MAX_SCHEDULED_COUNT));
});

it('shows a reminder at once when its time has passed today', async () => {
  const { phone, runSync } = await createReminderApp();
  await runSync([buildReminder(TODAY)]);
  expect(phone.listNotifications()).toMatchObject([{ title: TODAY }]);
});

it('does not show a dismissed reminder again, even with new text after a restart', async () => {
  const { app, phone, runSync, dismissAll } = await createReminderApp();
  await runSync([buildReminder(TODAY)]);
  dismissAll();
  await app.restart();
  await runSync([buildReminder(TODAY, 'The bill was ₹950.')]);
  expect(phone.listNotifications()).toEqual([]);
});

it('does not repeat a reminder that the phone showed on schedule', async () => {
  const { phone, runSync, dismissAll } = await createReminderApp();
  await runSync([buildReminder(TOMORROW)]);
  phone.setTime(getTime(TOMORROW, 10));
  expect(phone.listNotifications()).toHaveLength(1);
  dismissAll();
  await runSync([buildReminder(TOMORROW)]);
  expect(phone.listNotifications()).toEqual([]);
});

it('removes a visible reminder that is no longer listed', async () => {
  const { phone, runSync } = await createReminderApp();
  await runSync([buildReminder(TODAY)]);
  await runSync([]);
  expect(phone.listNotifications()).toEqual([]);
});

it('leaves the reminder of an earlier day visible', async () => {
  const { phone, runSync } = await createReminderApp();
  await runSync([buildReminder(TODAY)]);
  phone.setTime(getTime(TOMORROW, 1));
  await runSync([]);
  expect(phone.listNotifications()).toHaveLength(1);
});

it('shows the reminder of today once notifications are permitted', async () => {
  const { phone, runSync } = await createReminderApp();
  phone.setPermission('notifications', 'denied');
  await runSync([buildReminder(TODAY)]);
  phone.setPermission('notifications', 'granted');
  await runSync([buildReminder(TODAY)]);
  expect(phone.listNotifications()).toHaveLength(1);
});
