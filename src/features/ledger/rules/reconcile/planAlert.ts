import { minBy } from 'es-toolkit';

import type { TransactionAlert } from '../../../../model/alert';
import { getAlertId, type AlertOutcome, type CapturedAlert } from '../capturedAlert';
import { deriveTransaction } from '../deriveTransaction';
import { createAlertSource } from './createAlertSource';
import { findDuplicates } from './findDuplicates';
import type { LedgerDraft } from './ledgerDraft';
import { reconcileCandidate } from './reconcile';
import { resolveAccount } from './resolveAccount';

/** Adds one transaction alert to `draft`. `status` is for a new transaction. */
export function planAlert(
  draft: LedgerDraft,
  captured: CapturedAlert,
  alert: TransactionAlert,
  status: 'pending' | 'saved',
): AlertOutcome {
  const recorded = draft.findBySource(getAlertId(captured));
  if (recorded) return { result: 'duplicate', transactionId: recorded.id };

  const accountIds = resolveAccount(draft, alert.account, captured.receivedAt);
  const candidate = deriveTransaction(
    {
      sources: [{ ...createAlertSource(captured, alert), accountIds }],
      direction: alert.direction,
      // Only the user can tell which of several accounts it was.
      status: accountIds.length > 1 ? 'pending' : status,
    },
    draft,
  );
  const duplicate = minBy(findDuplicates(draft, candidate), ({ rank }) => rank)?.existing;
  return {
    result: duplicate ? 'merged' : 'created',
    transactionId: reconcileCandidate(draft, candidate, duplicate),
  };
}
