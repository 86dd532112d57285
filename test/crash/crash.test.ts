import { execFile } from 'node:child_process';
import { cpSync } from 'node:fs';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { drainCaptureQueue } from '../../src/features/sms/capture/drainCaptureQueue';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { createInstrumentedApp } from './instrumentedApp';
import { SCENARIOS } from './scenarios';

const KILLS_PER_SCENARIO = Number(process.env.KILLS_PER_SCENARIO ?? 1);
const TIMEOUT_MS = 60_000 * (KILLS_PER_SCENARIO + 1);

/** The ledger's content without its random ids. */
async function takeSnapshot(reader) {
  return JSON.stringify([
    await reader.selectRows('PRAGMA integrity_check'),
    await reader.selectRows(
      `SELECT amount, date, status, category, json_array_length(data, '$.sources')
       FROM transactions ORDER BY 1, 2, 3`,
    ),
    await reader.selectRows("SELECT data ->> 'name' FROM accounts ORDER BY 1"),
    await reader.selectRows('SELECT count(*) > 0 FROM imports'),
  ]);
}

function copyDirectory(source) {
  const directory = createTemporaryDirectory();
  cpSync(source, directory, { recursive: true });
  return directory;
}

async function prepareDirectory(scenario) {
  const app = createInstrumentedApp(createTemporaryDirectory());
  await app.phone.device.sms.setAllowedHeaders(['ICICIT']);
  await app.unlock();
  await scenario.prepare(app);
  await app.session.close();
  return app.directory;
}

/** Runs `scenario` undisturbed, and records the snapshot after each commit. */
async function recordReference(scenario, directory) {
  let crashPointCount = 0;
  const app = createInstrumentedApp(directory, () => crashPointCount++);
  const { database } = await app.unlock();
  const snapshots = [database.read(takeSnapshot)];
  database.subscribeToCommits(() => snapshots.push(database.read(takeSnapshot)));
  const snapshotIndexByStepCount = [0];
  for (const runStep of scenario.steps) {
    await runStep(app);
    snapshotIndexByStepCount.push(snapshots.length - 1);
  }
  await app.session.close();
  return { crashPointCount, snapshots: await Promise.all(snapshots), snapshotIndexByStepCount };
}

function runUntilKilled(name, directory, crashPoint) {
  const args = [
    '--import',
    'tsx',
    'test/crash/runUntilKilled.ts',
    name,
    directory,
    `${crashPoint}`,
  ];
  return new Promise((resolve, reject) => {
    execFile(process.execPath, args, (error, stdout) => {
      if (error?.signal === 'SIGKILL') resolve({ acknowledgedStepCount: stdout.length });
      else reject(error ?? new Error(`crashPoint ${crashPoint} was not reached`));
    });
  });
}

it.each(Object.entries(SCENARIOS))(
  'a process killed during %s keeps each acknowledged step, and a retry completes it once',
  async (name, scenario) => {
    const preparedDirectory = await prepareDirectory(scenario);
    const reference = await recordReference(scenario, copyDirectory(preparedDirectory));
    const killCount = Math.min(KILLS_PER_SCENARIO, reference.crashPointCount);
    const allPoints = [...Array(reference.crashPointCount).keys()];
    const pointSubsets = fc.subarray(allPoints, { minLength: killCount, maxLength: killCount });
    const [crashPoints] = fc.sample(fc.noBias(pointSubsets), 1);

    for (const crashPoint of crashPoints) {
      const directory = copyDirectory(preparedDirectory);
      const { acknowledgedStepCount } = await runUntilKilled(name, directory, crashPoint);

      const app = createInstrumentedApp(directory);
      try {
        const { database } = await app.unlock();
        const firstIndex = reference.snapshotIndexByStepCount[acknowledgedStepCount];
        expect(reference.snapshots.slice(firstIndex)).toContain(await database.read(takeSnapshot));

        await drainCaptureQueue(app.session, database);
        for (const runStep of scenario.steps) await runStep(app);
        expect(await database.read(takeSnapshot)).toBe(reference.snapshots.at(-1));
      } finally {
        await app.session.close();
      }
    }
  },
  TIMEOUT_MS,
);
