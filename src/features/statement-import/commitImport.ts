import { chunk, differenceBy, uniqBy } from 'es-toolkit';

import type { AppContext } from '../../db/appContext';
import { getSettings, updateSettings } from '../../db/settings';
import type { Writer } from '../../db/writer';
import { getToday } from '../../device/clock';
import { yieldToEventLoop, type WorkOptions } from '../../model/progress';
import type { Notice } from '../../model/records/notice';
import type { StatementImport } from '../../model/records/statementImport';
import type { ColumnMappings } from '../../model/settings/importSettings';
import { applyStatementPlan, planStatementRows } from '../ledger/actions/importRows';
import type { StatementInput } from '../ledger/rules/statementRow';
import type { ImportDraft } from './prepareImport';
import { createNotices } from './rules/createNotices';
import { getCoveredPeriod } from './rules/getCoveredPeriod';

export type RowOverrides = NonNullable<StatementInput['overrides']>;

export interface ImportResult {
  record: StatementImport;
  /** The skipped rows that the user did not leave out. */
  duplicateCount: number;
  /** False when the file held nothing new. Such an import is not listed and has nothing to undo. */
  isStored: boolean;
}

const RECORDS_PER_PROGRESS_STEP = 500;

/** Inserting the new rows is nearly all the work of a commit. */
function trackInsertProgress(writer: Writer, options: WorkOptions): Writer {
  return {
    ...writer,
    async insertRecords(name, records) {
      const batches = chunk(records, RECORDS_PER_PROGRESS_STEP);
      for (const [index, batch] of batches.entries()) {
        await writer.insertRecords(name, batch);
        await yieldToEventLoop(options, (index + 1) / batches.length);
      }
    },
  };
}

async function insertNewNotices(writer: Writer, notices: Notice[]): Promise<number> {
  const getId = ({ id }: Notice) => id;
  const storedNotices = await writer.getByIds('notices', notices.map(getId));
  const newNotices = differenceBy(uniqBy(notices, getId), storedNotices, getId);
  await writer.insertRecords('notices', newNotices);
  return newNotices.length;
}

async function saveColumnMappings(writer: Writer, mappings: ColumnMappings): Promise<void> {
  const { columnMappings } = await getSettings(writer, 'import');
  await updateSettings(writer, 'import', { columnMappings: { ...columnMappings, ...mappings } });
}

/** Stores the rows, the summary and the column mapping of `draft`: all of them or none. */
export function commitImport(
  { database, device }: AppContext,
  { source, choices, statement, plan }: ImportDraft,
  overrides: RowOverrides = {},
  { onProgress }: Pick<WorkOptions, 'onProgress'> = {},
): Promise<ImportResult> {
  if (!plan) throw new Error('draft.plan is null: choose an account before committing');
  const { account, importId } = plan.input;
  return database.write(async (writer) => {
    const hasOverrides = Object.keys(overrides).length > 0;
    const finalPlan = hasOverrides
      ? await planStatementRows(writer, { ...plan.input, overrides })
      : plan;
    const outcomes = await applyStatementPlan(
      trackInsertProgress(writer, { onProgress }),
      finalPlan,
    );
    const importedCount = outcomes.filter(({ result }) => result === 'new').length;
    const record: StatementImport = {
      id: importId,
      accountId: account.id,
      fileName: source.fileName,
      importedAt: device.clock.getNow(),
      period: getCoveredPeriod(statement, getToday(device.clock)),
      importedCount,
      skippedCount: outcomes.length - importedCount,
      failedCount: statement.failedRows.length,
    };
    const noticeCount = await insertNewNotices(
      writer,
      createNotices(statement, record, account.type),
    );
    const isStored = importedCount + finalPlan.changes.updated.length + noticeCount > 0;
    if (isStored) await writer.insertRecords('imports', [record]);
    if (choices.columnMappings) await saveColumnMappings(writer, choices.columnMappings);
    const duplicateCount = outcomes.filter(({ result }) => result === 'duplicate').length;
    return { record, duplicateCount, isStored };
  });
}
