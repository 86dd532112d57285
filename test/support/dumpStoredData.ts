import type { Database } from '../../src/db/database';
import type { Session } from '../../src/db/session';
import type { SqlConnection } from '../../src/device/sqlite';

interface OpenFiles {
  database: Database;
  session: Session;
}

async function dumpTables(selectRows: SqlConnection['all']) {
  const rowsByTable: Record<string, Record<string, unknown>[]> = {};
  const tables = await selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const { name } of tables) rowsByTable[name] = await selectRows(`SELECT * FROM "${name}"`);
  return rowsByTable;
}

/** Every row of every table in the ledger and the capture queue. */
export async function dumpStoredRows({ database, session }: OpenFiles) {
  return {
    ledger: await database.read((reader) => dumpTables(reader.selectRows)),
    capture: await session.withCaptureFile((connection) => dumpTables(connection.all)),
  };
}

export async function dumpStoredData(files: OpenFiles): Promise<string> {
  return JSON.stringify(await dumpStoredRows(files));
}
