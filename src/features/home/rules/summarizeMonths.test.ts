import { expect, test } from 'vitest';

import { addMonths } from '../../../model/dates';
import { summarizeMonths } from './summarizeMonths';

function buildMonthsFromJanuary(amounts) {
  return amounts.map((amount, index) => ({ month: addMonths('2027-01', index), amount }));
}

test('the mean leaves out the months before the first spend', () => {
  expect(summarizeMonths(buildMonthsFromJanuary([0, 300, 0, 600]), '2027-09').mean).toBe(300);
});

test('the mean leaves out the month in progress', () => {
  expect(summarizeMonths(buildMonthsFromJanuary([300, 500, 10]), '2027-03').mean).toBe(400);
});

test('months without spend have no mean and no highest month', () => {
  expect(summarizeMonths(buildMonthsFromJanuary([0, 0]), '2027-02')).toEqual({ total: 0 });
});
