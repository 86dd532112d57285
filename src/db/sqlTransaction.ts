import { noop } from 'es-toolkit';

import type { SqlConnection } from '../device/sqlite';
import { UserError } from '../model/userError';

/** Makes a commit survive a power loss, and overwrites deleted content. */
export async function configureDurability(connection: SqlConnection): Promise<void> {
  await connection.all('PRAGMA journal_mode = WAL');
  await connection.all('PRAGMA secure_delete = ON');
  await connection.run('PRAGMA synchronous = FULL');
}

function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('database or disk is full');
}

/** Commits what `work` writes, or rolls it back. The caller serialises use of `connection`. */
export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.run('BEGIN IMMEDIATE');
    const result = await work();
    await connection.run('COMMIT');
    return result;
  } catch (error) {
    // After errors such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    await connection.run('ROLLBACK').catch(noop);
    if (!isDiskFullError(error)) throw error;
    throw new UserError(
      'Your phone is out of storage, so nothing was changed. Free some space and try again.',
      { cause: error },
    );
  }
}
