import { type } from 'arktype';

import { cardPeriodSchema } from '../../../model/cardPeriod';
import {
  amountInput,
  createDecimalInput,
  createOptionalIntegerInput,
  formatAmountInput,
} from '../../../model/inputs';
import { toPaise } from '../../../model/money';
import { rewardCapSchema } from '../../../model/records/rewardCap';
import type { RewardProgram } from '../../../model/records/rewardProgram';
import { rewardKindSchema } from '../../../model/records/rewardRule';
import { formatPointValue } from './rewardText';

export const programFormSchema = type({
  // Typed in rupees, and stored in paise with two decimals.
  pointValue: createDecimalInput({ min: 0, max: 10 }).pipe(
    (rupees) => Math.round(rupees * 10_000) / 100,
  ),
  pointValidityMonths: createOptionalIntegerInput({ min: 1, max: 60 }),
  excludedCategories: 'string[]',
  excludedMerchants: 'string[]',
  excludesAbroad: 'boolean',
  supportsUpi: 'boolean',
  caps: type({
    id: 'string',
    categories: 'string[]',
    unit: rewardCapSchema.get('unit'),
    limit: amountInput,
    period: cardPeriodSchema,
    mode: "'hard'",
  }).array(),
  milestones: type({
    id: 'string',
    spendTarget: amountInput,
    period: cardPeriodSchema,
    kind: rewardKindSchema,
    quantity: amountInput,
  }).array(),
});
export type ProgramFormValues = typeof programFormSchema.inferIn;
export type ProgramFormOutput = typeof programFormSchema.infer;

export function toProgramFormValues(program: RewardProgram): ProgramFormValues {
  return {
    pointValue: formatPointValue(program.pointValue),
    pointValidityMonths: String(program.pointValidityMonths ?? ''),
    excludedCategories: program.excludedCategories,
    excludedMerchants: program.excludedMerchants,
    excludesAbroad: program.excludesAbroad,
    supportsUpi: program.supportsUpi,
    caps: program.caps.map((cap) => ({ ...cap, limit: formatAmountInput(toPaise(cap.limit)) })),
    milestones: program.milestones.map((milestone) => ({
      ...milestone,
      spendTarget: formatAmountInput(milestone.spendTarget),
      quantity: formatAmountInput(toPaise(milestone.quantity)),
    })),
  };
}
