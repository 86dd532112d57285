import type { RewardRule, RuleDefinition } from '../../../model/records/rewardRule';
import { isBaseRule } from './rewardTerms';

/** A base rate is never custom, and neither is a correction to a rule from the catalogue. */
export function isCustomRule(definition: RuleDefinition, previous: RewardRule | null): boolean {
  if (isBaseRule(definition)) return false;
  return previous === null || previous.isCustom || isBaseRule(previous);
}
