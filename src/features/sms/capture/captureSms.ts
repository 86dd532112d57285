import type { Database } from '../../../db/database';
import type { Reader } from '../../../db/reader';
import type { Session } from '../../../db/session';
import type { TransactionAlert } from '../../../model/alert';
import { BUILT_IN_CATEGORIES } from '../../../model/categories';
import { toLedgerDate } from '../../../model/dates';
import type { SmsMessage } from '../../../model/smsMessage';
import { listCategories } from '../../ledger/queries/listCategories';
import type { CapturedAlert } from '../../ledger/rules/capturedAlert';
import { formatAccountName } from '../../ledger/rules/createAccount';
import { identifyMerchant } from '../../merchants/rules/identifyMerchant';
import { captureAlert } from '../rules/captureAlert';
import {
  buildNotification,
  createPrompt,
  type NotificationOptions,
  type TransactionPrompt,
  type TransactionSummary,
} from '../rules/transactionNotification';
import { getNotificationOptions } from './captureConfig';
import { withCaptureQueue, type CaptureQueue } from './captureQueue';
import { applyQueueEntries } from './drainCaptureQueue';

const DEFAULT_OPTIONS: NotificationOptions = {
  categories: [...BUILT_IN_CATEGORIES],
  hasOneTapSave: false,
};

async function summarizeTransaction(reader: Reader, id: string): Promise<TransactionSummary> {
  const transaction = await reader.getById('transactions', id);
  if (!transaction) throw new Error(`transaction "${id}" does not exist`);
  const account = await reader.getById('accounts', transaction.accountId);
  const categories = await listCategories(reader);
  return {
    ...transaction,
    accountName: account?.name ?? '',
    suggestedCategory: categories.find((category) => category.id === transaction.category),
  };
}

function summarizeAlert(alert: TransactionAlert): TransactionSummary {
  const merchant = identifyMerchant(alert.merchant ?? '');
  return {
    ...alert,
    merchant: merchant.name,
    accountName: formatAccountName({ ...alert.account, type: alert.account.type ?? 'bank' }),
    suggestedCategory: BUILT_IN_CATEGORIES.find(({ id }) => id === merchant.category),
  };
}

async function recordInLedger(
  queue: CaptureQueue,
  database: Database,
  captured: CapturedAlert,
): Promise<TransactionPrompt | null> {
  await queue.addEntry({ type: 'alert', ...captured });
  const outcome = (await applyQueueEntries(queue, database)).at(-1);
  const transactionId = outcome?.result === 'created' ? outcome.transactionId : null;
  if (transactionId === null) return null;
  return database.read(async (reader) => {
    const summary = await summarizeTransaction(reader, transactionId);
    const options = await getNotificationOptions(reader, toLedgerDate(captured.receivedAt));
    return createPrompt(captured, summary, options);
  });
}

async function recordInQueue(
  queue: CaptureQueue,
  captured: CapturedAlert,
): Promise<TransactionPrompt | null> {
  // Without the ledger, only an identical text can be recognised as a repeat.
  const isRepeat = (await queue.listEntries()).some(({ digest }) => digest === captured.digest);
  await queue.addEntry({ type: 'alert', ...captured });
  if (isRepeat || captured.alert.kind !== 'transaction') return null;
  const options = (await queue.getNotificationOptions()) ?? DEFAULT_OPTIONS;
  return createPrompt(captured, summarizeAlert(captured.alert), options);
}

/** Stores a live message's alert, and shows a notification when it is a new transaction. */
export async function captureSms(
  session: Session,
  message: SmsMessage,
): Promise<'captured' | 'ignored'> {
  const captured = captureAlert(message);
  if (!captured) return 'ignored';
  const database = await session.getDatabaseIfUnlocked();
  const prompt = await withCaptureQueue(session, (queue) =>
    database ? recordInLedger(queue, database, captured) : recordInQueue(queue, captured),
  );
  if (prompt)
    await session.device.notifications.showNotification(buildNotification(prompt, 'start'));
  return 'captured';
}
