import type { AppContext } from '../../../db/appContext';
import { getSettings, updateSettings } from '../../../db/settings';
import { DAY_MS, type Instant } from '../../../model/dates';
import { SCAN_OVERLAP_MS, scanInbox } from './scanInbox';

/** Older alerts are saved as reviewed, so that a long absence does not flood the review queue. */
const MAX_REVIEW_AGE_MS = 7 * DAY_MS;

/** Records the alerts whose broadcast the app missed while it was stopped or lacked permission. */
export async function catchUpInbox(context: AppContext): Promise<void> {
  const { database, device } = context;
  const now = device.clock.getNow();
  const savePosition = (startedAt: Instant) =>
    database.write((writer) =>
      updateSettings(writer, 'sms', { catchUp: { startedAt, scannedUntil: now } }),
    );

  const { catchUp } = await database.read((reader) => getSettings(reader, 'sms'));
  if (!catchUp) return savePosition(now);
  if (!device.sms.isSupported || !(await device.permissions.isGranted('sms'))) return;

  // `scannedUntil` is in the future after the phone's clock has been set back.
  const overlapStart = Math.min(catchUp.scannedUntil, now) - SCAN_OVERLAP_MS;
  const since = Math.max(catchUp.startedAt + 1, overlapStart);
  const reviewSince = Math.max(since, now - MAX_REVIEW_AGE_MS);
  if (since < reviewSince) await scanInbox(context, { since, until: reviewSince, status: 'saved' });
  await scanInbox(context, { since: reviewSince, until: now, status: 'pending' });
  await savePosition(catchUp.startedAt);
}
