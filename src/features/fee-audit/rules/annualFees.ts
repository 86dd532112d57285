import { countDaysBetween, getMonth } from '../../../model/dates';
import { removeGst } from '../../../model/gst';
import type { Paise } from '../../../model/money';
import type { Card } from '../../../model/records/card';
import { getCardYear } from '../../cards/rules/periods';
import { getUncreditedAmount } from './allocateCredits';
import type { CreditedFee } from './buildFindings';
import type { AuditRow } from './finding';

/** Two renewals can fall in one card year when the billing date drifts. */
const MAX_DUPLICATE_DISTANCE_DAYS = 300;
const OTHER_THAN_RENEWAL_WORDING = /joining|add.?on|supplementary/i;

/** `charge` is one of `AuditInput.charges`, where a purchase is an unnamed debit of the fee. */
export function isAnnualFee(charge: AuditRow): boolean {
  return charge.chargeType === 'annualFee' || charge.kind === 'purchase';
}

/** Fees are whole rupees, so ₹588.82 or ₹590 is a fee with its GST. */
export function getAmountWithoutGst({ amount }: AuditRow, card: Card): Paise {
  const netAmount = removeGst(amount);
  return amount !== card.annualFee && netAmount % 100 === 0 ? netAmount : amount;
}

export function isRenewal({ charge }: CreditedFee): boolean {
  return !OTHER_THAN_RENEWAL_WORDING.test(charge.description);
}

export function isInAnniversaryMonth({ anniversary }: Card, { date }: CreditedFee): boolean {
  return anniversary?.slice(5, 7) === date.slice(5, 7);
}

export function findDuplicatedFee(
  card: Card,
  fee: CreditedFee,
  earlierFees: readonly CreditedFee[],
) {
  // A fee billed early in the anniversary month belongs to the year that starts in that month.
  const year = card.anniversary ? getCardYear(fee.date, `${getMonth(card.anniversary)}-01`) : null;
  return earlierFees.find(
    (earlier) =>
      earlier.charge.kind === 'fee' &&
      isRenewal(earlier) &&
      getUncreditedAmount(earlier) > 0 &&
      countDaysBetween(earlier.date, fee.date) <= MAX_DUPLICATE_DISTANCE_DAYS &&
      (year === null || earlier.date >= year.start),
  );
}
