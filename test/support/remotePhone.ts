import type { Page } from '@playwright/test';

import type { AppContext } from '../../src/db/appContext';
import type { CollectionName, RecordOf } from '../../src/db/collections';
import type { Reader } from '../../src/db/reader';
import type { Writer } from '../../src/db/writer';
import type { DevPhone } from '../dev/devPhone';

const STARTUP_TIMEOUT_MS = 90_000;

type AsyncMethods<Target> = {
  [Name in keyof Target]: Target[Name] extends (...params: infer Params) => infer Result
    ? (...params: Params) => Promise<Awaited<Result>>
    : never;
};

/** `appFunction` must be an export of src/db or of a feature. `params` must be serialisable. */
type AppFunctionRunner<FirstParam> = <Params extends unknown[], Result>(
  appFunction: (firstParam: FirstParam, ...params: Params) => Promise<Result>,
  ...params: Params
) => Promise<Result>;

interface DataControls {
  runAction: AppFunctionRunner<AppContext>;
  runQuery: AppFunctionRunner<Reader>;
  runWrite: AppFunctionRunner<Writer>;
  listRecords: <Name extends CollectionName>(name: Name) => Promise<RecordOf<Name>[]>;
  upsertRecords: <Name extends CollectionName>(
    name: Name,
    records: RecordOf<Name>[],
  ) => Promise<void>;
}

export type RemotePhone = AsyncMethods<Omit<DevPhone, keyof DataControls>> & DataControls;

export async function waitForDevPhone(page: Page): Promise<void> {
  await page.waitForFunction(() => Boolean(window.devPhone), null, { timeout: STARTUP_TIMEOUT_MS });
}

/** Forwards each method call to the dev phone in `page`. */
export function createRemotePhone(page: Page): RemotePhone {
  async function callMethod(methodName: string, params: unknown[]) {
    await waitForDevPhone(page);
    return page.evaluate((call) => Reflect.get(window.devPhone!, call.methodName)(...call.params), {
      methodName,
      params: params.map((param) => (typeof param === 'function' ? param.name : param)),
    });
  }

  return new Proxy({} as RemotePhone, {
    // A `then` method would make `await` treat the proxy as a promise.
    get: (_target, name) =>
      typeof name === 'string' && name !== 'then'
        ? (...params: unknown[]) => callMethod(name, params)
        : undefined,
  });
}
