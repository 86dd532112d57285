import { mapInChunks, scaleProgress, type WorkOptions } from '../../../../model/progress';
import type { Direction, RowSource, Transaction } from '../../../../model/records/transaction';
import { deriveTransaction } from '../deriveTransaction';
import type { RowOutcome, StatementInput } from '../statementRow';
import { assignDuplicates, findDuplicates } from './findDuplicates';
import type { LedgerDraft } from './ledgerDraft';
import { reconcileCandidate } from './reconcile';
import { getRowIdentity } from './rowSources';

interface Row {
  source: RowSource;
  direction: Direction;
}

/** For each row, the transaction in which an earlier import stored the same row. */
async function findImported(
  draft: LedgerDraft,
  rows: readonly Row[],
  accountId: string,
  options: WorkOptions,
) {
  const byIdentity = new Map<string, Transaction>();
  await mapInChunks(
    draft.listAll().filter(({ sources }) => sources.some(({ type }) => type === 'row')),
    (transaction) => {
      for (const source of transaction.sources) {
        if (source.type !== 'row' || !source.accountIds.includes(accountId)) continue;
        byIdentity.set(getRowIdentity(source, transaction.direction), transaction);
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

/**
 * Adds the rows of one statement to `draft`. All rows are matched before any is added, so rows of
 * one file never match each other, and an override changes the outcome of its own row only.
 */
export async function planRows(
  draft: LedgerDraft,
  rows: readonly Row[],
  { account, overrides = {} }: StatementInput,
  options: WorkOptions,
): Promise<RowOutcome[]> {
  if (!draft.findAccount(account.id)) draft.putAccount(account);
  const imported = await findImported(draft, rows, account.id, scaleProgress(options, 0, 0.1));
  const claimed = new Set(imported);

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

  return mapInChunks(
    matched,
    ({ candidate }, index): RowOutcome => {
      if (overrides[index] === 'skip') return { result: 'skipped', transaction: null };
      const match = candidate ? duplicates.get(candidate.id) : imported[index];
      const duplicate = overrides[index] === 'import' ? undefined : match;
      const id = candidate && reconcileCandidate(draft, candidate, duplicate);
      if (duplicate) return { result: 'duplicate', transaction: duplicate };
      return { result: 'new', transaction: draft.getTransaction(id) };
    },
    scaleProgress(options, 0.7, 1),
  );
}
