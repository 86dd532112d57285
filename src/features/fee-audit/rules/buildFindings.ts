import { calculateGst } from '../../../model/gst';
import { sumPaise, type Paise } from '../../../model/money';
import { allocateCredits, getUncreditedAmount, type Allocation } from './allocateCredits';
import {
  getFindingId,
  type AuditInput,
  type AuditRow,
  type Finding,
  type FindingKind,
  type Verdict,
} from './finding';
import { findGstRows } from './gst';

const REVERSAL_WORDING = /\b(?:waive|goodwill|adjustment|(?:fee|charge)s? rev)|^reversal$/i;

export interface Fee {
  charge: AuditRow;
  purchase: AuditRow | null;
  /** Without GST. */
  amount: Paise;
}

export type CreditedFee = Fee & Allocation & Pick<Finding, 'id' | 'kind'> & Pick<AuditRow, 'date'>;

/** Whether `credit` reverses a charge without saying which. */
function isUnnamedReversal({ chargeType, description }: AuditRow): boolean {
  return (chargeType === null || chargeType === 'other') && REVERSAL_WORDING.test(description);
}

/** Pairs `fees` with the credits of their `kind`, their linked refunds and unnamed reversals. */
export function applyCredits<Item extends Fee>(
  input: AuditInput,
  kind: FindingKind,
  fees: readonly Item[],
): (Item & CreditedFee)[] {
  if (fees.length === 0) return [];
  const chargeIds = new Set<string | null>(fees.map(({ charge }) => charge.id));
  const credits = input.credits.filter(
    (credit) =>
      credit.chargeType === kind || chargeIds.has(credit.linkedId) || isUnnamedReversal(credit),
  );
  const debits = fees.map((fee) => ({
    ...fee,
    kind,
    id: getFindingId(kind, fee.charge),
    date: fee.charge.date,
  }));
  return allocateCredits(debits, credits, { chargeType: kind, claimedIds: input.claimedIds });
}

/** The amount of the finding is what is still uncredited, or the whole fee once it is reversed. */
export function buildFinding(input: AuditInput, fee: CreditedFee, verdict: Verdict): Finding {
  const { id, kind, charge, purchase, credits } = fee;
  const uncreditedAmount = getUncreditedAmount(fee);
  const isReversed = uncreditedAmount === 0;
  const amount = isReversed ? fee.amount : uncreditedAmount;
  const lastCredit = isReversed ? credits.at(-1) : undefined;
  // The GST on a fuel surcharge is a finding of its own.
  const gstCredits =
    lastCredit && kind !== 'fuelSurcharge' ? findGstRows(lastCredit, input.credits) : [];
  const gstRows = charge === purchase ? [] : findGstRows(charge, input.charges);
  return {
    ...verdict,
    id,
    kind,
    amount,
    gst: calculateGst(amount),
    charge,
    purchase,
    relatedRows: [...gstRows, ...credits, ...gstCredits],
    creditedAmount: sumPaise([fee.creditedAmount, ...gstCredits.map((row) => row.amount)]),
    reversedOn: lastCredit?.date ?? null,
  };
}
