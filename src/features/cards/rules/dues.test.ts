import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildAccount } from '../../../../test/support/records';
import { addDays, addMonthsToDate } from '../../../model/dates';
import { toPaise } from '../../../model/money';
import { createUserStatement } from './createUserStatement';
import type { DailyTotal } from './dailyTotals';
import { calculateDues, type CardDues } from './dues';
import { resolveCard } from './resolveCard';
import type { CardHistory } from './statements';
import { findHistoryCutoff } from './statementSchedule';

const START_DATE = '2026-01-11';
const CARD = { ...resolveCard(buildAccount(), null, []), statementDay: 10 };

const anyAmount = fc.integer({ min: 1, max: 12 }).map((count) => toPaise(count * 500_00));
const anyStatementDate = fc.nat(6).map((monthCount) => addMonthsToDate('2026-02-10', monthCount));
const anyDailyTotal = fc.record<DailyTotal>({
  date: fc.nat(215).map((dayCount) => addDays(START_DATE, dayCount)),
  type: fc.constantFrom('debit', 'debit', 'payment', 'credit'),
  amount: anyAmount,
  lastOccurredAt: fc.constant(0),
  unconvertedCount: fc.constant(0),
});
const anyNotice = fc.tuple(anyStatementDate, anyAmount).map(([statementDate, total]) => ({
  ...createUserStatement({ cardId: CARD.id, statementDate, total }),
  origin: 'sms' as const,
  dueDate: addDays(statementDate, 20),
}));
const anyHistory = fc.record<CardHistory>({
  card: fc
    .array(anyStatementDate, { maxLength: 1 })
    .map((paidStatementDates) => ({ ...CARD, paidStatementDates })),
  range: fc
    .nat(45)
    .map((dayCount) => ({ start: START_DATE, end: addDays('2026-08-15', dayCount) })),
  notices: fc
    .array(anyNotice, { maxLength: 5 })
    .map((notices) => sortBy(notices, ['observedAt']).reverse()),
  dailyTotals: fc
    .array(anyDailyTotal, { maxLength: 30, size: 'max' })
    .map((totals) => sortBy(totals, ['date'])),
  hasActivity: fc.constant(true),
});

function getCurrentFigures(dues: CardDues) {
  return {
    ...pick(dues, [
      'status',
      'unpaidSince',
      'outstandingAmount',
      'unbilledAmount',
      'nextStatement',
    ]),
    remainingAmount: dues.payableStatement?.remainingAmount,
  };
}

it('gives the same figures without the history before the cutoff', () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      const start =
        findHistoryCutoff(history.card, history.notices, history.range.end) ?? START_DATE;
      const recentDues = calculateDues({
        ...history,
        range: { ...history.range, start },
        notices: history.notices.filter(({ statementDate }) => statementDate! >= start),
        dailyTotals: history.dailyTotals.filter(({ date }) => date >= start),
      });
      expect(getCurrentFigures(recentDues)).toEqual(getCurrentFigures(calculateDues(history)));
    }),
    { numRuns: 1000 },
  );
});

it('is clear after a payment of the amount that it shows', () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      const today = history.range.end;
      const amount = calculateDues(history).payableStatement?.remainingAmount;
      fc.pre(Boolean(amount));
      const payment = {
        date: today,
        type: 'payment',
        amount,
        lastOccurredAt: 0,
        unconvertedCount: 0,
      };
      const dailyTotals = [...history.dailyTotals, payment as DailyTotal];
      expect(calculateDues({ ...history, dailyTotals }).status).toBe('clear');
    }),
    { numRuns: 1000 },
  );
});
