import type { Session } from '../../../db/session';
import type { NotificationPress } from '../../../device/notifications';
import { buildNotification, parseActionId, parsePrompt } from '../rules/transactionNotification';
import { withCaptureQueue } from './captureQueue';
import { applyQueueEntries } from './drainCaptureQueue';

/** Redraws a transaction's notification with its categories, or saves the user's answer. */
export async function handleNotificationAction(
  session: Session,
  press: NotificationPress,
): Promise<void> {
  const { notifications } = session.device;
  const prompt = parsePrompt(press.data);
  const response = parseActionId(press.actionId);
  if (response.type === 'showPage') {
    await notifications.showNotification(buildNotification(prompt, response.page));
    return;
  }
  const database = await session.getDatabaseIfUnlocked();
  await withCaptureQueue(session, async (queue) => {
    await queue.addEntry({ type: 'answer', ...prompt.alertKey, category: response.category });
    if (database) await applyQueueEntries(queue, database);
  });
  await notifications.cancelNotifications([press.notificationId]);
}
