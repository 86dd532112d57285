import { type } from 'arktype';

import { cardPeriodSchema } from '../cardPeriod';
import { isoDateSchema } from '../dates';
import { paiseSchema } from '../money';

export const LOUNGE_REGIONS = ['domestic', 'international'] as const;
export type LoungeRegion = (typeof LOUNGE_REGIONS)[number];

/** The dates whose spend unlocks a quota. An offset quarter runs from a 26th to a 25th. */
export const unlockWindowSchema = type.enumerated(
  'previousMonth',
  'previousThreeMonths',
  'previousQuarter',
  'previousOffsetQuarter',
  'currentQuarter',
);
export type UnlockWindow = typeof unlockWindowSchema.infer;

const loungeUnlockSchema = type({
  minimumSpend: paiseSchema,
  window: unlockWindowSchema,
  /** A new card needs no spend in its month of issue and this many months after. 0 is no exemption. */
  newCardExemptMonths: 'number.integer >= 0',
  /** The visit is a voucher that the holder must claim from the bank first. */
  isVoucher: 'boolean',
});
export type LoungeUnlock = typeof loungeUnlockSchema.infer;

export const loungeQuotaSchema = type({
  visitCount: "number.integer >= 0 | 'unlimited'",
  period: cardPeriodSchema,
  /** Null when the visits need no spend. */
  unlock: loungeUnlockSchema.or('null'),
});
export type LoungeQuota = typeof loungeQuotaSchema.infer;

export const loungeVisitSchema = type({
  id: 'string > 0',
  date: isoDateSchema,
  region: type.enumerated(...LOUNGE_REGIONS),
});
export type LoungeVisit = typeof loungeVisitSchema.infer;
