import type { Reader } from '../../../db/reader';
import type { Writer } from '../../../db/writer';
import type { CategoryId } from '../../../model/categories';
import type { Transaction } from '../../../model/records/transaction';
import { listCategories } from '../queries/listCategories';
import { applyEdits } from '../rules/applyEdits';
import { getAlertId, type AlertKey } from '../rules/capturedAlert';
import { changeTransactions } from './changeTransactions';
import { learnCategory } from './learnCategory';

interface NotificationAnswer extends AlertKey {
  /** Null saves the transaction in the category that it has. */
  category: CategoryId | null;
}

async function findPendingTransaction(
  reader: Reader,
  alertId: string,
): Promise<Transaction | undefined> {
  const created = await reader.getById('transactions', alertId);
  if (created) return created.status === 'pending' ? created : undefined;
  const [merged] = await reader.selectRecords(
    'transactions',
    "WHERE status = 'pending' AND instr(data, ?) LIMIT 1",
    [`"id":${JSON.stringify(alertId)}`],
  );
  return merged;
}

/** Saves the alert's transaction. Does nothing once the user has reviewed or edited it. */
export async function answerNotification(
  writer: Writer,
  answer: NotificationAnswer,
): Promise<void> {
  const pending = await findPendingTransaction(writer, getAlertId(answer));
  if (!pending) return;
  // The user may have deleted the category since the notification was posted.
  const category = (await listCategories(writer)).find(({ id }) => id === answer.category)?.id;
  await changeTransactions(writer, [pending.id], (transaction) => ({
    ...applyEdits(transaction, category ? { category } : {}),
    status: 'saved',
    source: 'notification',
  }));
  if (category && category !== pending.category) await learnCategory(writer, [pending], category);
}
