import { spawn } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

const port = process.env.PORT ?? '8081';
const hasDisplay =
  process.platform !== 'linux' || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);

copyFileSync(
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  join(__dirname, 'public/canvaskit.wasm'),
);

const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', __dirname, '--web', '--localhost', '--port', port],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...(hasDisplay ? {} : { BROWSER: 'none' }),
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // Otherwise Expo downloads React Native DevTools, which the browser does not need.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
);

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
