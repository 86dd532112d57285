import { sumBy } from 'es-toolkit';

import { addDays, isInRange } from '../../../model/dates';
import { calculatePercent, formatRupees, toPaise } from '../../../model/money';
import { getPeriodRange } from '../../cards/rules/periods';
import { CREDIT_TOLERANCE, getUncreditedAmount } from './allocateCredits';
import { applyCredits, buildFinding, type CreditedFee } from './buildFindings';
import { isRangeCovered } from './coverage';
import { createDisclosedVerdict, type AuditInput, type Finding, type Verdict } from './finding';
import { listFuelRemainders } from './fuelRemainders';
import { listSurcharges, SURCHARGE_PERCENT, type Surcharge } from './fuelSurcharges';

const WAIVER_WAIT_DAYS = 60;

type CreditedSurcharge = Surcharge & CreditedFee;

/** A waiver returns 1% of the fill, even where a minimum made the surcharge larger. */
function isWaived(surcharge: CreditedSurcharge): boolean {
  const { pumpAmount, creditedAmount } = surcharge;
  if (getUncreditedAmount(surcharge) === 0) return true;
  if (pumpAmount === null || creditedAmount === 0) return false;
  return creditedAmount >= calculatePercent(pumpAmount, SURCHARGE_PERCENT) - CREDIT_TOLERANCE;
}

/** Why the card's own terms waive nothing for `surcharge`. Null when they do, or are unknown. */
function findExclusion(
  { card }: AuditInput,
  surcharge: CreditedSurcharge,
  surcharges: readonly CreditedSurcharge[],
): string | null {
  if (!card.fuelWaiver) return null;
  const { minimumAmount, maximumAmount, cap, capPeriod } = card.fuelWaiver;
  const { pumpAmount } = surcharge;
  if (pumpAmount !== null && minimumAmount !== null && pumpAmount < minimumAmount) {
    return `The card waives the surcharge only on purchases of at least ${formatRupees(minimumAmount)}.`;
  }
  if (pumpAmount !== null && maximumAmount !== null && pumpAmount > maximumAmount) {
    return `The card waives the surcharge only on purchases of up to ${formatRupees(maximumAmount)}.`;
  }
  if (cap === null) return null;
  const period = getPeriodRange(capPeriod, surcharge.date, card);
  const ownIndex = surcharges.indexOf(surcharge);
  // Fills up to this one use the cap in full, and later ones by what they were credited.
  const usedAmount = sumBy(
    [...surcharges.entries()],
    ([index, { date, amount, creditedAmount }]) => {
      if (!isInRange(date, period)) return 0;
      return index <= ownIndex ? amount : creditedAmount;
    },
  );
  return usedAmount > cap
    ? `The card’s waiver stops at ${formatRupees(cap)}, and that period went over it.`
    : null;
}

function judgeMissingWaiver(input: AuditInput, surcharge: CreditedSurcharge): Verdict {
  const watchUntil = addDays(surcharge.date, WAIVER_WAIT_DAYS);
  const waiverText =
    surcharge.creditedAmount > 0
      ? `only ${formatRupees(surcharge.creditedAmount)} of waiver`
      : 'no waiver';
  const purchaseText = surcharge.pumpAmount
    ? `${formatRupees(surcharge.pumpAmount)} of fuel`
    : 'a fuel purchase';
  const reason = `A surcharge of ${formatRupees(surcharge.amount)} was added to ${purchaseText}, and ${waiverText} has been seen for it.`;
  const query = { outcome: 'query', ground: 'unconfirmed', reason, watchUntil } as const;
  if (!isRangeCovered(input.importedPeriods, { start: surcharge.date, end: watchUntil })) {
    return { ...query, missingInput: 'statement' };
  }
  // An unknown cap may have been used up.
  if (!input.card.fuelWaiver?.cap || surcharge.pumpAmount === null) return query;
  return {
    outcome: 'owed',
    ground: 'billingError',
    reason: `${reason} The purchase is within the terms of the card’s waiver.`,
    watchUntil,
  };
}

export function auditFuel(input: AuditInput): Finding[] {
  const surcharges = applyCredits(input, 'fuelSurcharge', listSurcharges(input));
  const findings = surcharges.map((surcharge) => {
    if (isWaived(surcharge)) {
      const amount = toPaise(Math.min(surcharge.amount, surcharge.creditedAmount));
      return buildFinding(
        input,
        { ...surcharge, amount },
        {
          outcome: 'query',
          ground: 'unconfirmed',
          reason: 'The waiver of this surcharge came late.',
          watchUntil: addDays(surcharge.date, WAIVER_WAIT_DAYS),
        },
      );
    }
    const exclusion = findExclusion(input, surcharge, surcharges);
    return buildFinding(
      input,
      surcharge,
      exclusion ? createDisclosedVerdict(exclusion) : judgeMissingWaiver(input, surcharge),
    );
  });
  return [...findings, ...listFuelRemainders(input, surcharges.filter(isWaived))];
}
