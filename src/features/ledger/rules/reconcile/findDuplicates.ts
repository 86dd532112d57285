import type { Transaction, TransactionSource } from '../../../../model/records/transaction';
import { isDifferentMerchant } from '../../../merchants/rules/isSameMerchant';
import { rankAlertMatch } from './compareAlerts';
import { rankRowMatch } from './compareRow';
import { compareProximity, hasSharedAccount } from './comparisons';
import type { LedgerDraft } from './ledgerDraft';
import { listMatchingAmounts } from './postedAmounts';
import type { LookupKey } from './transactionIndex';

export interface DuplicateMatch {
  candidate: Transaction;
  existing: Transaction;
  /** Lower is better. */
  rank: number;
}

function listAlerts({ sources }: Transaction) {
  return sources.filter((source) => source.type === 'alert');
}

export function findRow({ sources }: Transaction) {
  return sources.find((source) => source.type === 'row');
}

function rankDuplicate(candidate: Transaction, existing: Transaction): number | null {
  const [alert] = listAlerts(candidate);
  const existingAlerts = listAlerts(existing);
  if (alert && existingAlerts.length > 0) return rankAlertMatch(alert, existingAlerts);

  const row = findRow(candidate);
  if (row) return rankRowMatch(row, candidate, existing);
  const existingRow = findRow(existing);
  if (existingRow) return rankRowMatch(existingRow, existing, candidate);

  const isAlertOfManualEntry =
    (alert !== undefined || existingAlerts.length > 0) &&
    candidate.date === existing.date &&
    candidate.amount === existing.amount &&
    !isDifferentMerchant(candidate.description, existing.description);
  return isAlertOfManualEntry ? Number.MAX_SAFE_INTEGER : null;
}

function listLookupKeys({ chargeType }: Transaction, source: TransactionSource): LookupKey[] {
  const keys: LookupKey[] = listMatchingAmounts(source);
  if (source.type === 'row') keys.push('foreign');
  else if (source.foreign) keys.push('foreign', 'row');
  if (chargeType) keys.push('charge');
  return keys;
}

/** The transactions of `draft` that can be the same payment as `candidate`, nearest first. */
export function findDuplicates(draft: LedgerDraft, candidate: Transaction): DuplicateMatch[] {
  const [source] = candidate.sources;
  if (!source) return [];
  const matches: DuplicateMatch[] = [];
  const keys = listLookupKeys(candidate, source);
  for (const existing of draft.listNearby(candidate.direction, keys, source.date)) {
    const rank = hasSharedAccount(existing, source) ? rankDuplicate(candidate, existing) : null;
    if (rank !== null) matches.push({ candidate, existing, rank });
  }
  return matches.sort((first, second) =>
    compareProximity(first.existing, second.existing, candidate),
  );
}
