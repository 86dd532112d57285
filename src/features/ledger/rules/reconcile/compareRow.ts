import { countDaysBetween } from '../../../../model/dates';
import type {
  RowSource,
  Transaction,
  TransactionKind,
  TransactionSource,
} from '../../../../model/records/transaction';
import { isDifferentMerchant, isSameMerchant } from '../../../merchants/rules/isSameMerchant';
import { findRrn } from '../references';
import { hasSharedReference } from './comparisons';
import { differsByGst, findSurcharge, measureRateDeviation } from './postedAmounts';

/** Days from a payment to its posting, nearest first. */
export const POSTING_DELAYS = [0, 1, -1, 2, 3, 4];
const REFERENCE_WINDOW_DAYS = 10;
/** Added to a rank, so that every match of an equal amount goes before any adjusted amount. */
const ADJUSTED_AMOUNT_RANK = 10;
const UNCONFIRMED_MERCHANT_RANK = 0.5;

/** Banks word these kinds freely, and there is no merchant to compare. */
const MERCHANTLESS_KINDS: readonly TransactionKind[] = [
  'cardPayment',
  'transfer',
  'cashback',
  'emiPrincipal',
];

function isMerchantless({ kind, chargeType, channel }: Transaction): boolean {
  return MERCHANTLESS_KINDS.includes(kind) || chargeType !== null || channel === 'atm';
}

function compareParties(first: Transaction, second: Transaction): 'same' | 'different' | 'unknown' {
  if (first.kind === second.kind && isMerchantless(first) && isMerchantless(second)) return 'same';
  if (isSameMerchant(first.description, second.description)) return 'same';
  return isDifferentMerchant(first.description, second.description) ? 'different' : 'unknown';
}

/** Other references may differ for one payment, since a statement often prints the bank's own. */
function hasOtherRrn(row: RowSource, other: Transaction): boolean {
  const rrn = findRrn(row.description);
  return (
    rrn !== undefined &&
    other.channel === 'upi' &&
    other.sources.some(({ type, ref, description }) =>
      type === 'row'
        ? (findRrn(description) ?? rrn) !== rrn
        : ref !== rrn && /^\d{12}$/.test(ref ?? ''),
    )
  );
}

function isFuelPurchase({ category, kind }: Transaction): boolean {
  return category === 'fuel' && kind === 'purchase';
}

function isTaxableCharge({ chargeType }: Transaction): boolean {
  return chargeType !== null && chargeType !== 'gst';
}

function rankAmount(
  row: RowSource,
  source: TransactionSource,
  { posted, other, isSameParty }: { posted: Transaction; other: Transaction; isSameParty: boolean },
): number | null {
  if (source.amount === row.amount) return 0;
  if (source.type === 'row') return null;
  if (source.foreign) {
    const isPlausibleParty = isSameParty || row.foreign !== null || other.merchant === '';
    // A markup row can repeat the merchant and the foreign amount of its purchase.
    if (!isPlausibleParty || posted.chargeType !== other.chargeType) return null;
    const deviation = measureRateDeviation(source, row);
    return deviation === null ? null : ADJUSTED_AMOUNT_RANK + deviation;
  }
  if (source.amount === null || row.amount === null) return null;
  if ([posted, other].every(isTaxableCharge))
    return differsByGst(source.amount, row.amount) ? ADJUSTED_AMOUNT_RANK : null;
  const surcharge = findSurcharge(source.amount, row.amount);
  // Many pumps have no word for fuel in their name, but a surcharge with GST is no coincidence.
  const isFuel = [posted, other].some(isFuelPurchase) || (isSameParty && surcharge?.hasGst);
  return surcharge && isFuel ? ADJUSTED_AMOUNT_RANK : null;
}

/** How well `row`, a source of `posted`, fits `other`: lower is better, and null is no match. */
export function rankRowMatch(
  row: RowSource,
  posted: Transaction,
  other: Transaction,
): number | null {
  const source = other.sources.find(({ type }) => type === 'row') ?? other.sources[0];
  if (!source) return null;
  const delayDays = countDaysBetween(source.date, row.date);
  if (source.type === 'row' && delayDays !== 0) return null;
  if (source.amount === row.amount && hasSharedReference(posted, other)) {
    return Math.abs(delayDays) <= REFERENCE_WINDOW_DAYS ? 0 : null;
  }
  if (!POSTING_DELAYS.includes(delayDays) || hasOtherRrn(row, other)) return null;

  const isSameBalance = row.balance !== null && row.balance === source.balance;
  const parties = isSameBalance ? 'same' : compareParties(posted, other);
  if (parties === 'different') return null;
  const amountRank = rankAmount(row, source, { posted, other, isSameParty: parties === 'same' });
  if (amountRank === null) return null;
  return (
    1 +
    amountRank +
    POSTING_DELAYS.indexOf(delayDays) +
    (parties === 'same' ? 0 : UNCONFIRMED_MERCHANT_RANK)
  );
}
