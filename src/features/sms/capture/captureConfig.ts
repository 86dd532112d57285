import type { AppContext } from '../../../db/appContext';
import type { Reader } from '../../../db/reader';
import type { Session } from '../../../db/session';
import { getSettings } from '../../../db/settings';
import type { IsoDate } from '../../../model/dates';
import { getTopCategories } from '../../ledger/queries/getTopCategories';
import { getFeatureAccess } from '../../pro/getFeatureAccess';
import { listAllowedHeaders } from '../rules/senders';
import type { NotificationOptions } from '../rules/transactionNotification';
import { withCaptureQueue } from './captureQueue';

/** What capture needs from the ledger while the ledger is locked. */
export interface CaptureConfig {
  allowedHeaders: string[];
  notificationOptions: NotificationOptions;
}

async function getAllowedHeaders(reader: Reader): Promise<string[]> {
  return listAllowedHeaders(await getSettings(reader, 'sms'));
}

/** Copies the sender allowlist to the native module, which passes on no message until it has one. */
export async function publishAllowedHeaders({ database, device }: AppContext): Promise<void> {
  await device.sms.setAllowedHeaders(await database.read(getAllowedHeaders));
}

export async function getNotificationOptions(
  reader: Reader,
  today: IsoDate,
): Promise<NotificationOptions> {
  return {
    categories: await getTopCategories(reader, today),
    hasOneTapSave: (await getFeatureAccess(reader)).oneTapSave,
  };
}

export async function getCaptureConfig(reader: Reader, today: IsoDate): Promise<CaptureConfig> {
  return {
    allowedHeaders: await getAllowedHeaders(reader),
    notificationOptions: await getNotificationOptions(reader, today),
  };
}

/** Copies `config` to the native receiver and the capture queue. */
export async function publishCaptureConfig(session: Session, config: CaptureConfig): Promise<void> {
  await session.device.sms.setAllowedHeaders(config.allowedHeaders);
  await withCaptureQueue(session, (queue) =>
    queue.setNotificationOptions(config.notificationOptions),
  );
}
