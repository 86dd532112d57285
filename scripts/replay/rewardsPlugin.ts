import { type } from 'arktype';
import { sumBy } from 'es-toolkit';

import { listCards } from '../../src/features/cards/queries/listCards';
import { hasDigits } from '../../src/features/ledger/rules/findFittingAccounts';
import { replaceProductRules } from '../../src/features/rewards/actions/rewardRules';
import { listTransactionRewards } from '../../src/features/rewards/queries/listTransactionRewards';
import { CENTIPOINTS_PER_POINT } from '../../src/features/rewards/rules/rewardRate';
import { toLedgerDate } from '../../src/model/dates';
import { createId } from '../../src/model/identifiers';
import {
  EMPTY_RULE,
  rewardKindSchema,
  type RuleDefinition,
} from '../../src/model/records/rewardRule';
import type { ReplayPlugin } from './replayPlugin';

/** The category `other` is the base rate. `monthlyCap` is in paise or whole points. */
const simpleRuleSchema = type({
  category: 'string > 0',
  kind: rewardKindSchema,
  rate: '0 <= number <= 100',
  monthlyCap: 'number.integer >= 0 | null = null',
});

const cardEventSchema = type({ last4: 'string > 0', 'rules?': simpleRuleSchema.array() });

function toDefinition(rule: typeof simpleRuleSchema.infer): RuleDefinition {
  const { category, kind, rate, monthlyCap } = rule;
  const definition = {
    ...EMPTY_RULE,
    categories: category === 'other' ? [] : [category],
    kind,
    rate,
  };
  if (monthlyCap === null) return definition;
  const limit = kind === 'points' ? monthlyCap * CENTIPOINTS_PER_POINT : monthlyCap;
  return {
    ...definition,
    cap: { id: createId(), unit: kind, limit, period: 'month', mode: 'hard' },
  };
}

export const rewardsPlugin: ReplayPlugin = {
  eventHandlers: {
    /** Replaces the card's rules. The cards plugin has created the card by now. */
    async card(context, payload) {
      const { last4, rules } = cardEventSchema.assert(payload);
      if (!rules) return;
      const cards = await context.database.read(listCards);
      const card = cards.find(({ account }) => hasDigits(account, last4));
      if (!card) throw new Error(`no card has last4 "${last4}"`);
      await context.database.write((writer) =>
        replaceProductRules(writer, card.id, rules.map(toDefinition)),
      );
    },
  },
  async getSummary(reader, today) {
    const rewards = await listTransactionRewards(reader, { start: toLedgerDate(0), end: today });
    const rewardValue: Record<string, number> = {};
    for (const { id, account } of await listCards(reader)) {
      const cardRewards = rewards.filter(({ cardId }) => cardId === id);
      rewardValue[account.digits[0] ?? account.name] = sumBy(cardRewards, ({ value }) => value);
    }
    return { rewardValue };
  },
};
