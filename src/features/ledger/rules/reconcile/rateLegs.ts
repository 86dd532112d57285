import type { Account } from '../../../../model/records/account';
import type { Transaction, TransactionKind } from '../../../../model/records/transaction';
import { identifyMerchant } from '../../../merchants/rules/identifyMerchant';
import { hasStatedKind } from '../describeSource';
import { hasDigits } from '../findFittingAccounts';
import { hasSharedReference, isWithinDays } from './comparisons';

const SUGGESTED_TRANSFER_WINDOW_DAYS = 1;
const LEG_KINDS: readonly TransactionKind[] = ['transfer', 'cardPayment'];
/** A transaction has one of these kinds when its wording establishes none. */
const DEFAULT_KINDS: readonly TransactionKind[] = ['purchase', 'income', 'refund'];

export interface Leg {
  transaction: Transaction;
  account: Account;
}

export function listCounterpartyDigits({ sources }: Transaction): string[] {
  return sources.flatMap((source) =>
    source.type === 'alert' ? (source.counterpartyDigits ?? []) : [],
  );
}

function namesAccount({ transaction }: Leg, { account }: Leg): boolean {
  return listCounterpartyDigits(transaction).some((digits) => hasDigits(account, digits));
}

/** Whether the transaction can still become a leg of a transfer or a card payment. */
export function isOpenLeg({ linkedId, status, kind, channel, editedFields }: Transaction): boolean {
  if (linkedId !== null || editedFields.includes('linkedId')) return false;
  if (status === 'discarded' || channel === 'atm') return false;
  return (
    LEG_KINDS.includes(kind) || (DEFAULT_KINDS.includes(kind) && !editedFields.includes('kind'))
  );
}

function canPayCard({ kind, description }: Transaction): boolean {
  if (kind === 'cardPayment') return true;
  const { name, role } = identifyMerchant(description);
  return name === '' || role === 'cardIssuer' || role === 'billPaymentApp';
}

/** A card's credit in an unknown wording is a refund, unless a bank's debit shows that it paid. */
function isUnrecognizedPayment(
  { transaction: debit }: Leg,
  { transaction: credit, account }: Leg,
): boolean {
  return (
    account.type === 'card' &&
    (debit.kind === 'cardPayment' || hasSharedReference(debit, credit)) &&
    !hasStatedKind(credit, account)
  );
}

/** Whether a debit and a credit of one amount are one movement between the user's accounts. */
export function rateLegs(debit: Leg, credit: Leg): 'certain' | 'possible' | null {
  if (credit.transaction.kind === 'refund')
    return isUnrecognizedPayment(debit, credit) ? 'certain' : null;
  if (hasSharedReference(debit.transaction, credit.transaction)) return 'certain';
  if (namesAccount(debit, credit) || namesAccount(credit, debit)) return 'certain';
  if (debit.account.type === 'card') return null;
  if (credit.account.type === 'card') return canPayCard(debit.transaction) ? 'certain' : 'possible';
  const isClose = isWithinDays(
    debit.transaction.date,
    credit.transaction.date,
    SUGGESTED_TRANSFER_WINDOW_DAYS,
  );
  return isClose && debit.transaction.kind !== 'cardPayment' ? 'possible' : null;
}
