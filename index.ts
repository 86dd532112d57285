import './src/model/configureArktype';

import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { AppRegistry } from 'react-native';

import { SMS_TASK_NAME } from './modules/sms';
import { createBackgroundTasks } from './src/app/backgroundTasks';
import { createSession } from './src/db/session';
import { registerNotificationEvents } from './src/device/phone/notificationEvents';
import { phoneDevice } from './src/device/phone/phoneDevice';
import { deleteCachedFiles } from './src/device/phone/phoneFiles';

const session = createSession(phoneDevice);
const backgroundTasks = createBackgroundTasks(session);

AppRegistry.registerHeadlessTask(SMS_TASK_NAME, () => backgroundTasks.handleSms);
registerNotificationEvents(backgroundTasks);

// A background task evaluates this module too, and must not pay for loading the UI.
const LazyApp = lazy(async () => {
  deleteCachedFiles();
  const { App } = await import('./src/app/App');
  return { default: App };
});

function Root() {
  return createElement(Suspense, null, createElement(LazyApp, { session }));
}

registerRootComponent(Root);
