import { mapInChunks, scaleProgress, type WorkOptions } from '../../../../model/progress';
import type { Account } from '../../../../model/records/account';
import { deriveTransaction } from '../deriveTransaction';
import type { RowOutcome, StatementInput } from '../statementRow';
import { assignDuplicates } from './assignDuplicates';
import { findDuplicates } from './findDuplicates';
import { addLaterImport, findImportedRows, type Row } from './importedRows';
import type { LedgerDraft } from './ledgerDraft';
import { reconcileCandidate } from './reconcile';

/** A statement creates its account, or states the type that was only assumed for it. */
function putStatementAccount(draft: LedgerDraft, account: Account): void {
  const stored = draft.findAccount(account.id);
  if (!stored) draft.putAccount(account);
  else if (stored.isTypeAssumed && !account.isTypeAssumed)
    draft.putAccount({ ...stored, type: account.type, isTypeAssumed: false });
}

/**
 * Adds the rows of one statement to `draft`. All rows are matched before any is added, so rows of
 * one file never match each other, and an override changes the outcome of its own row only.
 */
export async function planRows(
  draft: LedgerDraft,
  rows: readonly Row[],
  { account, importId, overrides = {} }: StatementInput,
  options: WorkOptions,
): Promise<RowOutcome[]> {
  putStatementAccount(draft, account);
  const imported = await findImportedRows(draft, rows, account.id, scaleProgress(options, 0, 0.1));
  const claimed = new Set(imported.map((row) => row?.transaction));

  const matched = await mapInChunks(
    rows,
    ({ source, direction }, index) => {
      if (imported[index] && overrides[index] !== 'import') return { candidate: null, matches: [] };
      const candidate = deriveTransaction({ sources: [source], direction, status: 'saved' }, draft);
      const matches = imported[index] ? [] : findDuplicates(draft, candidate);
      return { candidate, matches: matches.filter(({ existing }) => !claimed.has(existing)) };
    },
    scaleProgress(options, 0.1, 0.7),
  );
  const duplicates = assignDuplicates(matched.flatMap(({ matches }) => matches));
  // A file with no new row changes nothing, so it is not recorded as an import.
  const hasNewRows = matched.some(
    ({ candidate }, index) => candidate && overrides[index] !== 'skip',
  );

  return mapInChunks(
    matched,
    ({ candidate }, index): RowOutcome => {
      if (overrides[index] === 'skip') return { result: 'skipped', transaction: null };
      if (candidate) {
        const duplicate = overrides[index] === 'import' ? undefined : duplicates.get(candidate.id);
        const id = reconcileCandidate(draft, candidate, duplicate);
        if (duplicate) return { result: 'duplicate', transaction: duplicate };
        return { result: 'new', transaction: draft.getTransaction(id) };
      }
      const importedRow = imported[index];
      if (!importedRow) throw new Error(`row ${index} has no candidate and no earlier import`);
      if (hasNewRows) addLaterImport(draft, importedRow, importId);
      return { result: 'duplicate', transaction: importedRow.transaction };
    },
    scaleProgress(options, 0.7, 1),
  );
}
