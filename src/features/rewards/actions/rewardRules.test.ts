import { describe, expect, it } from 'vitest';

import { createTestApp } from '../../../../test/support/createTestApp';
import { insertCatalogueCard } from '../../../../test/support/rewards';
import { updateSettings } from '../../../db/settings';
import { defineCashback } from '../data/termBuilders';
import { getCustomRuleQuota } from '../queries/getCustomRuleQuota';
import { listCardRules } from '../queries/listRewardCards';
import { isBaseRule } from '../rules/rewardTerms';
import { applyCatalogueEntry } from './applyCatalogueEntry';
import { deleteRewardRule, saveRewardRule } from './rewardRules';

const cardId = 'card';
const LIMIT_MESSAGE = 'The free plan holds 3 rules';

const addRule = (app, category) =>
  saveRewardRule(app.context, {
    cardId,
    definition: defineCashback(2, { categories: [category] }),
  });
const findRule = async (app, predicate) =>
  (await app.runQuery(listCardRules, cardId)).find(predicate);
const editRule = (app, rule, changes) =>
  saveRewardRule(app.context, { cardId, ruleId: rule.id, definition: { ...rule, ...changes } });
const setPro = (app, isPro) =>
  app.database.write((writer) => updateSettings(writer, 'entitlement', { isPro }));
const countCustomRules = async (app) => (await app.runQuery(getCustomRuleQuota)).customRuleCount;

async function createAppAtRuleLimit() {
  const app = await createTestApp();
  await insertCatalogueCard(app, cardId, 'bobcard-eterna');
  for (const category of ['health', 'grocery', 'shopping']) await addRule(app, category);
  return app;
}

describe('with three custom rules', () => {
  it('the free tier refuses a fourth', async () => {
    await expect(addRule(await createAppAtRuleLimit(), 'rent')).rejects.toThrow(LIMIT_MESSAGE);
  });

  it('a catalogue rule can be corrected', async () => {
    const app = await createAppAtRuleLimit();
    await editRule(app, await findRule(app, ({ channel }) => channel === 'abroad'), { rate: 12 });
    expect(await findRule(app, ({ channel }) => channel === 'abroad')).toMatchObject({
      rate: 12,
      isCustom: false,
    });
  });

  it('a base rate can be added', async () => {
    const app = await createAppAtRuleLimit();
    await saveRewardRule(app.context, { cardId, definition: defineCashback(1.25) });
    expect(await findRule(app, ({ rate }) => rate === 1.25)).toMatchObject({ isCustom: false });
  });

  it('a base rate cannot be turned into a fourth', async () => {
    const app = await createAppAtRuleLimit();
    await expect(
      editRule(app, await findRule(app, isBaseRule), { categories: ['rent'] }),
    ).rejects.toThrow(LIMIT_MESSAGE);
  });

  it('deleting one allows another', async () => {
    const app = await createAppAtRuleLimit();
    await deleteRewardRule(app.context, (await findRule(app, ({ isCustom }) => isCustom)).id);
    await addRule(app, 'rent');
    expect(await countCustomRules(app)).toBe(3);
  });

  it('a fourth added under Pro stays editable after Pro lapses', async () => {
    const app = await createAppAtRuleLimit();
    await setPro(app, true);
    await addRule(app, 'rent');
    await setPro(app, false);
    await editRule(app, await findRule(app, ({ categories }) => categories.includes('rent')), {
      rate: 4,
    });
    expect(await findRule(app, ({ rate }) => rate === 4)).toMatchObject({ isCustom: true });
  });

  it('picking another product replaces only the catalogue rules', async () => {
    const app = await createAppAtRuleLimit();
    await applyCatalogueEntry(app.context, { cardId, catalogueId: 'uni-goldx' });
    const rules = await app.runQuery(listCardRules, cardId);
    expect(rules.map(({ rate }) => rate).sort()).toEqual([1, 2, 2, 2]);
  });
});

describe('a shared cap', () => {
  it('changes for every rule that shares it', async () => {
    const app = await createAppAtRuleLimit();
    const rule = await findRule(app, ({ channel }) => channel === 'abroad');
    await editRule(app, rule, { cap: { ...rule.cap, limit: 100_00 } });
    expect((await findRule(app, ({ categories }) => categories.includes('dining'))).cap.limit).toBe(
      100_00,
    );
  });

  it('cannot join cashback and points', async () => {
    const app = await createAppAtRuleLimit();
    const rule = await findRule(app, ({ channel }) => channel === 'abroad');
    await expect(
      editRule(app, rule, { kind: 'cashback', cap: { ...rule.cap, unit: 'cashback' } }),
    ).rejects.toThrow('cannot share a cap');
  });
});
