// Usage: runUntilKilled.ts SCENARIO DIRECTORY CRASH_POINT. Prints a dot for each acknowledged step.
import { writeSync } from 'node:fs';

import { createInstrumentedApp } from './instrumentedApp';
import { SCENARIOS } from './scenarios';

async function runScenario([name, directory, crashPoint]) {
  let pointIndex = 0;
  const app = createInstrumentedApp(directory, () => {
    if (pointIndex++ === Number(crashPoint)) process.kill(process.pid, 'SIGKILL');
  });
  for (const runStep of SCENARIOS[name].steps) {
    await runStep(app);
    writeSync(process.stdout.fd, '.');
  }
}

void runScenario(process.argv.slice(2));
