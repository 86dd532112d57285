import { type } from 'arktype';

import type { Session } from '../../../db/session';
import type { SqlConnection } from '../../../device/sqlite';
import { alertSchema } from '../../../model/alert';
import { instantSchema } from '../../../model/dates';
import {
  notificationOptionsSchema,
  type NotificationOptions,
} from '../rules/transactionNotification';

// A background task cannot prompt for the ledger's key. It writes parsed alerts and notification
// answers to this queue, a second encrypted file whose key needs no prompt.

const alertKeySchema = type({ digest: 'string', receivedAt: instantSchema });
const entrySchema = type.or(
  alertKeySchema.merge({ type: "'alert'", alert: alertSchema, sender: 'string' }),
  alertKeySchema.merge({ type: "'answer'", category: 'string | null' }),
);
export type QueueEntry = typeof entrySchema.infer;

export interface CaptureQueue {
  addEntry: (entry: QueueEntry) => Promise<void>;
  /** Oldest first. */
  listEntries: () => Promise<QueueEntry[]>;
  clearEntries: () => Promise<void>;
  getNotificationOptions: () => Promise<NotificationOptions | null>;
  setNotificationOptions: (options: NotificationOptions) => Promise<void>;
}

function createQueue(connection: SqlConnection): CaptureQueue {
  async function selectValues(table: string): Promise<unknown[]> {
    const rows = await connection.all<{ data: string }>(`SELECT data FROM ${table} ORDER BY id`);
    return rows.map((row): unknown => JSON.parse(row.data));
  }

  return {
    addEntry: (entry) =>
      connection.run('INSERT INTO entries (data) VALUES (?)', [JSON.stringify(entry)]),
    // An entry from an earlier release may be invalid. The inbox catch-up reads its message again.
    listEntries: async () =>
      (await selectValues('entries')).filter((value): value is QueueEntry =>
        entrySchema.allows(value),
      ),
    clearEntries: () => connection.run('DELETE FROM entries'),
    async getNotificationOptions() {
      const [options] = await selectValues('options');
      return notificationOptionsSchema.allows(options) ? options : null;
    },
    setNotificationOptions: (options) =>
      connection.run('REPLACE INTO options VALUES (1, ?)', [JSON.stringify(options)]),
  };
}

/** Runs `work` with exclusive use of the queue. */
export function withCaptureQueue<Result>(
  session: Session,
  work: (queue: CaptureQueue) => Promise<Result>,
): Promise<Result> {
  return session.withCaptureFile(async (connection) => {
    for (const table of ['entries', 'options']) {
      await connection.run(
        `CREATE TABLE IF NOT EXISTS ${table} (id INTEGER PRIMARY KEY, data TEXT NOT NULL)`,
      );
    }
    return work(createQueue(connection));
  });
}
