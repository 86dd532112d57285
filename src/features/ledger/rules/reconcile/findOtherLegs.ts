import { sortBy } from 'es-toolkit';

import type { Transaction } from '../../../../model/records/transaction';
import { isWithinDays, sortByProximity } from './comparisons';
import type { LedgerDraft } from './ledgerDraft';
import { findInferredLeg, removeLink } from './links';
import { isOpenLeg, LEG_RATINGS, rateLegs } from './rateLegs';

const LEG_WINDOW_DAYS = 4;

interface LegMatch {
  transaction: Transaction;
  rating: number;
  /** The leg to which `transaction` is linked now, on weaker evidence. */
  replacedLeg: Transaction | undefined;
}

function isReversed(draft: LedgerDraft, { id, amount, accountId }: Transaction): boolean {
  return draft
    .listLinkedTo(id)
    .some((reversal) => reversal.amount === amount && reversal.accountId === accountId);
}

function ratePair(draft: LedgerDraft, first: Transaction, second: Transaction): number {
  const [debit, credit] = first.direction === 'debit' ? [first, second] : [second, first];
  return rateLegs(
    { transaction: debit, account: draft.getAccount(debit.accountId) },
    { transaction: credit, account: draft.getAccount(credit.accountId) },
  );
}

function matchLeg(draft: LedgerDraft, leg: Transaction, other: Transaction): LegMatch | null {
  const replacedLeg = findInferredLeg(draft, other);
  const transaction = replacedLeg ? removeLink(other, draft) : other;
  if (!isOpenLeg(transaction)) return null;
  if (isReversed(draft, leg.direction === 'debit' ? leg : transaction)) return null;
  const rating = ratePair(draft, leg, transaction);
  const currentRating = replacedLeg
    ? ratePair(draft, removeLink(replacedLeg, draft), transaction)
    : LEG_RATINGS.none;
  return rating > currentRating ? { transaction, rating, replacedLeg } : null;
}

/** The transactions that can be the other leg of `leg`: best rated, then unpaired, then nearest. */
export function findOtherLegs(draft: LedgerDraft, leg: Transaction): LegMatch[] {
  if (leg.amount === null) return [];
  const others = draft
    .listOppositeByAmount(leg)
    .filter(
      ({ accountId, date }) =>
        accountId !== leg.accountId && isWithinDays(date, leg.date, LEG_WINDOW_DAYS),
    );
  return sortBy(
    sortByProximity(others, leg).flatMap((other) => matchLeg(draft, leg, other) ?? []),
    [({ rating }) => -rating, ({ replacedLeg }) => replacedLeg !== undefined],
  );
}
