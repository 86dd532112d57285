import { type } from 'arktype';

import { cardPeriodSchema } from '../cardPeriod';
import { instantSchema, isoDateSchema } from '../dates';
import { paiseSchema } from '../money';
import { loungeQuotaSchema, loungeVisitSchema } from './lounge';
import { DEFAULT_REWARD_PROGRAM, rewardProgramSchema } from './rewardProgram';

const optionalAmountSchema = paiseSchema.and('number >= 0').or('null');
const optionalPercentSchema = type('0 <= number <= 100').or('null');

/** The fuel purchases whose surcharge the issuer waives. */
const fuelWaiverSchema = type({
  minimumAmount: optionalAmountSchema,
  maximumAmount: optionalAmountSchema,
  cap: optionalAmountSchema,
  capPeriod: cardPeriodSchema,
});

/** A card's terms, and what the user recorded for it. A null term is unknown. */
export const cardSchema = type({
  '+': 'reject',
  /** The id of the card's account. */
  id: 'string > 0',
  catalogueId: 'string | null',
  limit: optionalAmountSchema,
  /** Cards with the same group id share one limit. */
  limitGroupId: 'string | null',
  statementDay: '1 <= number.integer <= 31 | null',
  dueOffsetDays: 'number.integer >= 0 | null',
  graceDays: 'number.integer >= 0 | null',
  /** The closing dates of the statements that the user marked as paid. */
  paidStatementDates: isoDateSchema.array(),
  /** Without GST. */
  annualFee: optionalAmountSchema,
  /** This holder pays no annual fee, whatever the product's `annualFee` is. */
  isLifetimeFree: 'boolean',
  waiverSpendTarget: optionalAmountSchema,
  waiverExcludedCategories: 'string[]',
  /** The date of issue. Each card year starts on its day and month. */
  anniversary: isoDateSchema.or('null'),
  grievanceEmail: 'string | null',
  forexMarkupPercent: optionalPercentSchema,
  dccMarkupPercent: optionalPercentSchema,
  fuelWaiver: fuelWaiverSchema.or('null'),
  loungeQuotas: {
    domestic: loungeQuotaSchema.or('null'),
    international: loungeQuotaSchema.or('null'),
  },
  loungeVisits: loungeVisitSchema.array(),
  rewardProgram: rewardProgramSchema,
  /** When the user last deleted the card. It has meaning only while the account is archived. */
  'deletedAt?': instantSchema,
});
export type Card = typeof cardSchema.infer;

/** The record of a card account whose terms are all unknown. */
export function createDefaultCard(accountId: string): Card {
  return {
    id: accountId,
    catalogueId: null,
    limit: null,
    limitGroupId: null,
    statementDay: null,
    dueOffsetDays: null,
    graceDays: null,
    paidStatementDates: [],
    annualFee: null,
    isLifetimeFree: false,
    waiverSpendTarget: null,
    waiverExcludedCategories: [],
    anniversary: null,
    grievanceEmail: null,
    forexMarkupPercent: null,
    dccMarkupPercent: null,
    fuelWaiver: null,
    loungeQuotas: { domestic: null, international: null },
    loungeVisits: [],
    rewardProgram: DEFAULT_REWARD_PROGRAM,
  };
}
