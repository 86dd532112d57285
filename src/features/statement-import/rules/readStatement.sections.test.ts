import { expect, test } from 'vitest';

import { readTestStatement } from '../../../../test/support/readTestStatement';

const HEADER = 'Date,Details,Amount';
const PURCHASE = '13/01/2027,BAKERY,60.00';
const REFUND = '14/01/2027,CROMA,900.00';

test.each(['Payments and other credits', 'Payments/Credits', 'REFUNDS & REVERSALS'])(
  'a row under "%s" is a credit',
  async (heading) => {
    const statement = await readTestStatement([HEADER, 'Purchases', PURCHASE, heading, REFUND]);
    expect(statement).toMatchObject({ amounts: [-6000, 90000], isDirectionAssumed: false });
  },
);

test('a heading above the header applies to its table', async () => {
  const { amounts } = await readTestStatement([
    'Other credits',
    HEADER,
    REFUND,
    'Purchases',
    HEADER,
    PURCHASE,
  ]);
  expect(amounts).toEqual([-6000, 90000]);
});

test('an unknown heading ends a section of credits', async () => {
  const { amounts } = await readTestStatement([HEADER, 'Refunds', REFUND, 'RHEA THOMAS', PURCHASE]);
  expect(amounts).toEqual([-6000, 90000]);
});

test('a list of spends that is titled "Payments" stays debits', async () => {
  const { amounts } = await readTestStatement(['Payments', HEADER, PURCHASE]);
  expect(amounts).toEqual([-6000]);
});

test('the balances identify a refund that nothing marks', async () => {
  const statement = await readTestStatement([
    'Opening Balance,100.00',
    'Total Amount Due,160.00',
    HEADER,
    '13/01/2027,CROMA,900.00',
    PURCHASE,
    REFUND,
  ]);
  expect(statement).toMatchObject({ amounts: [-90000, -6000, 90000], isDirectionAssumed: true });
});

test('a direction that only a word suggests is marked as assumed', async () => {
  const { isDirectionAssumed } = await readTestStatement([HEADER, '13/01/2027,CASHBACK MART,60']);
  expect(isDirectionAssumed).toBe(true);
});
