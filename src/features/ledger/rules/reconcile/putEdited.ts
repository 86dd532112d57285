import { pick } from 'es-toolkit';

import type { Transaction } from '../../../../model/records/transaction';
import { applyEdits, omitUnchanged } from '../applyEdits';
import type { LedgerDraft } from './ledgerDraft';
import { inheritFromDebit } from './linkRefund';
import { removeLink } from './links';

export function isManualOnly({ source, sources }: Transaction): boolean {
  return source === 'manual' && sources.every(({ type }) => type === 'manual');
}

function followOtherLeg(leg: Transaction, edited: Transaction, draft: LedgerDraft): Transaction {
  if (edited.linkedId === null) return removeLink(leg, draft);
  if (!isManualOnly(leg) || edited.source !== 'manual') return leg;
  // The two legs of a transfer from the form are one entry to the user.
  return {
    ...applyEdits(leg, omitUnchanged(leg, pick(edited, ['amount', 'date']))),
    status: edited.status,
  };
}

/** Stores the user's change to a transaction, and updates the transactions that link to it. */
export function putEdited(draft: LedgerDraft, change: Transaction): void {
  const before = draft.getTransaction(change.id);
  const breaksLink = change.kind !== before.kind && change.linkedId === before.linkedId;
  const edited = breaksLink ? { ...change, linkedId: null, suggestedLinkId: null } : change;
  draft.putTransaction(edited);

  const suggested = draft.findTransaction(before.suggestedLinkId);
  if (suggested && edited.suggestedLinkId === null)
    draft.putTransaction({ ...suggested, suggestedLinkId: null });

  for (const dependent of draft.listLinkedTo(edited.id)) {
    if (dependent.id === before.linkedId)
      draft.putTransaction(followOtherLeg(dependent, edited, draft));
    else if (dependent.direction === 'credit' && dependent.id !== edited.linkedId)
      draft.putTransaction(inheritFromDebit(dependent, edited));
  }
}
