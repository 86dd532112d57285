import { type } from 'arktype';

import { isoDateSchema } from '../dates';
import { paiseSchema } from '../money';
import { rewardCapSchema } from './rewardCap';

export const rewardKindSchema = type("'cashback' | 'points'");
export type RewardKind = typeof rewardKindSchema.infer;

/**
 * A rule applies to a purchase in one of its `categories` or at one of its `merchants`, if the
 * purchase also meets every other condition that is not null. A rule that names no category,
 * merchant or channel is a base rate.
 */
export const rewardRuleSchema = type({
  '+': 'reject',
  id: 'string > 0',
  cardId: 'string > 0',
  /** Counts towards the free tier's limit. */
  isCustom: 'boolean',
  categories: 'string[]',
  /** Clean merchant names. */
  merchants: 'string[]',
  channel: "'online' | 'inPerson' | 'upi' | 'abroad' | null",
  minimumAmount: paiseSchema.or('null'),
  maximumAmount: paiseSchema.or('null'),
  validFrom: isoDateSchema.or('null'),
  validUntil: isoDateSchema.or('null'),
  /** A reduced rate that applies even where another rule pays more. */
  isOverride: 'boolean',
  kind: rewardKindSchema,
  /** Points for each whole `blockSize`. Without a block, a percentage or points per ₹100. */
  rate: 'number >= 0',
  blockSize: paiseSchema.and('number > 0').or('null'),
  cap: rewardCapSchema.or('null'),
});
export type RewardRule = typeof rewardRuleSchema.infer;

/** A rule before it is assigned to a card. */
export type RuleDefinition = Omit<RewardRule, 'id' | 'cardId' | 'isCustom'>;

export const EMPTY_RULE: RuleDefinition = {
  categories: [],
  merchants: [],
  channel: null,
  minimumAmount: null,
  maximumAmount: null,
  validFrom: null,
  validUntil: null,
  isOverride: false,
  kind: 'cashback',
  rate: 0,
  blockSize: null,
  cap: null,
};
