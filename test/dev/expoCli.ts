import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

/** Copies Skia's WebAssembly to the public directory, and returns how to run Expo's CLI. */
export function prepareExpoCli() {
  copyFileSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    join(__dirname, 'public/canvaskit.wasm'),
  );
  return {
    cliPath: require.resolve('expo/bin/cli'),
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // Otherwise Expo downloads React Native DevTools, which the browser does not need.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  };
}
