import type { AppContext } from '../../../db/appContext';
import type { Writer } from '../../../db/writer';
import { createId } from '../../../model/identifiers';
import type { RewardRule, RuleDefinition } from '../../../model/records/rewardRule';
import { UserError } from '../../../model/userError';
import { FREE_CUSTOM_RULE_LIMIT } from '../../pro/rules/proFeatures';
import { getCustomRuleQuota } from '../queries/getCustomRuleQuota';
import { listCardRules } from '../queries/listRewardCards';
import { isCustomRule } from '../rules/customRules';

interface RuleInput {
  cardId: string;
  /** Omitted for a new rule. */
  ruleId?: string;
  definition: RuleDefinition;
}

/** The other rules that share the cap of `rule`, with its current terms. */
function updateSharedCap(
  { id, kind, cap }: RewardRule,
  rules: readonly RewardRule[],
): RewardRule[] {
  if (!cap) return [];
  const sharingRules = rules.filter((rule) => rule.id !== id && rule.cap?.id === cap.id);
  if (cap.unit !== 'spend' && sharingRules.some((rule) => rule.kind !== kind)) {
    throw new UserError('A cashback rule and a points rule cannot share a cap on rewards.');
  }
  return sharingRules.map((rule) => ({ ...rule, cap }));
}

export function saveRewardRule(
  { database }: AppContext,
  { cardId, ruleId = createId(), definition }: RuleInput,
): Promise<void> {
  return database.write(async (writer) => {
    const rules = await listCardRules(writer, cardId);
    const previous = rules.find(({ id }) => id === ruleId) ?? null;
    const isCustom = isCustomRule(definition, previous);
    if (isCustom && !previous?.isCustom && !(await getCustomRuleQuota(writer)).canAddRule) {
      throw new UserError(
        `The free plan holds ${FREE_CUSTOM_RULE_LIMIT} rules of your own. Pro has no limit.`,
      );
    }
    const rule = { ...definition, id: ruleId, cardId, isCustom };
    await writer.upsertRecords('rewardRules', [rule, ...updateSharedCap(rule, rules)]);
  });
}

export function deleteRewardRule({ database }: AppContext, ruleId: string): Promise<void> {
  return database.write((writer) => writer.removeRecords('rewardRules', [ruleId]));
}

/** Undoes `deleteRewardRule`, also for a rule past the free limit that was added under Pro. */
export function restoreRewardRule({ database }: AppContext, rule: RewardRule): Promise<void> {
  return database.write((writer) => writer.upsertRecords('rewardRules', [rule]));
}

/** Replaces the rules that come with the card, which the free limit ignores. Custom rules stay. */
export async function replaceProductRules(
  writer: Writer,
  cardId: string,
  definitions: readonly RuleDefinition[],
): Promise<void> {
  const replacedRules = (await listCardRules(writer, cardId)).filter(({ isCustom }) => !isCustom);
  await writer.removeRecords(
    'rewardRules',
    replacedRules.map(({ id }) => id),
  );
  await writer.insertRecords(
    'rewardRules',
    definitions.map((rule) => ({ ...rule, id: createId(), cardId, isCustom: false })),
  );
}
