import { describe, expect, it } from 'vitest';

import { DEFAULT_REWARD_PROGRAM } from '../../../model/records/rewardProgram';
import { EMPTY_RULE } from '../../../model/records/rewardRule';
import { CARD_CATALOGUE } from '../data/cardCatalogue';
import { isBaseRule } from './rewardTerms';
import { createRuleFormSchema, toRuleFormValues } from './ruleForm';

const program = { ...DEFAULT_REWARD_PROGRAM, pointValue: 100 };
const ruleSchema = createRuleFormSchema({ isBaseRate: false, program });
const baseRateSchema = createRuleFormSchema({ isBaseRate: true, program });
const DINING_VALUES = { ...toRuleFormValues(EMPTY_RULE, 'cap'), categories: ['dining'], rate: '5' };

describe('the rule form', () => {
  it('makes a cap monthly, with nothing earned past it', () => {
    expect(ruleSchema({ ...DINING_VALUES, capLimit: '1,000' }).cap).toEqual({
      id: 'cap',
      unit: 'cashback',
      limit: 1_000_00,
      period: 'month',
      mode: 'hard',
    });
  });

  it('saves every catalogue rule unchanged', () => {
    for (const rule of CARD_CATALOGUE.flatMap(({ rules }) => rules)) {
      const schema = isBaseRule(rule) ? baseRateSchema : ruleSchema;
      expect(schema(toRuleFormValues(rule, rule.cap?.id ?? ''))).toEqual(rule);
    }
  });

  it.each([
    ['rate', { rate: '101' }],
    ['rate', { rate: '-1' }],
    ['rate', { rate: '' }],
    ['rate', { kind: 'points', rate: '60', blockSize: '50' }],
    ['blockSize', { kind: 'points', blockSize: '0' }],
    ['categories', { categories: [] }],
    ['capLimit', { capLimit: '0' }],
    ['maximumAmount', { minimumAmount: '500', maximumAmount: '400' }],
    ['validUntil', { validFrom: '02/01/2027', validUntil: '01/01/2027' }],
  ])('reports an error at %s for %o', (field, changes) => {
    expect(Object.keys(ruleSchema({ ...DINING_VALUES, ...changes }).byPath)).toEqual([field]);
  });

  it.each([
    ['categories', { categories: ['utilities'] }],
    ['merchants', { categories: [], merchants: ['Airtel'] }],
  ])('reports an error at %s when an exclusion cancels the rule', (field, changes) => {
    const schema = createRuleFormSchema({
      isBaseRate: false,
      program: { ...program, excludedCategories: ['utilities'] },
    });
    expect(Object.keys(schema({ ...DINING_VALUES, ...changes }).byPath)).toEqual([field]);
  });
});
