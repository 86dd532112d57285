import { addGst } from '../../../model/gst';
import { calculatePercent, formatRupees, ZERO_PAISE, type Paise } from '../../../model/money';
import type { Card } from '../../../model/records/card';
import type { Purchase } from './purchase';

// Most cards charge this. Assuming zero would rank a card with unknown terms first.
const ASSUMED_FOREX_MARKUP_PERCENT = 3.5;

/** The forex markup on `purchase`, with its GST. */
export function calculateForexCost(
  { forexMarkupPercent }: Card,
  purchase: Pick<Purchase, 'amount' | 'isAbroad'>,
): Paise {
  if (!purchase.isAbroad) return ZERO_PAISE;
  const percent = forexMarkupPercent ?? ASSUMED_FOREX_MARKUP_PERCENT;
  return addGst(calculatePercent(purchase.amount, percent));
}

export function explainForexCost({ forexMarkupPercent }: Card, cost: Paise): string {
  if (forexMarkupPercent === 0) return 'no forex markup';
  const percent = forexMarkupPercent ?? `assumed ${ASSUMED_FOREX_MARKUP_PERCENT}`;
  return `less ${formatRupees(cost)} forex markup (${percent}% and GST)`;
}
