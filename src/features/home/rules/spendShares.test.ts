import { expect, test } from 'vitest';

import { addShares, mergeSmallEntries } from './spendShares';

function buildEntries(amounts) {
  return amounts.map((amount, index) => ({
    keys: [`key${index}`],
    name: `Category ${index}`,
    icon: 'cash',
    amount,
    count: 1,
  }));
}

test('merges the entries after the fifth', () => {
  const entries = mergeSmallEntries(buildEntries([70, 60, 50, 40, 30, 20, 10]));
  expect(entries.slice(5)).toMatchObject([
    { keys: ['key5', 'key6'], name: '2 more categories', amount: 30, count: 2 },
  ]);
});

test('a single sixth entry keeps its name', () => {
  const entries = buildEntries([60, 50, 40, 30, 20, 10]);
  expect(mergeSmallEntries(entries)).toEqual(entries);
});

test('a net refund stays apart from the merged entry', () => {
  const entries = mergeSmallEntries(buildEntries([70, 60, 50, 40, 30, 20, 10, -90]));
  expect(entries.map(({ amount }) => amount)).toEqual([70, 60, 50, 40, 30, 30, -90]);
});

test('a net refund does not inflate the shares of the others', () => {
  expect(addShares(buildEntries([75, 25, -50])).map(({ share }) => share)).toEqual([0.75, 0.25, 0]);
});
