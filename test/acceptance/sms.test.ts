import { describe, expect, it, vi } from 'vitest';

import { DEBIT_SMS, ONE_TIME_CODE_SMS } from '../fixtures/messages';
import { createTestApp } from '../support/createTestApp';
import { dumpStoredData } from '../support/dumpStoredData';

const listTransactions = (reader) => reader.findRecords('transactions');

describe('through the background task, with no UI', () => {
  it('acceptance check 1: a debit SMS gives a notification and a pending transaction', async () => {
    const app = await createTestApp();

    await app.deliverSms(DEBIT_SMS);

    expect(app.phone.listNotifications()).toMatchObject([{ title: '₹450 paid to Kamath Corner' }]);
    expect(await app.runQuery(listTransactions)).toMatchObject([
      { amount: 45000, direction: 'debit', status: 'pending' },
    ]);
  });

  it('acceptance check 2: the same SMS twice is one transaction', async () => {
    const app = await createTestApp();

    await app.deliverSms(DEBIT_SMS);
    app.phone.advanceTime(5000);
    await app.deliverSms(DEBIT_SMS);

    expect(await app.runQuery(listTransactions)).toHaveLength(1);
    expect(app.phone.listNotifications()).toHaveLength(1);
  });

  it('acceptance check 3: a one-time code leaves nothing', async () => {
    const app = await createTestApp();
    const storedBefore = await dumpStoredData(app);
    const consoleSpies = ['log', 'info', 'debug', 'warn', 'error'].map((name) =>
      vi.spyOn(console, name),
    );

    await app.deliverSms(ONE_TIME_CODE_SMS);

    expect(await dumpStoredData(app)).toBe(storedBefore);
    expect(app.phone.listNotifications()).toEqual([]);
    expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  it('acceptance check 4: Category, then Dining, saves the transaction as dining', async () => {
    const app = await createTestApp();
    await app.deliverSms(DEBIT_SMS);
    const [{ id }] = app.phone.listNotifications();
    await app.restart();

    await app.phone.pressNotificationAction(id, 'Category');
    await app.phone.pressNotificationAction(id, 'Dining');

    expect(await app.runQuery(listTransactions)).toMatchObject([
      { status: 'saved', category: 'dining', source: 'notification' },
    ]);
    expect(app.phone.listNotifications()).toEqual([]);
  });

  it.each([
    ['a transaction', DEBIT_SMS.body],
    [
      'an unread alert',
      'Rs.2,50,00,000.00 debited from HDFC Bank A/c XX8120 on 15-01-27 to LAKE VIEW HOMES.',
    ],
    [
      'a statement',
      'Statement for HDFC Bank Credit Card XX5530: Total due Rs.9,120.00, Min due Rs.460.00. Pay by 04-02-2027.',
    ],
  ])('stores no three consecutive words of %s', async (_name, body) => {
    const app = await createTestApp();
    const storedBefore = await dumpStoredData(app);

    await app.deliverSms({ sender: DEBIT_SMS.sender, body });

    const stored = await dumpStoredData(app);
    const words = body.split(' ');
    const phrases = words.slice(2).map((_word, index) => words.slice(index, index + 3).join(' '));
    expect(stored).not.toBe(storedBefore);
    expect(phrases.filter((phrase) => stored.includes(phrase))).toEqual([]);
  });
});
