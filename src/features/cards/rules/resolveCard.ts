import type { Account } from '../../../model/records/account';
import { createDefaultCard, type Card } from '../../../model/records/card';
import { DEFAULT_DUE_OFFSET_DAYS, inferCycle, type StatementNotice } from './inferCycle';

/** RBI lets an issuer levy a late fee or report an account only after three days past due. */
export const DEFAULT_GRACE_DAYS = 3;

/** A card's effective terms: as stored, else as inferred from its statements, else the default. */
export interface ResolvedCard extends Card {
  account: Account;
  dueOffsetDays: number;
  graceDays: number;
}

/** `notices` are the card's recent statement notices, newest first. */
export function resolveCard(
  account: Account,
  storedCard: Card | null,
  notices: readonly StatementNotice[],
): ResolvedCard {
  const card = storedCard ?? createDefaultCard(account.id);
  const cycle = inferCycle(notices.filter(({ origin }) => origin !== 'user'));
  return {
    ...card,
    account,
    limit: card.limit ?? notices.find(({ creditLimit }) => creditLimit)?.creditLimit ?? null,
    statementDay: card.statementDay ?? cycle?.statementDay ?? null,
    dueOffsetDays: card.dueOffsetDays ?? cycle?.dueOffsetDays ?? DEFAULT_DUE_OFFSET_DAYS,
    graceDays: card.graceDays ?? DEFAULT_GRACE_DAYS,
  };
}

/** True until the user picks the card's product or types its fee. */
export function needsProduct(card: Card): boolean {
  return card.catalogueId === null && card.annualFee === null && !card.isLifetimeFree;
}
