import type { Account } from '../../../../model/records/account';
import type { Transaction, TransactionKind } from '../../../../model/records/transaction';
import { identifyMerchant } from '../../../merchants/rules/identifyMerchant';
import { hasStatedKind, isKnownShop } from '../describeSource';
import { hasSharedReference, isWithinDays } from './comparisons';
import { listCounterpartyDigits, namesAccount } from './counterparty';
import { isLinkEdited } from './links';

const SUGGESTED_TRANSFER_WINDOW_DAYS = 1;
const LEG_KINDS: readonly TransactionKind[] = ['transfer', 'cardPayment'];
/** A transaction has one of these kinds when its wording establishes none. */
const DEFAULT_KINDS: readonly TransactionKind[] = ['purchase', 'income', 'refund'];

/** The strength of the evidence that two legs are one movement. `suggested` needs confirmation. */
export const LEG_RATINGS = { none: 0, suggested: 1, inferred: 2, stated: 3, sharedReference: 4 };

interface Leg {
  transaction: Transaction;
  account: Account;
}

/** Whether the transaction can still become a leg of a transfer or a card payment. */
export function isOpenLeg(transaction: Transaction): boolean {
  const { linkedId, status, kind, channel, editedFields } = transaction;
  if (linkedId !== null || isLinkEdited(transaction)) return false;
  if (status === 'discarded' || channel === 'atm') return false;
  return (
    LEG_KINDS.includes(kind) || (DEFAULT_KINDS.includes(kind) && !editedFields.includes('kind'))
  );
}

/** A card's credit in an unknown wording is a refund only by default. */
function canBeCardPayment({ transaction, account }: Leg): boolean {
  if (account.type !== 'card' || hasStatedKind(transaction, account)) return false;
  const merchant = identifyMerchant(transaction.description);
  return merchant.role !== null || !isKnownShop(merchant);
}

function rateCardPayment(debit: Transaction, credit: Leg): number {
  const isPaymentCredit = credit.transaction.kind !== 'refund';
  if (debit.kind === 'cardPayment') {
    const namesOtherCard =
      listCounterpartyDigits(debit).length > 0 &&
      credit.account.digits.length > 0 &&
      !namesAccount(debit, credit.account);
    if (namesOtherCard) return LEG_RATINGS.none;
    return isPaymentCredit ? LEG_RATINGS.stated : LEG_RATINGS.inferred;
  }
  if (!isPaymentCredit) return LEG_RATINGS.none;
  const { name, role } = identifyMerchant(debit.description);
  const canPayCard = name === '' || role === 'cardIssuer' || role === 'billPaymentApp';
  return canPayCard ? LEG_RATINGS.inferred : LEG_RATINGS.suggested;
}

/** Rates a debit and a credit of one amount as one movement between the user's accounts. */
export function rateLegs(debit: Leg, credit: Leg): number {
  if (credit.transaction.kind === 'refund' && !canBeCardPayment(credit)) return LEG_RATINGS.none;
  if (hasSharedReference(debit.transaction, credit.transaction)) return LEG_RATINGS.sharedReference;
  const isNamed =
    namesAccount(debit.transaction, credit.account) ||
    namesAccount(credit.transaction, debit.account);
  if (isNamed) return LEG_RATINGS.stated;
  if (debit.account.type === 'card') return LEG_RATINGS.none;
  if (credit.account.type === 'card') return rateCardPayment(debit.transaction, credit);
  const isPossibleTransfer =
    debit.transaction.kind !== 'cardPayment' &&
    isWithinDays(debit.transaction.date, credit.transaction.date, SUGGESTED_TRANSFER_WINDOW_DAYS);
  return isPossibleTransfer ? LEG_RATINGS.suggested : LEG_RATINGS.none;
}
