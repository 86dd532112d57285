import { describe, expect, test } from 'vitest';

import { readTestStatement } from '../../../../test/support/readTestStatement';

describe('directions', () => {
  test('a running balance shows that a minus is a debit, newest row first', async () => {
    const { amounts } = await readTestStatement([
      'Date,Details,Amount,Balance',
      '13/01/2027,RAVI,300,1740',
      '13/01/2027,NISHA,500,1440',
      '13/01/2027,BAKERY,-60,940',
    ]);
    expect(amounts).toEqual([-6000, 50000, 30000]);
  });

  test('a payment shows that a minus is a credit', async () => {
    const statement = await readTestStatement([
      'Date,Details,Amount',
      '13/01/2027,BAKERY,60',
      '14/01/2027,TAXI,90',
      '15/01/2027,PAYMENT RECEIVED,-150',
    ]);
    expect(statement).toMatchObject({ amounts: [-6000, -9000, 15000], isDirectionAssumed: false });
  });

  test('unsigned amounts follow the running balance', async () => {
    const { amounts } = await readTestStatement([
      'Date,Details,Amount,Balance',
      ',B/F,,1000',
      '13/01/2027,NISHA,500,1500',
      '14/01/2027,BAKERY,60,1440',
    ]);
    expect(amounts).toEqual([50000, -6000]);
  });

  test('unsigned amounts with no balance are marked as assumed', async () => {
    const statement = await readTestStatement(['Date,Details,Amount', '13/01/2027,NISHA,500']);
    expect(statement).toMatchObject({ amounts: [-50000], isDirectionAssumed: true });
  });

  test('a negative figure in the debit column is a reversal', async () => {
    const { amounts } = await readTestStatement([
      'Date,Details,Debit,Credit',
      '13/01/2027,TAXI,90,',
      '14/01/2027,TAXI,-90,',
    ]);
    expect(amounts).toEqual([-9000, 9000]);
  });
});

describe('balance check', () => {
  test('reports the date and the size of a missing row', async () => {
    const { balanceCheck } = await readTestStatement([
      'Date,Details,Debit,Credit,Balance',
      '13/01/2027,BAKERY,60,,940',
      '15/01/2027,TAXI,90,,825',
    ]);
    expect(balanceCheck).toEqual({ status: 'mismatched', date: '2027-01-15', difference: 2500 });
  });

  test('accepts a total due that is rounded to the rupee', async () => {
    const { balanceCheck } = await readTestStatement([
      'Opening Balance,100.00',
      'Total Amount Due,160.00',
      'Date,Details,Amount',
      '13/01/2027,BAKERY,60.40 Dr',
    ]);
    expect(balanceCheck).toEqual({ status: 'matched' });
  });
});

describe('date order', () => {
  const readDates = (dates, title = '') =>
    readTestStatement([title, 'Date,Details,Debit', ...dates.map((date) => `${date},TAXI,90`)]);

  test('one unambiguous date settles the whole file', async () => {
    const { dates } = await readDates(['01/02/2027', '01/13/2027']);
    expect(dates).toEqual(['2027-01-02', '2027-01-13']);
  });

  test('the stated period settles it', async () => {
    const { dates } = await readDates(['01/02/2027'], 'From 1 Jan 2027 to 10 Jan 2027');
    expect(dates).toEqual(['2027-01-02']);
  });

  test('day first is assumed otherwise', async () => {
    const { dateOrder } = await readDates(['01/02/2027']);
    expect(dateOrder).toEqual({ order: 'dayFirst', basis: 'assumed' });
  });
});
