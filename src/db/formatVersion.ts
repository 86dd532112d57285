import type { SqlConnection } from '../device/sqlite';
import { UserError } from '../model/userError';

/** The version of the stored records, in the database file and in backups. */
export const FORMAT_VERSION = 1;

/** Stamps a new file with FORMAT_VERSION, and rejects a file from a later release. */
export async function checkFormatVersion(connection: SqlConnection): Promise<void> {
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > FORMAT_VERSION) {
    throw new UserError('Your data was saved by a newer version of the app. Update the app.');
  }
  if (storedVersion === 0) await connection.run(`PRAGMA user_version = ${FORMAT_VERSION}`);
}
