import type { Database } from '../../../db/database';
import type { Session } from '../../../db/session';
import { answerNotification } from '../../ledger/actions/answerNotification';
import type { AlertOutcome } from '../../ledger/rules/capturedAlert';
import { commitAlerts } from '../commitAlerts';
import { withCaptureQueue, type CaptureQueue } from './captureQueue';

/**
 * Moves the entries of `queue` to the ledger, and returns the outcome of each alert. Entries are
 * cleared after the commit, and applying one again changes nothing, so a crash loses none.
 */
export async function applyQueueEntries(
  queue: CaptureQueue,
  database: Database,
): Promise<AlertOutcome[]> {
  const entries = await queue.listEntries();
  if (entries.length === 0) return [];
  const alerts = entries.filter((entry) => entry.type === 'alert');
  const answers = entries.filter((entry) => entry.type === 'answer');
  const outcomes = await commitAlerts(database, alerts, { status: 'pending' });
  for (const answer of answers)
    await database.write((writer) => answerNotification(writer, answer));
  await queue.clearEntries();
  return outcomes;
}

/** Applies what was captured while the ledger was locked. Run it before the first screen. */
export async function drainCaptureQueue(session: Session, database: Database): Promise<void> {
  await withCaptureQueue(session, (queue) => applyQueueEntries(queue, database));
}
