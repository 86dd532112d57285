import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addDays } from '../../../model/dates';
import { resolveBills } from './resolveBills';
import { createSchedule } from './schedule';

const TODAY = '2026-12-31';

const dateArbitrary = fc.integer({ min: -400, max: 0 }).map((offset) => addDays(TODAY, offset));
const amountArbitrary = fc.integer({ min: 1, max: 30 }).map((hundreds) => hundreds * 100_00);
const cadenceArbitrary = fc.constantFrom(
  { unit: 'month', interval: 1 },
  { unit: 'month', interval: 2 },
  { unit: 'day', interval: 28 },
);

function buildBill([cadence, firstDueDate, expectedAmount, active], index) {
  return {
    id: `bill-${index}`,
    provider: 'TNEB',
    consumerNo: '',
    type: 'electricity',
    schedule: createSchedule(cadence, firstDueDate),
    expectedAmount,
    amountEditedOn: null,
    earlierAmounts: [],
    tolerancePct: 20,
    active,
    rejectedPaymentIds: [],
  };
}

function buildPayment([date, amount], index) {
  return { id: `payment-${index}`, date, amount, merchantKey: 'tneb', text: '', receipt: null };
}

it('assigns every payment exactly once: to one period, or to the unmatched list', () => {
  const billsArbitrary = fc.array(
    fc.tuple(cadenceArbitrary, dateArbitrary, amountArbitrary, fc.boolean()),
    { maxLength: 3 },
  );
  const paymentsArbitrary = fc.array(fc.tuple(dateArbitrary, amountArbitrary), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(billsArbitrary, paymentsArbitrary, (billFields, paymentFields) => {
      const payments = paymentFields.map(buildPayment);
      const facts = { bills: billFields.map(buildBill), payments, decisions: [], notices: [] };

      const { bills, unmatchedPayments } = resolveBills(facts, TODAY);

      const matchedPayments = bills.flatMap(({ periods }) =>
        periods.flatMap(({ payment }) => payment ?? []),
      );
      const placedIds = [...matchedPayments, ...unmatchedPayments].map(({ id }) => id);
      expect(placedIds.sort()).toEqual(payments.map(({ id }) => id).sort());
    }),
  );
});
