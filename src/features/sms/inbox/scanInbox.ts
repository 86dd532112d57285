import type { AppContext } from '../../../db/appContext';
import { DAY_MS, type Instant } from '../../../model/dates';
import { mapInChunks, yieldToEventLoop } from '../../../model/progress';
import { smsMessageSchema, type SmsMessage } from '../../../model/smsMessage';
import { publishAllowedHeaders } from '../capture/captureConfig';
import { commitAlerts } from '../commitAlerts';
import { captureAlert } from '../rules/captureAlert';

/** A scan starts this long before the previous one ended, for messages that were held back. */
export const SCAN_OVERLAP_MS = 3 * DAY_MS;

const ROWS_PER_PAGE = 500;

interface InboxScan {
  since: Instant;
  until: Instant;
  status: 'pending' | 'saved';
  includesMessage?: (message: SmsMessage) => boolean;
  signal?: AbortSignal;
  /** Runs after the commit of each page, so that a stored position is never ahead of its rows. */
  onPage?: (scannedUntil: Instant, createdCount: number) => Promise<void>;
}

/** Records the inbox's alerts, one commit for each page. Returns the count of new transactions. */
export async function scanInbox(context: AppContext, scan: InboxScan): Promise<number> {
  const { database, device } = context;
  const { since, until, status, includesMessage = () => true, signal, onPage } = scan;
  await publishAllowedHeaders(context);
  let createdCount = 0;
  let cursor: string | null = null;
  do {
    const page = await device.sms.queryInbox({ since, until, cursor, limit: ROWS_PER_PAGE });
    cursor = page.nextCursor;
    const messages = page.messages.filter(
      (message) => smsMessageSchema.allows(message) && includesMessage(message),
    );
    const lastMessage = messages.at(-1);
    if (!lastMessage) continue;
    const captures = await mapInChunks(messages, captureAlert, { signal });
    const alerts = captures.filter((alert) => alert !== null);
    await yieldToEventLoop({ signal }, 0);
    const outcomes = await commitAlerts(database, alerts, { status });
    createdCount += outcomes.filter(({ result }) => result === 'created').length;
    await onPage?.(lastMessage.receivedAt, createdCount);
  } while (cursor !== null);
  return createdCount;
}
