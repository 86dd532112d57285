/// <reference types="expo/types/metro-require" />
import { uniq } from 'es-toolkit';

import type { AppContext } from '../../src/db/appContext';
import type { CollectionName, RecordOf } from '../../src/db/collections';
import type { Session } from '../../src/db/session';
import { dumpStoredRows } from '../support/dumpStoredData';

type AppFunction = (...params: unknown[]) => Promise<unknown>;

const appModules = require.context(
  '../../src',
  true,
  /^\.\/(?:db|features)\/(?!.*(?:\/screens\/|\/rules\/|\/data\/|\.test\.)).*\.ts$/,
);

/** A function cannot be passed into the page, so a test passes the name of its export. */
function findAppFunction(exportName: string): AppFunction {
  const matches = uniq(
    appModules
      .keys()
      .flatMap((path) => appModules<Record<string, AppFunction>>(path)[exportName] ?? []),
  );
  if (matches.length !== 1) {
    throw new Error(`exportName "${exportName}" matches ${matches.length} exports, expected 1`);
  }
  return matches[0]!;
}

/** Lets a browser test arrange and inspect data without going through the screens. */
export function createDataControls(getSession: () => Promise<Session>) {
  async function getContext(): Promise<AppContext> {
    const session = await getSession();
    const database = await session.getDatabaseIfUnlocked();
    if (!database) throw new Error('the ledger is locked or needs recovery');
    return { database, device: session.device };
  }
  const getDatabase = async () => (await getContext()).database;

  return {
    runAction: async (exportName: string, ...params: unknown[]) =>
      findAppFunction(exportName)(await getContext(), ...params),
    runQuery: async (exportName: string, ...params: unknown[]) =>
      (await getDatabase()).read((reader) => findAppFunction(exportName)(reader, ...params)),
    runWrite: async (exportName: string, ...params: unknown[]) =>
      (await getDatabase()).write((writer) => findAppFunction(exportName)(writer, ...params)),
    listRecords: async (name: CollectionName) =>
      (await getDatabase()).read((reader) => reader.selectRecords(name, 'ORDER BY id')),
    upsertRecords: async (name: CollectionName, records: RecordOf<CollectionName>[]) =>
      (await getDatabase()).write((writer) => writer.upsertRecords(name, records)),
    dumpStoredRows: async () =>
      dumpStoredRows({ database: await getDatabase(), session: await getSession() }),
  };
}
