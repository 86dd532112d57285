import type { Database } from '../../db/database';
import { UserError } from '../../model/userError';
import { recordAlerts } from '../ledger/actions/recordAlerts';
import type { AlertOutcome, CapturedAlert } from '../ledger/rules/capturedAlert';
import { UNCLEAR_ALERT } from './rules/captureAlert';

interface CommitOptions {
  status: 'pending' | 'saved';
}

/**
 * Records `alerts` in one commit, or one at a time when that fails. An alert that the ledger
 * rejects is stored as unread, since it would otherwise block the capture queue and every scan.
 */
export async function commitAlerts(
  database: Database,
  alerts: readonly CapturedAlert[],
  options: CommitOptions,
): Promise<AlertOutcome[]> {
  try {
    return await database.write((writer) => recordAlerts(writer, alerts, options));
  } catch (error) {
    // A UserError, such as a full disk, is not caused by an alert.
    if (error instanceof UserError) throw error;
    const outcomes: AlertOutcome[] = [];
    for (const captured of alerts)
      outcomes.push(...(await commitAlert(database, captured, options)));
    return outcomes;
  }
}

async function commitAlert(
  database: Database,
  captured: CapturedAlert,
  options: CommitOptions,
): Promise<AlertOutcome[]> {
  try {
    return await database.write((writer) => recordAlerts(writer, [captured], options));
  } catch (error) {
    if (error instanceof UserError) throw error;
    const unread = { ...captured, alert: UNCLEAR_ALERT };
    return database.write((writer) => recordAlerts(writer, [unread], options));
  }
}
