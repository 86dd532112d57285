import { differenceBy } from 'es-toolkit';

import type { AppContext } from '../../../db/appContext';
import type { RecordOf } from '../../../db/collections';
import { getSettings, updateSettings } from '../../../db/settings';
import type { Writer } from '../../../db/writer';
import type { Bill } from '../../../model/records/bill';
import type { BillPeriod } from '../../../model/records/billPeriod';

/** All that the feature stores. */
export interface BillsSnapshot {
  bills: Bill[];
  decisions: BillPeriod[];
  dismissedIds: string[];
}

/** Commits `change`, and returns the snapshot with which `restoreBills` undoes it. */
export function changeBills(
  { database }: AppContext,
  change: (writer: Writer) => Promise<void>,
): Promise<BillsSnapshot> {
  return database.write(async (writer) => {
    const snapshot = {
      bills: await writer.findRecords('bills'),
      decisions: await writer.findRecords('billPeriods'),
      dismissedIds: (await getSettings(writer, 'bills')).dismissedIds,
    };
    await change(writer);
    return snapshot;
  });
}

async function restoreCollection<Name extends 'bills' | 'billPeriods'>(
  writer: Writer,
  name: Name,
  records: RecordOf<Name>[],
): Promise<void> {
  const addedRecords = differenceBy(await writer.findRecords(name), records, ({ id }) => id);
  await writer.removeRecords(
    name,
    addedRecords.map(({ id }) => id),
  );
  await writer.upsertRecords(name, records);
}

export function restoreBills({ database }: AppContext, snapshot: BillsSnapshot): Promise<void> {
  return database.write(async (writer) => {
    await restoreCollection(writer, 'bills', snapshot.bills);
    await restoreCollection(writer, 'billPeriods', snapshot.decisions);
    await updateSettings(writer, 'bills', { dismissedIds: snapshot.dismissedIds });
  });
}
