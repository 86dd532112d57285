import type { SmsMessage } from '../model/smsMessage';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { Files } from './files';
import type { Keychain } from './keychain';
import type { Lifecycle } from './lifecycle';
import type { Mail } from './mail';
import type { NotificationPress, Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Sms } from './sms';
import type { Sqlite } from './sqlite';

/** Everything that the app needs from the phone. An entry point builds it and passes it in. */
export interface Device {
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  cryptography: Cryptography;
  files: Files;
  keychain: Keychain;
  lifecycle: Lifecycle;
  mail: Mail;
  notifications: Notifications;
  permissions: Permissions;
  sms: Sms;
  sqlite: Sqlite;
}

/** What the phone calls with no UI loaded. An entry point registers these with the system. */
export interface BackgroundTasks {
  handleSms: (message: SmsMessage) => Promise<void>;
  /** Called for a press on an action whose `opensApp` is false. */
  handleNotificationAction: (press: NotificationPress) => Promise<void>;
}
