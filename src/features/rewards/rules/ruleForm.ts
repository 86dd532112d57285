import { type } from 'arktype';

import { cardPeriodSchema } from '../../../model/cardPeriod';
import {
  formatAmountInput,
  optionalAmountInput,
  optionalDateInput,
  percentInput,
} from '../../../model/inputs';
import { toPaise } from '../../../model/money';
import { rewardCapSchema } from '../../../model/records/rewardCap';
import type { RewardProgram } from '../../../model/records/rewardProgram';
import { rewardKindSchema, type RuleDefinition } from '../../../model/records/rewardRule';
import { formatDateInput } from '../../../model/typedDates';
import { findMerchantCategory } from './merchantDefaults';
import { isBaseRule } from './rewardTerms';
import { describeBounds } from './rewardText';

const DEFAULT_BLOCK_SIZE = 100_00;

const fieldsSchema = type({
  categories: 'string[]',
  merchants: 'string[]',
  channel: "'any' | 'online' | 'inPerson' | 'upi' | 'abroad'",
  kind: rewardKindSchema,
  rate: percentInput,
  blockSize: optionalAmountInput,
  capId: 'string',
  capLimit: optionalAmountInput,
  capBasis: "'reward' | 'spend'",
  capPeriod: cardPeriodSchema,
  capMode: rewardCapSchema.get('mode'),
  minimumAmount: optionalAmountInput,
  maximumAmount: optionalAmountInput,
  validFrom: optionalDateInput,
  validUntil: optionalDateInput,
  isOverride: 'boolean',
});
export type RuleFormValues = typeof fieldsSchema.inferIn;

function toDefinition(fields: typeof fieldsSchema.infer): RuleDefinition {
  const { capId, capLimit, capBasis, capPeriod, capMode, channel, ...rule } = fields;
  const unit = capBasis === 'spend' ? 'spend' : rule.kind;
  return {
    ...rule,
    channel: channel === 'any' ? null : channel,
    blockSize: rule.kind === 'points' ? rule.blockSize : null,
    cap:
      capLimit === null
        ? null
        : { id: capId, unit, limit: capLimit, period: capPeriod, mode: capMode },
  };
}

interface RuleContext {
  isBaseRate: boolean;
  program: RewardProgram;
}

/** An exclusion wins over every rule, so such a rule would never apply. */
function isFullyExcluded(
  { categories, merchants }: RuleDefinition,
  program: RewardProgram,
): boolean {
  const isCategoryExcluded = (category: string | null) =>
    category !== null && program.excludedCategories.includes(category);
  const isMerchantExcluded = (merchant: string) =>
    program.excludedMerchants.includes(merchant) ||
    isCategoryExcluded(findMerchantCategory(merchant));
  return (
    categories.length + merchants.length > 0 &&
    categories.every(isCategoryExcluded) &&
    merchants.every(isMerchantExcluded)
  );
}

function findConflict(
  rule: RuleDefinition,
  { isBaseRate, program }: RuleContext,
): [field: keyof RuleFormValues, message: string] | null {
  const { minimumAmount, maximumAmount, validFrom, validUntil } = rule;
  if (!isBaseRate && isBaseRule(rule) && describeBounds(rule).length === 0) {
    return ['categories', 'Choose a category, or a merchant or a way of paying under More'];
  }
  if (isFullyExcluded(rule, program)) {
    return [
      rule.categories.length > 0 ? 'categories' : 'merchants',
      'This card is set to earn nothing here. Change that first, under Point value and exclusions',
    ];
  }
  if (rule.blockSize === 0) return ['blockSize', 'Enter an amount above ₹0'];
  if (
    rule.kind === 'points' &&
    rule.rate * program.pointValue > (rule.blockSize ?? DEFAULT_BLOCK_SIZE)
  ) {
    return ['rate', 'These points would be worth over 100% of the spend'];
  }
  if (rule.cap?.limit === 0) return ['capLimit', 'Enter a cap above 0, or leave it empty'];
  if (minimumAmount !== null && maximumAmount !== null && maximumAmount < minimumAmount) {
    return ['maximumAmount', 'This is below the smallest purchase'];
  }
  if (validFrom !== null && validUntil !== null && validUntil < validFrom) {
    return ['validUntil', 'This is before the first day'];
  }
  return null;
}

export function createRuleFormSchema(ruleContext: RuleContext) {
  return fieldsSchema.pipe((fields, context) => {
    const definition = toDefinition(fields);
    const conflict = findConflict(definition, ruleContext);
    if (!conflict) return definition;
    const [field, message] = conflict;
    return context.error({ path: [field], message });
  });
}

export function toRuleFormValues(rule: RuleDefinition, capId: string): RuleFormValues {
  const { cap } = rule;
  return {
    categories: rule.categories,
    merchants: rule.merchants,
    channel: rule.channel ?? 'any',
    kind: rule.kind,
    rate: String(rule.rate),
    blockSize: formatAmountInput(rule.blockSize),
    capId,
    capLimit: cap ? formatAmountInput(toPaise(cap.limit)) : '',
    capBasis: cap?.unit === 'spend' ? 'spend' : 'reward',
    capPeriod: cap?.period ?? 'month',
    capMode: cap?.mode ?? 'hard',
    minimumAmount: formatAmountInput(rule.minimumAmount),
    maximumAmount: formatAmountInput(rule.maximumAmount),
    validFrom: formatDateInput(rule.validFrom),
    validUntil: formatDateInput(rule.validUntil),
    isOverride: rule.isOverride,
  };
}
