import { omitBy } from 'es-toolkit';

import type { CategoryId } from '../../../../model/categories';
import {
  countDaysBetween,
  DAY_MS,
  toLedgerDate,
  type Instant,
  type IsoDate,
} from '../../../../model/dates';
import { createId } from '../../../../model/identifiers';
import type { Paise } from '../../../../model/money';
import type { Account } from '../../../../model/records/account';
import type {
  Direction,
  TransactionKind,
  TransactionSource,
} from '../../../../model/records/transaction';
import { applyEdits, type Edits } from '../applyEdits';
import { deriveTransaction } from '../deriveTransaction';
import { getMerchantRuleId } from '../merchantRules';
import type { LedgerDraft } from './ledgerDraft';
import { getTransferKind } from './linkLegs';
import { reconcileCandidate } from './reconcile';

interface EntryBase {
  accountId: string;
  amount: Paise;
  date: IsoDate;
  note?: string;
}

interface PaymentEntry extends EntryBase {
  type: 'expense' | 'income';
  merchant?: string;
  /** Without it, the merchant decides. */
  category?: CategoryId | null;
  /** Without it, `purchase` or `income`. */
  kind?: TransactionKind;
}

interface TransferEntry extends EntryBase {
  type: 'transfer';
  toAccountId: string;
}

/** What the user typed in the form. */
export type ManualEntry = PaymentEntry | TransferEntry;

interface ManualLeg {
  source: TransactionSource;
  direction: Direction;
}

export function createManualLeg(entry: ManualEntry, now: Instant): ManualLeg {
  const { accountId, amount, date } = entry;
  return {
    direction: entry.type === 'income' ? 'credit' : 'debit',
    source: {
      type: 'manual',
      id: createId(),
      accountIds: [accountId],
      amount,
      foreign: null,
      date,
      occurredAt: now + countDaysBetween(toLedgerDate(now), date) * DAY_MS,
      description: entry.type === 'transfer' ? '' : (entry.merchant?.trim() ?? ''),
      ref: null,
      balance: null,
      kind: null,
    },
  };
}

/** The user asked for a new transaction, so an entry never joins an existing one. */
function planLeg(draft: LedgerDraft, { source, direction }: ManualLeg, edits: Edits): void {
  const derived = deriveTransaction({ sources: [source], direction, status: 'saved' }, draft);
  // The typed name stays, except that "swiggy" is spelled like the other Swiggy rows.
  const isSameName = getMerchantRuleId(derived.merchant) === getMerchantRuleId(source.description);
  const allEdits = { merchant: isSameName ? '' : source.description, ...edits };
  reconcileCandidate(
    draft,
    applyEdits(
      derived,
      omitBy(allEdits, (value) => !value),
    ),
  );
}

export function planPayment(draft: LedgerDraft, leg: ManualLeg, entry: PaymentEntry): void {
  const { type, kind = type === 'expense' ? 'purchase' : 'income', category, note } = entry;
  planLeg(draft, leg, { kind, note, category: category ?? undefined });
}

export function planTransfer(
  draft: LedgerDraft,
  debit: ManualLeg,
  { from, to, note }: { from: Account; to: Account; note?: string },
): void {
  const kind = getTransferKind(to);
  const credit: ManualLeg = {
    direction: 'credit',
    source: { ...debit.source, id: createId(), accountIds: [to.id] },
  };
  planLeg(draft, credit, { kind, note, merchant: from.name, linkedId: debit.source.id });
  planLeg(draft, debit, { kind, note, merchant: to.name, linkedId: credit.source.id });
}
