import { mapInChunks, scaleProgress, type WorkOptions } from '../../../../model/progress';
import type { Direction, RowSource, Transaction } from '../../../../model/records/transaction';
import type { LedgerDraft } from './ledgerDraft';
import { getRowIdentity } from './rowSources';

export interface Row {
  source: RowSource;
  direction: Direction;
}

/** A row as an earlier import stored it. */
interface ImportedRow {
  transaction: Transaction;
  sourceId: string;
}

/** For each of `rows`, the row with its identity that an earlier import stored. */
export async function findImportedRows(
  draft: LedgerDraft,
  rows: readonly Row[],
  accountId: string,
  options: WorkOptions,
): Promise<(ImportedRow | undefined)[]> {
  const byIdentity = new Map<string, ImportedRow>();
  await mapInChunks(
    draft.listAll().filter(({ sources }) => sources.some(({ type }) => type === 'row')),
    (transaction) => {
      for (const source of transaction.sources) {
        if (source.type !== 'row' || !source.accountIds.includes(accountId)) continue;
        const identity = getRowIdentity(source, transaction.direction);
        byIdentity.set(identity, { transaction, sourceId: source.id });
      }
    },
    scaleProgress(options, 0, 0.5),
  );
  if (byIdentity.size === 0) return [];
  return mapInChunks(
    rows,
    ({ source, direction }) => byIdentity.get(getRowIdentity(source, direction)),
    scaleProgress(options, 0.5, 1),
  );
}

/** Records that import `importId` also holds the row, so that undoing the earlier one keeps it. */
export function addLaterImport(draft: LedgerDraft, row: ImportedRow, importId: string): void {
  const transaction = draft.getTransaction(row.transaction.id);
  const sources = transaction.sources.map((source) =>
    source.type === 'row' && source.id === row.sourceId
      ? { ...source, laterImportIds: [...source.laterImportIds, importId] }
      : source,
  );
  draft.putTransaction({ ...transaction, sources });
}
