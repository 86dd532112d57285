import { formatRupees, sumPaise, toPaise } from '../../../model/money';
import { allocateCredits, getUncreditedAmount } from './allocateCredits';
import type { CreditedFee } from './buildFindings';
import { createDisclosedVerdict, getFindingId, type AuditInput, type Finding } from './finding';
import type { Surcharge } from './fuelSurcharges';
import { findGstRows } from './gst';

/** What stays charged after a waiver: the GST, and the part of a minimum surcharge above 1%. */
export function listFuelRemainders(
  input: AuditInput,
  waivedSurcharges: readonly (Surcharge & CreditedFee)[],
): Finding[] {
  const gstDebits = waivedSurcharges.map((surcharge) => {
    const { charge, purchase, includedGst, creditedAmount } = surcharge;
    const gstRows = charge === purchase ? [] : findGstRows(charge, input.charges);
    const billedGst = sumPaise([includedGst, ...gstRows.map(({ amount }) => amount)]);
    const isGstInWaiver = creditedAmount - surcharge.amount > billedGst / 2;
    const amount = toPaise(isGstInWaiver ? 0 : billedGst);
    return {
      id: getFindingId('fuelRemainder', charge),
      date: charge.date,
      amount,
      surcharge,
      gstRows,
    };
  });
  const gstCredits = input.credits.filter(({ chargeType }) => chargeType === 'gst');
  const allocations = allocateCredits(gstDebits, gstCredits, {
    chargeType: 'gst',
    claimedIds: input.claimedIds,
  });
  return allocations.flatMap((gstDebit): Finding[] => {
    const { surcharge, gstRows, credits } = gstDebit;
    const amount = getUncreditedAmount(surcharge);
    if (amount + gstDebit.amount === 0) return [];
    const uncreditedGst = getUncreditedAmount(gstDebit);
    const isReversed = amount + uncreditedGst === 0;
    const remainderText = amount > 0 ? 'the rest of it or its GST' : 'the GST on it';
    const reason = `${formatRupees(surcharge.creditedAmount)} of surcharge was waived, but not ${remainderText}.`;
    return [
      {
        ...createDisclosedVerdict(reason),
        id: gstDebit.id,
        kind: 'fuelSurcharge',
        amount,
        gst: isReversed ? gstDebit.amount : uncreditedGst,
        charge: surcharge.charge,
        purchase: surcharge.purchase,
        relatedRows: [...gstRows, ...surcharge.credits, ...credits],
        creditedAmount: gstDebit.creditedAmount,
        reversedOn: isReversed ? (credits.at(-1)?.date ?? null) : null,
      },
    ];
  });
}
