import type { Session } from '../db/session';
import type { BackgroundTasks } from '../device/device';
import { syncReminders } from '../features/reminders/syncReminders';
import { captureSms } from '../features/sms/capture/captureSms';
import { handleNotificationAction } from '../features/sms/capture/handleNotificationAction';
import { smsMessageSchema } from '../model/smsMessage';
import { UserError } from '../model/userError';
import { REMINDER_SOURCES } from './reminderSources';

export function createBackgroundTasks(session: Session): BackgroundTasks {
  const { device } = session;

  async function processSms(payload: unknown): Promise<void> {
    if ((await captureSms(session, smsMessageSchema.assert(payload))) === 'ignored') return;
    // A statement or a payment changes which reminders are due.
    const database = await session.getDatabaseIfUnlocked();
    if (database) await syncReminders({ database, device }, REMINDER_SOURCES);
  }

  // React Native logs the error of a rejected task, and an error could quote the message.
  function reportFailure(error: unknown): Promise<void> {
    return device.notifications.showNotification({
      id: 'backgroundFailure',
      channel: 'transactions',
      title: 'Your ledger may be out of date',
      body: error instanceof UserError ? error.message : 'Open the app to catch up.',
      actions: [],
      data: {},
    });
  }

  return {
    handleSms: (message) => processSms(message).catch(reportFailure),
    handleNotificationAction: (press) =>
      handleNotificationAction(session, press).catch(reportFailure),
  };
}
