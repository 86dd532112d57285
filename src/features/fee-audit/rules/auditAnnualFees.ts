import { formatDate, formatDayAndMonth } from '../../../model/dateFormats';
import { addDays } from '../../../model/dates';
import { formatRupees, formatWholeRupees } from '../../../model/money';
import { isFreeCard, type WaiverProgress } from '../../cards/rules/waiver';
import {
  findDuplicatedFee,
  isInAnniversaryMonth,
  isRenewal,
  isUnnamedDebit,
  listAnnualFees,
} from './annualFees';
import { applyCredits, buildFinding, type CreditedFee } from './buildFindings';
import { isRangeCovered } from './coverage';
import { createDisclosedVerdict, type AuditInput, type Finding, type Verdict } from './finding';

const REVERSAL_WAIT_DAYS = 30;

function judgeEarnedWaiver(input: AuditInput, fee: CreditedFee, waiver: WaiverProgress): Verdict {
  const waitEnd = addDays(fee.date, REVERSAL_WAIT_DAYS);
  const isCovered = isRangeCovered(input.importedPeriods, { start: fee.date, end: waitEnd });
  return {
    outcome: isCovered ? 'owed' : 'query',
    ground: 'waiverEarned',
    reason: `Spend in the card year to ${formatDate(waiver.cardYear.end)} was ${formatWholeRupees(waiver.spend)}, which meets the waiver target of ${formatRupees(waiver.target)}.`,
    watchUntil: isInAnniversaryMonth(input.card, fee) ? waitEnd : undefined,
    missingInput: isCovered ? undefined : 'statement',
  };
}

function judgeRenewal(
  input: AuditInput,
  fee: CreditedFee,
  earlierFees: readonly CreditedFee[],
): Verdict {
  const { card } = input;
  if (isFreeCard(card)) {
    return {
      outcome: 'owed',
      ground: 'freeCard',
      reason: 'An annual fee was charged on a card that was issued without one.',
    };
  }
  const duplicatedFee = findDuplicatedFee(card, fee, earlierFees);
  if (duplicatedFee) {
    const reason = `An annual fee was already charged on ${formatDate(duplicatedFee.date)}.`;
    return card.anniversary
      ? { outcome: 'owed', ground: 'billingError', reason }
      : { outcome: 'query', ground: 'unconfirmed', reason };
  }
  const waiver = input.waiversByChargeId.get(fee.charge.id);
  if (waiver?.isWaived) return judgeEarnedWaiver(input, fee, waiver);
  const query = { outcome: 'query', ground: 'unexpectedRenewal' } as const;
  if (card.annualFee !== null && fee.amount > card.annualFee) {
    return {
      ...query,
      reason: `The fee is above the card’s annual fee of ${formatRupees(card.annualFee)}.`,
    };
  }
  if (!card.anniversary) {
    return {
      ...query,
      reason: 'An annual fee was charged, and the card’s renewal date is not known.',
      missingInput: 'anniversary',
    };
  }
  if (isInAnniversaryMonth(card, fee))
    return createDisclosedVerdict('The annual fee was charged in the card’s anniversary month.');
  return {
    ...query,
    reason: `The fee was charged outside the month of the card’s anniversary, ${formatDayAndMonth(card.anniversary)}.`,
  };
}

function judgeFee(
  input: AuditInput,
  fee: CreditedFee,
  earlierFees: readonly CreditedFee[],
): Verdict {
  if (!isRenewal(fee)) {
    return input.card.isLifetimeFree
      ? {
          outcome: 'query',
          ground: 'undisclosed',
          reason: 'A joining or add-on fee was charged on a lifetime free card.',
        }
      : createDisclosedVerdict('This is a joining or add-on card fee, not a renewal.');
  }
  const verdict = judgeRenewal(input, fee, earlierFees);
  if (!isUnnamedDebit(fee.charge)) return verdict;
  // Only its amount suggests that an unnamed debit is the fee, so it is never owed.
  const reason = `This debit names no merchant and equals the annual fee. ${verdict.reason}`;
  return verdict.outcome === 'owed'
    ? { ...verdict, outcome: 'query', ground: 'unconfirmed', reason }
    : { ...verdict, reason };
}

export function auditAnnualFees(input: AuditInput): Finding[] {
  const fees = applyCredits(input, 'annualFee', listAnnualFees(input));
  return fees.map((fee, index) =>
    buildFinding(input, fee, judgeFee(input, fee, fees.slice(0, index))),
  );
}
