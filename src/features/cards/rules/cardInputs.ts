import { type } from 'arktype';

import { cardPeriodSchema } from '../../../model/cardPeriod';
import {
  createIntegerInput,
  createOptionalIntegerInput,
  createTextInput,
  optionalAmountInput,
  optionalDateInput,
  optionalEmailInput,
  optionalPercentInput,
} from '../../../model/inputs';

export const UNLISTED_ISSUER = 'unlisted';
const STATEMENT_DAY_RANGE = { min: 1, max: 31 };

export const statementDayInput = createIntegerInput(STATEMENT_DAY_RANGE);

const limitInput = optionalAmountInput.narrow(
  (limit, context) => limit !== 0 || context.reject({ message: 'Enter a limit above ₹0' }),
);

const billingFields = {
  dueOffsetDays: createIntegerInput({ min: 1, max: 60 }),
  graceDays: createIntegerInput({ min: 0, max: 30 }),
  limit: limitInput,
};

export const newCardInput = type({
  issuerId: createTextInput({ requiredMessage: 'Choose the bank' }).pipe((id) =>
    id === UNLISTED_ISSUER ? null : id,
  ),
  digits: createTextInput().narrow(
    (text, context) => /^\d{4}$/.test(text) || context.reject({ message: 'Enter four digits' }),
  ),
  statementDay: statementDayInput,
  ...billingFields,
  lastBillStatus: createTextInput({ requiredMessage: 'Choose one' }).to("'paid' | 'unpaid'"),
  lastBillTotal: optionalAmountInput,
});
export type NewCard = typeof newCardInput.infer;

export const billingInput = type({
  name: createTextInput({ requiredMessage: 'Enter a name' }),
  statementDay: createOptionalIntegerInput(STATEMENT_DAY_RANGE),
  ...billingFields,
});

export const annualFeeInput = type({
  isLifetimeFree: 'boolean',
  annualFee: optionalAmountInput,
  waiverSpendTarget: optionalAmountInput,
  waiverExcludedCategories: 'string[]',
  anniversary: optionalDateInput,
});

const fuelWaiverInput = type({
  minimumAmount: optionalAmountInput,
  maximumAmount: optionalAmountInput,
  cap: optionalAmountInput,
  capPeriod: cardPeriodSchema,
}).pipe((fuelWaiver, context) => {
  const { minimumAmount, maximumAmount, cap } = fuelWaiver;
  if (minimumAmount !== null && maximumAmount !== null && maximumAmount < minimumAmount) {
    return context.error({
      relativePath: ['maximumAmount'],
      message: 'This is below the smallest fill',
    });
  }
  return [minimumAmount, maximumAmount, cap].every((term) => term === null) ? null : fuelWaiver;
});

export const chargesInput = type({
  forexMarkupPercent: optionalPercentInput,
  dccMarkupPercent: optionalPercentInput,
  fuelWaiver: fuelWaiverInput,
  grievanceEmail: optionalEmailInput,
});

/** Unlike a transaction, a bill may be zero. */
export const statementTotalInput = type({
  total: optionalAmountInput.narrow(
    (total, context) => total !== null || context.reject({ message: 'Enter an amount' }),
  ),
});
