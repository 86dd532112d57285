/**
 * The fuel purchases, in rupees, whose surcharge an issuer is commonly reported to waive. These are
 * second-hand defaults: they are not in the CreditParakh data set, and were not checked for any card.
 */
export const DEFAULT_FUEL_BANDS: Record<string, { minimum: number; maximum: number }> = {
  axis: { minimum: 400, maximum: 4_000 },
  hdfc: { minimum: 400, maximum: 5_000 },
  'idfc-first': { minimum: 200, maximum: 5_000 },
  rbl: { minimum: 500, maximum: 4_000 },
  'sbi-card': { minimum: 500, maximum: 4_000 },
};
