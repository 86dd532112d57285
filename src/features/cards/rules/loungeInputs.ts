import { type } from 'arktype';

import { cardPeriodSchema } from '../../../model/cardPeriod';
import type { IsoDate } from '../../../model/dates';
import {
  createOptionalIntegerInput,
  dateInput,
  formatAmountInput,
  optionalAmountInput,
} from '../../../model/inputs';
import {
  LOUNGE_REGIONS,
  unlockWindowSchema,
  type LoungeQuota,
} from '../../../model/records/lounge';

const quotaInput = type({
  isUnlimited: 'boolean',
  visitCount: createOptionalIntegerInput({ min: 0, max: 365 }),
  period: cardPeriodSchema,
  minimumSpend: optionalAmountInput,
  window: unlockWindowSchema,
  newCardExemptMonths: createOptionalIntegerInput({ min: 0, max: 12 }),
  isVoucher: 'boolean',
}).pipe((values): LoungeQuota | null => {
  const visitCount = values.isUnlimited ? 'unlimited' : values.visitCount;
  if (visitCount === null) return null;
  const { period, minimumSpend, isVoucher } = values;
  if (!minimumSpend) return { visitCount, period, unlock: null };
  const newCardExemptMonths = values.newCardExemptMonths ?? 0;
  const unlock = { minimumSpend, window: values.window, newCardExemptMonths, isVoucher };
  return { visitCount, period, unlock };
});

export const loungeQuotasInput = type({
  loungeQuotas: { domestic: quotaInput, international: quotaInput },
});

export function formatQuotaInput(quota: LoungeQuota | null): typeof quotaInput.inferIn {
  const unlock = quota?.unlock;
  return {
    isUnlimited: quota?.visitCount === 'unlimited',
    visitCount: typeof quota?.visitCount === 'number' ? String(quota.visitCount) : '',
    period: quota?.period ?? 'year',
    minimumSpend: formatAmountInput(unlock?.minimumSpend ?? null),
    window: unlock?.window ?? 'previousQuarter',
    newCardExemptMonths: unlock?.newCardExemptMonths ? String(unlock.newCardExemptMonths) : '',
    isVoucher: unlock?.isVoucher ?? false,
  };
}

export function createVisitInput(today: IsoDate) {
  return type({
    region: type.enumerated(...LOUNGE_REGIONS),
    date: dateInput.narrow(
      (date, context) =>
        date <= today || context.reject({ message: 'Enter today or an earlier date' }),
    ),
  });
}
