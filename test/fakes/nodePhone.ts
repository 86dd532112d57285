import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Instant } from '../../src/model/dates';
import { DEFAULT_START_TIME } from './fakeClock';
import { createFakePhone, type FakePhone } from './fakePhone';
import { createNodeSqlite } from './nodeSqlite';
import type { StateStorage } from './stateStore';

interface NodePhoneOptions {
  /** The clock stays at this instant until `setTime` or `advanceTime` moves it. */
  startTime?: Instant;
  /** Saves the keychain, inbox and other state in `directory`, for a later process to load. */
  isPersistent?: boolean;
}

function createFileStorage(directory: string): StateStorage {
  const getPath = (key: string) => join(directory, `phone-${key}.json`);
  return {
    loadValue: (key) =>
      existsSync(getPath(key)) ? JSON.parse(readFileSync(getPath(key), 'utf8')) : undefined,
    saveValue(key, value) {
      // The rename is atomic, so a killed process leaves the old value or the new one.
      writeFileSync(`${getPath(key)}.tmp`, JSON.stringify(value));
      renameSync(`${getPath(key)}.tmp`, getPath(key));
    },
  };
}

/** A fake phone with both permissions granted and real encrypted databases in `directory`. */
export function createNodePhone(
  directory: string,
  { startTime = DEFAULT_START_TIME, isPersistent = false }: NodePhoneOptions = {},
): FakePhone {
  return createFakePhone({
    sqlite: createNodeSqlite(directory),
    getBaseTime: () => startTime,
    storage: isPersistent ? createFileStorage(directory) : undefined,
  });
}
