import { spawn } from 'node:child_process';

import { prepareExpoCli } from './expoCli';

const port = process.env.PORT ?? '8081';
const hasDisplay =
  process.platform !== 'linux' || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);

const { cliPath, env } = prepareExpoCli();
const expo = spawn(
  process.execPath,
  [cliPath, 'start', __dirname, '--web', '--localhost', '--port', port],
  {
    stdio: 'inherit',
    env: hasDisplay ? env : { ...env, BROWSER: 'none' },
  },
);

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
