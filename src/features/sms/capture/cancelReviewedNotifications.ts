import { difference } from 'es-toolkit';

import type { AppContext } from '../../../db/appContext';

/** Leaves only the notifications of pending transactions on the `transactions` channel. */
export async function cancelReviewedNotifications({ database, device }: AppContext): Promise<void> {
  const visibleIds = await device.notifications.listVisibleIds('transactions');
  if (visibleIds.length === 0) return;
  // A notification and its transaction both have the id of the alert that created them.
  const transactions = await database.read((reader) => reader.getByIds('transactions', visibleIds));
  const pendingIds = transactions.filter(({ status }) => status === 'pending').map(({ id }) => id);
  await device.notifications.cancelNotifications(difference(visibleIds, pendingIds));
}
