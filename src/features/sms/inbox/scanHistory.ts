import { clamp } from 'es-toolkit';

import type { AppContext } from '../../../db/appContext';
import type { Reader } from '../../../db/reader';
import { getSettings, updateSettings } from '../../../db/settings';
import { addMonthsToDate, getStartOfDay, toLedgerDate, type Instant } from '../../../model/dates';
import { SCAN_OVERLAP_MS, scanInbox } from './scanInbox';

export interface ScanProgress {
  fraction: number;
  scannedUntil: Instant;
  createdCount: number;
}

interface HistoryScanOptions {
  /** Ignored when an unfinished scan is resumed. */
  monthCount: number;
  signal?: AbortSignal;
  onProgress?: (progress: ScanProgress) => void;
}

export async function getHistoryScanState(
  reader: Reader,
): Promise<'notStarted' | 'unfinished' | 'complete'> {
  const { historyScan } = await getSettings(reader, 'sms');
  if (!historyScan) return 'notStarted';
  return historyScan.scannedUntil < historyScan.until ? 'unfinished' : 'complete';
}

async function getScanToRun(reader: Reader, now: Instant, monthCount: number) {
  const { historyScan } = await getSettings(reader, 'sms');
  if (historyScan && (await getHistoryScanState(reader)) === 'unfinished') return historyScan;
  const since = getStartOfDay(addMonthsToDate(toLedgerDate(now), -monthCount));
  return { since, until: now, scannedUntil: since };
}

/** Saves the alerts of past messages as reviewed. Returns the count of new transactions. */
export async function scanHistory(
  context: AppContext,
  { monthCount, signal, onProgress }: HistoryScanOptions,
): Promise<number> {
  const now = context.device.clock.getNow();
  const scan = await context.database.read((reader) => getScanToRun(reader, now, monthCount));
  const savePosition = (scannedUntil: Instant) =>
    context.database.write((writer) =>
      updateSettings(writer, 'sms', { historyScan: { ...scan, scannedUntil } }),
    );

  // Marks the scan as unfinished, so that Home offers it again if it stops before its first page.
  await savePosition(scan.scannedUntil);
  const totalCreatedCount = await scanInbox(context, {
    since: Math.max(scan.since, scan.scannedUntil - SCAN_OVERLAP_MS),
    until: scan.until,
    status: 'saved',
    signal,
    async onPage(lastReceivedAt, createdCount) {
      // Only the write after the last page may mark the scan complete.
      const scannedUntil = clamp(lastReceivedAt, scan.since, scan.until - 1);
      await savePosition(scannedUntil);
      const fraction = (scannedUntil - scan.since) / (scan.until - scan.since);
      onProgress?.({ fraction, scannedUntil, createdCount });
    },
  });
  await savePosition(scan.until);
  return totalCreatedCount;
}
