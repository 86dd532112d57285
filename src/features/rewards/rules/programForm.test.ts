import { describe, expect, it } from 'vitest';

import { buildCatalogueTerms } from '../../../../test/support/rewards';
import { DEFAULT_REWARD_PROGRAM } from '../../../model/records/rewardProgram';
import { CARD_CATALOGUE } from '../data/cardCatalogue';
import { programFormSchema, toProgramFormValues } from './programForm';

describe('the program form', () => {
  it('saves the terms of every catalogue card unchanged', () => {
    for (const { id } of CARD_CATALOGUE) {
      const { rewardProgram } = buildCatalogueTerms(id);
      expect({
        pointsSnapshotAt: null,
        ...programFormSchema.assert(toProgramFormValues(rewardProgram)),
      }).toEqual(rewardProgram);
    }
  });

  it.each([
    ['0.29', 29],
    ['0.50', 50],
    ['0.125', 12.5],
    ['10', 1_000],
    ['0', 0],
  ])('converts a point value of ₹%s in both directions', (text, pointValue) => {
    const values = toProgramFormValues({ ...DEFAULT_REWARD_PROGRAM, pointValue });
    expect(values.pointValue).toBe(text);
    expect(programFormSchema.assert(values).pointValue).toBe(pointValue);
  });
});
