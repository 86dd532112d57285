import type { Reader } from '../../../db/reader';
import { getFeatureAccess } from '../../pro/getFeatureAccess';
import { canAddCustomRule } from '../../pro/rules/proFeatures';
import { listRewardCards } from './listRewardCards';

interface CustomRuleQuota {
  /** Across all cards, without those that were deleted. */
  customRuleCount: number;
  isUnlimited: boolean;
  canAddRule: boolean;
}

export async function getCustomRuleQuota(reader: Reader): Promise<CustomRuleQuota> {
  const access = await getFeatureAccess(reader);
  const rules = (await listRewardCards(reader)).flatMap((card) => card.rules);
  const customRuleCount = rules.filter(({ isCustom }) => isCustom).length;
  return {
    customRuleCount,
    isUnlimited: access.unlimitedRules,
    canAddRule: canAddCustomRule(access, customRuleCount),
  };
}
