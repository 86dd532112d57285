import { compact, uniqBy } from 'es-toolkit';

import { addDays, isInRange } from '../../../model/dates';
import { calculatePercent } from '../../../model/money';
import type { Fee } from './buildFindings';
import type { AuditInput, AuditRow } from './finding';
import { isSameAmount } from './gst';

export const MAX_MARKUP_DELAY_DAYS = 7;
export const USUAL_MARKUP_PERCENTS = [1, 1.5, 1.75, 1.99, 2, 3.5];
export const ASSUMED_DCC_PERCENT = 1;
const FEE_WORDING = /mark.?up|fee|charge|%/i;

type MarkupKind = 'dccMarkup' | 'forexMarkup';

export function parseStatedPercent({ description }: AuditRow): number | null {
  const match = /(?:^|[^\d.])(\d(?:\.\d{1,2})?) ?%/.exec(description);
  return match ? Number(match[1]) : null;
}

/** Returns null when purchases at several merchants fit, so that no email names the wrong one. */
function findPurchase(
  charge: AuditRow,
  purchases: readonly AuditRow[],
  cardPercent: number | null,
): AuditRow | null {
  const range = { start: addDays(charge.date, -MAX_MARKUP_DELAY_DAYS), end: charge.date };
  const recentPurchases = purchases.filter(({ date }) => isInRange(date, range));
  const statedPercent = parseStatedPercent(charge);
  const percentTiers = statedPercent
    ? [[statedPercent]]
    : [compact([cardPercent]), USUAL_MARKUP_PERCENTS];
  for (const percents of percentTiers) {
    const matches = recentPurchases.filter(({ amount }) =>
      percents.some((percent) => isSameAmount(calculatePercent(amount, percent), charge.amount)),
    );
    if (uniqBy(matches, ({ merchant }) => merchant).length > 1) return null;
    const match = matches.at(-1);
    if (match) return match;
  }
  return null;
}

/** "SHOP DCC TRANSACTION" may be the purchase itself, since it names no fee. */
function mayBePurchase({ chargeType, description }: AuditRow): boolean {
  return chargeType === 'dccMarkup' && description !== '' && !FEE_WORDING.test(description);
}

export function listMarkups({ card, charges, purchases }: AuditInput, kind: MarkupKind): Fee[] {
  const markups = charges.filter(({ chargeType }) => chargeType === kind);
  let candidates = [...purchases, ...markups.filter(mayBePurchase)].filter(
    ({ category, foreign }) => category !== 'fuel' && (kind === 'forexMarkup' || foreign === null),
  );
  const fees = markups.map((charge) => {
    const purchase = findPurchase(charge, candidates, card[`${kind}Percent`]);
    candidates = candidates.filter((candidate) => candidate !== purchase);
    return { charge, purchase, amount: charge.amount };
  });
  return fees.flatMap((fee) => {
    const { charge, purchase } = fee;
    if (purchase || !mayBePurchase(charge)) return fee;
    const hasMarkupRow = !candidates.includes(charge);
    const amount = calculatePercent(charge.amount, ASSUMED_DCC_PERCENT);
    return hasMarkupRow ? [] : { charge, purchase: charge, amount };
  });
}
