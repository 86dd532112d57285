import { sortBy } from 'es-toolkit';

import { addDays, isInRange, type IsoDate } from '../../../model/dates';
import { addGst, removeGst } from '../../../model/gst';
import { calculatePercent, toPaise, type Paise } from '../../../model/money';
import type { Fee } from './buildFindings';
import type { AuditInput, AuditRow } from './finding';
import { isSameAmount } from './gst';

export const SURCHARGE_PERCENT = 1;
const MINIMUM_SURCHARGE = toPaise(10_00);
/** A fill posted with a 1% surcharge and the GST on it. */
const POSTED_FILL_RATIO = 1.0118;
const ROUND_FILL_STEP = 10_00;
const MAX_SURCHARGE_DELAY_DAYS = 5;

function listUsualSurcharges(fillAmount: Paise): Paise[] {
  const surcharge = calculatePercent(fillAmount, SURCHARGE_PERCENT);
  return surcharge < MINIMUM_SURCHARGE ? [surcharge, MINIMUM_SURCHARGE] : [surcharge];
}

function includesGst(total: Paise, fillAmount: Paise): boolean {
  return listUsualSurcharges(fillAmount).some((amount) => isSameAmount(addGst(amount), total));
}

/**
 * The surcharge and GST inside a statement row that has no alert to compare it with. It is evident
 * when the row is a round fill plus both, or when a waiver is 1% of the row without them.
 */
function inferIncludedSurcharge(fill: AuditRow, waivers: readonly AuditRow[]): Paise | null {
  if (fill.sources.some(({ type }) => type !== 'row')) return null;
  const pumpAmount = toPaise(fill.amount / POSTED_FILL_RATIO);
  const surcharge = calculatePercent(pumpAmount, SURCHARGE_PERCENT);
  const isEvident =
    pumpAmount % ROUND_FILL_STEP === 0 ||
    waivers.some(({ amount, date }) => isSameAmount(amount, surcharge) && isSoonAfter(date, fill));
  if (isEvident) return toPaise(fill.amount - pumpAmount);
  const minimumTotal = addGst(MINIMUM_SURCHARGE);
  const smallPumpAmount = toPaise(fill.amount - minimumTotal);
  const hasMinimum =
    smallPumpAmount % ROUND_FILL_STEP === 0 && includesGst(minimumTotal, smallPumpAmount);
  return hasMinimum ? minimumTotal : null;
}

function isSoonAfter(date: IsoDate, fill: AuditRow): boolean {
  return isInRange(date, { start: fill.date, end: addDays(fill.date, MAX_SURCHARGE_DELAY_DAYS) });
}

export interface Surcharge extends Fee {
  /** What the pump charged. Null when the purchase is not in the ledger. */
  pumpAmount: Paise | null;
  /** The GST that is inside `charge`, and not a row of its own. */
  includedGst: Paise;
}

function splitTotal(total: Paise, pumpAmount: Paise | null) {
  const amount = pumpAmount !== null && includesGst(total, pumpAmount) ? removeGst(total) : total;
  return { amount, pumpAmount, includedGst: toPaise(total - amount) };
}

function findFill(charge: AuditRow, fills: ReadonlySet<AuditRow>): AuditRow | undefined {
  return [...fills].findLast(
    (fill) =>
      fill.date <= charge.date &&
      listUsualSurcharges(fill.amount).some(
        (amount) =>
          isSameAmount(amount, charge.amount) || isSameAmount(addGst(amount), charge.amount),
      ) &&
      isSoonAfter(charge.date, fill),
  );
}

/** Every surcharge of the card: as a row of its own, or inside the amount of a fill. */
export function listSurcharges({ charges, credits, purchases }: AuditInput): Surcharge[] {
  const fills = new Set(
    purchases.filter((row) => row.category === 'fuel' || row.includedSurcharge),
  );
  const waivers = credits.filter(({ chargeType }) => chargeType === 'fuelSurcharge');
  const surcharges: Surcharge[] = [];
  for (const charge of charges.filter(({ chargeType }) => chargeType === 'fuelSurcharge')) {
    const purchase = findFill(charge, fills) ?? null;
    if (purchase) fills.delete(purchase);
    surcharges.push({ charge, purchase, ...splitTotal(charge.amount, purchase?.amount ?? null) });
  }
  for (const fill of fills) {
    const total = fill.includedSurcharge ?? inferIncludedSurcharge(fill, waivers);
    if (!total) continue;
    surcharges.push({
      charge: fill,
      purchase: fill,
      ...splitTotal(total, toPaise(fill.amount - total)),
    });
  }
  return sortBy(surcharges, [({ charge }) => charge.date]);
}
