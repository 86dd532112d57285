import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildTransaction } from '../../../../test/support/records';
import { addDays } from '../../../model/dates';
import { toPaise } from '../../../model/money';
import { allocateCredits, getUncreditedAmount } from './allocateCredits';
import type { AuditRow } from './finding';

const OPTIONS = { chargeType: 'fuelSurcharge', claimedIds: new Set<string>() } as const;

const anyRows = fc.array(
  fc
    .record({
      date: fc.nat(120).map((dayCount) => addDays('2026-03-01', dayCount)),
      amount: fc.integer({ min: 1, max: 40_00 }).map(toPaise),
    })
    .map((fields) => buildTransaction({ ...fields, chargeType: 'fuelSurcharge' }) as AuditRow),
);

it('never allocates more than was credited', () => {
  fc.assert(
    fc.property(anyRows, anyRows, (debits, credits) => {
      const items = allocateCredits(debits, credits, OPTIONS);
      expect(sumBy(items, ({ creditedAmount }) => creditedAmount)).toBeLessThanOrEqual(
        sumBy(credits, ({ amount }) => amount),
      );
    }),
  );
});

it('never leaves a negative amount uncredited', () => {
  fc.assert(
    fc.property(anyRows, anyRows, (debits, credits) => {
      const amounts = allocateCredits(debits, credits, OPTIONS).map(getUncreditedAmount);
      expect(amounts.filter((amount) => amount < 0)).toEqual([]);
    }),
  );
});
