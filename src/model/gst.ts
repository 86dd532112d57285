import { calculatePercent, toPaise, type Paise } from './money';

/** The rate on an issuer's fees, markups and surcharges. */
export const GST_PERCENT = 18;

export function calculateGst(amount: Paise): Paise {
  return calculatePercent(amount, GST_PERCENT);
}

export function addGst(amount: Paise): Paise {
  return toPaise(amount + calculateGst(amount));
}

export function removeGst(total: Paise): Paise {
  return toPaise((total * 100) / (100 + GST_PERCENT));
}
