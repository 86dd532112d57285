import { minBy, partition, sortBy } from 'es-toolkit';

import { addDays, type IsoDate } from '../../../model/dates';
import { addGst } from '../../../model/gst';
import { toPaise, ZERO_PAISE, type Paise } from '../../../model/money';
import type { ChargeType } from '../../../model/records/transaction';
import type { AuditRow } from './finding';

/** Issuers compute a waiver from slightly different bases. */
export const CREDIT_TOLERANCE = toPaise(1_00);
/** A waiver may carry the purchase's date while its surcharge posts later. */
const MAX_EARLY_CREDIT_DAYS = 3;
const MAX_POOLING_DAYS = 90;

interface Debit {
  /** The id of the debit's finding. */
  id: string;
  date: IsoDate;
  /** Without GST. */
  amount: Paise;
}

export interface Allocation {
  credits: AuditRow[];
  /** Above the debit's amount when a credit included GST. */
  creditedAmount: Paise;
}

/** The part of `debit` that no credit covers. */
export function getUncreditedAmount({ amount, creditedAmount }: Debit & Allocation): Paise {
  const isCovered = creditedAmount > 0 && amount - creditedAmount <= CREDIT_TOLERANCE;
  return isCovered ? ZERO_PAISE : toPaise(amount - creditedAmount);
}

/**
 * Gives each credit to one debit of its amount, with or without GST. A credit of `chargeType` that
 * matches none is spread over several. Debits in `claimedIds` come first, then the newest.
 */
export function allocateCredits<Item extends Debit>(
  debits: readonly Item[],
  credits: readonly AuditRow[],
  { chargeType, claimedIds }: { chargeType: ChargeType; claimedIds: ReadonlySet<string> },
): (Item & Allocation)[] {
  const items = debits.map((debit) => ({
    ...debit,
    amountWithGst: addGst(debit.amount),
    credits: [] as AuditRow[],
    creditedAmount: ZERO_PAISE,
  }));
  const rankedItems = sortBy(items, [({ id }) => claimedIds.has(id), 'date']).reverse();
  function listCandidates(credit: AuditRow) {
    const latestDate = addDays(credit.date, MAX_EARLY_CREDIT_DAYS);
    const [earlierItems, laterItems] = partition(rankedItems, ({ date }) => date <= credit.date);
    return [...earlierItems, ...laterItems.filter(({ date }) => date <= latestDate)];
  }

  const pooledCredits: AuditRow[] = [];
  for (const credit of credits) {
    const getDifference = (item: (typeof items)[number]) =>
      Math.min(Math.abs(credit.amount - item.amount), Math.abs(credit.amount - item.amountWithGst));
    const unmatchedItems = listCandidates(credit).filter((item) => item.credits.length === 0);
    const match = minBy(unmatchedItems, getDifference);
    if (match && getDifference(match) <= CREDIT_TOLERANCE) addCredit(match, credit, credit.amount);
    else if (credit.chargeType === chargeType) pooledCredits.push(credit);
  }

  for (const credit of pooledCredits) {
    const earliestDate = addDays(credit.date, -MAX_POOLING_DAYS);
    let remainingAmount: number = credit.amount;
    for (const item of listCandidates(credit)) {
      if (item.date < earliestDate && !claimedIds.has(item.id)) continue;
      const share = Math.min(remainingAmount, getUncreditedAmount(item));
      if (share > 0) addCredit(item, credit, share);
      remainingAmount -= share;
    }
  }
  return items;
}

function addCredit(allocation: Allocation, credit: AuditRow, amount: number): void {
  allocation.credits.push(credit);
  allocation.creditedAmount = toPaise(allocation.creditedAmount + amount);
}
