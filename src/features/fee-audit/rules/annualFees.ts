import { countDaysBetween, getMonth } from '../../../model/dates';
import { removeGst } from '../../../model/gst';
import type { Paise } from '../../../model/money';
import type { Card } from '../../../model/records/card';
import { getCardYear } from '../../cards/rules/periods';
import { getUncreditedAmount } from './allocateCredits';
import type { CreditedFee, Fee } from './buildFindings';
import type { AuditInput, AuditRow } from './finding';
import { findGstRows } from './gst';

/** Two renewals can fall in one card year when the billing date drifts. */
const MAX_DUPLICATE_DISTANCE_DAYS = 300;
const MAX_POSTING_DELAY_DAYS = 4;
const OTHER_THAN_RENEWAL_WORDING = /joining|add.?on|supplementary/i;

/** In `AuditInput.charges`, a purchase is a debit that equals the fee and names no merchant. */
export function isUnnamedDebit(charge: AuditRow): boolean {
  return charge.kind === 'purchase';
}

export function isAnnualFee(charge: AuditRow): boolean {
  return charge.chargeType === 'annualFee' || isUnnamedDebit(charge);
}

/** Fees are whole rupees, so ₹588.82 or ₹590 with no GST row of its own is a fee with its GST. */
function getAmountWithoutGst(charge: AuditRow, { card, charges }: AuditInput): Paise {
  const { amount } = charge;
  if (amount === card.annualFee || findGstRows(charge, charges).length > 0) return amount;
  const netAmount = removeGst(amount);
  return netAmount % 100 === 0 ? netAmount : amount;
}

/** An alert states a fee with its GST, so the ledger does not match it with the statement's row. */
function isAlertOfFeeRow(charge: AuditRow, charges: readonly AuditRow[]): boolean {
  return (
    isUnnamedDebit(charge) &&
    charges.some(
      ({ chargeType, date }) =>
        chargeType === 'annualFee' &&
        Math.abs(countDaysBetween(charge.date, date)) <= MAX_POSTING_DELAY_DAYS,
    )
  );
}

export function listAnnualFees(input: AuditInput): Fee[] {
  return input.charges
    .filter((charge) => isAnnualFee(charge) && !isAlertOfFeeRow(charge, input.charges))
    .map((charge) => ({ charge, purchase: null, amount: getAmountWithoutGst(charge, input) }));
}

export function isRenewal({ charge }: CreditedFee): boolean {
  return !OTHER_THAN_RENEWAL_WORDING.test(charge.description);
}

export function isInAnniversaryMonth({ anniversary }: Card, { date }: CreditedFee): boolean {
  return anniversary?.slice(5, 7) === date.slice(5, 7);
}

/** An unnamed debit may be a purchase, so it never makes a named fee a duplicate. */
export function findDuplicatedFee(
  card: Card,
  fee: CreditedFee,
  earlierFees: readonly CreditedFee[],
) {
  // A fee billed early in the anniversary month belongs to the year that starts in that month.
  const year = card.anniversary ? getCardYear(fee.date, `${getMonth(card.anniversary)}-01`) : null;
  return earlierFees.find(
    (earlier) =>
      (isUnnamedDebit(fee.charge) || !isUnnamedDebit(earlier.charge)) &&
      isRenewal(earlier) &&
      getUncreditedAmount(earlier) > 0 &&
      countDaysBetween(earlier.date, fee.date) <= MAX_DUPLICATE_DISTANCE_DAYS &&
      (year === null || earlier.date >= year.start),
  );
}
