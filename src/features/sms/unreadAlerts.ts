import type { AppContext } from '../../db/appContext';
import type { Reader } from '../../db/reader';
import type { Device } from '../../device/device';
import { DAY_MS } from '../../model/dates';
import type { NoticeOfKind } from '../../model/records/notice';
import { computeMessageDigest } from './rules/captureAlert';

export type UnreadAlert = NoticeOfKind<'unread'>;

const UNHANDLED_FILTER = "WHERE kind = 'unread' AND NOT json_extract(data, '$.isHandled')";
const MAX_EXAMINED_ROWS = 1000;

/** Newest first. */
export async function listUnreadAlerts(reader: Reader): Promise<UnreadAlert[]> {
  const notices = await reader.selectRecords(
    'notices',
    `${UNHANDLED_FILTER} ORDER BY observedAt DESC`,
  );
  return notices.filter((notice) => notice.kind === 'unread');
}

export async function countUnreadAlerts(reader: Reader): Promise<number> {
  const [row] = await reader.selectRows<{ count: number }>(
    `SELECT count(*) AS count FROM notices ${UNHANDLED_FILTER}`,
  );
  return row?.count ?? 0;
}

export function setUnreadAlertsHandled(
  { database }: AppContext,
  { alerts, isHandled }: { alerts: readonly UnreadAlert[]; isHandled: boolean },
): Promise<void> {
  const notices = alerts.map((alert) => ({ ...alert, isHandled }));
  return database.write((writer) => writer.upsertRecords('notices', notices));
}

/** Reads the text of `alert` from the phone's inbox, since the app keeps no copy. */
export async function findOriginalText(device: Device, alert: UnreadAlert): Promise<string | null> {
  if (!device.sms.isSupported || !(await device.permissions.isGranted('sms'))) return null;
  const { messages } = await device.sms.queryInbox({
    since: alert.observedAt - DAY_MS,
    until: alert.observedAt + DAY_MS,
    cursor: null,
    limit: MAX_EXAMINED_ROWS,
  });
  return messages.find(({ body }) => computeMessageDigest(body) === alert.digest)?.body ?? null;
}
