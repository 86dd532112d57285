/// <reference types="expo/types" />
import '../../src/model/configureArktype';
import './frame.css';
import './panel/panel.css';
import './screen/screen.css';

// Importing `expo` installs its runtime, which includes Fast Refresh.
import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { renderFrame, shouldRenderFrame } from './frame';

const rootElement = document.getElementById('root')!;

/** Resolves when no other tab runs the app, since only one can open the database files. */
function acquireTabLock(): Promise<void> {
  const messageTimer = setTimeout(() => {
    rootElement.firstElementChild!.textContent =
      'The app is open in another tab. Close that tab to continue here.';
  }, 1_000);
  return new Promise((resolve) => {
    void navigator.locks.request('dev-phone', () => {
      clearTimeout(messageTimer);
      resolve();
      // The lock is held until the tab closes.
      return new Promise(() => {});
    });
  });
}

async function startApp(): Promise<void> {
  await acquireTabLock();
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  // Skia's modules read CanvasKit when they are evaluated, so the app is loaded after it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { startDevPhone } = require('./startDevPhone') as typeof import('./startDevPhone');
  startDevPhone(rootElement);
}

if (shouldRenderFrame()) renderFrame(rootElement);
else void startApp();
