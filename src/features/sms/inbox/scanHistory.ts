import { clamp } from 'es-toolkit';

import type { AppContext } from '../../../db/appContext';
import type { Reader } from '../../../db/reader';
import { getSettings, updateSettings } from '../../../db/settings';
import type { Writer } from '../../../db/writer';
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
  const savePosition = (writer: Writer, scannedUntil: Instant) =>
    updateSettings(writer, 'sms', { historyScan: { ...scan, scannedUntil } });

  const totalCreatedCount = await scanInbox(context, {
    since: Math.max(scan.since, scan.scannedUntil - SCAN_OVERLAP_MS),
    until: scan.until,
    status: 'saved',
    signal,
    async onPage(writer, lastReceivedAt, createdCount) {
      // Only the write after the last page may mark the scan complete.
      const scannedUntil = clamp(lastReceivedAt, scan.since, scan.until - 1);
      await savePosition(writer, scannedUntil);
      const fraction = (scannedUntil - scan.since) / (scan.until - scan.since);
      onProgress?.({ fraction, scannedUntil, createdCount });
    },
  });
  await context.database.write((writer) => savePosition(writer, scan.until));
  return totalCreatedCount;
}
