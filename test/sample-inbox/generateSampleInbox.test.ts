import { sortBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { updateSettings } from '../../src/db/settings';
import { listCardsWithDues } from '../../src/features/cards/queries/listCardsWithDues';
import { getAccountBalances } from '../../src/features/ledger/queries/getAccountBalances';
import { listAccounts } from '../../src/features/ledger/queries/listAccounts';
import { listBalanceGaps } from '../../src/features/ledger/queries/listBalanceGaps';
import { scanHistory } from '../../src/features/sms/inbox/scanHistory';
import { countDaysBetween, toLedgerDate } from '../../src/model/dates';
import { DEFAULT_START_TIME } from '../fakes/fakeClock';
import { createTestApp } from '../support/createTestApp';
import { HDFC_CARD, SALARY_ACCOUNT } from './data/accounts';
import { isPayment } from './events/event';
import { generateSampleInbox } from './generateSampleInbox';

async function scanSampleInbox(monthCount: number, startTime = DEFAULT_START_TIME) {
  const inbox = generateSampleInbox(startTime, { monthCount });
  const app = await createTestApp({ startTime });
  app.phone.addInboxMessages(inbox.messages);
  await app.database.write((writer) => updateSettings(writer, 'sms', { areBillersEnabled: true }));
  await scanHistory(app.context, { monthCount });
  return { app, ...inbox };
}

describe('generateSampleInbox', () => {
  it('gives the same messages for the same seed', () => {
    const generateMessages = () =>
      generateSampleInbox(DEFAULT_START_TIME, { monthCount: 2 }).messages;
    expect(generateMessages()).toEqual(generateMessages());
  });

  it.each([
    { monthCount: 12, alertCount: 400 },
    { monthCount: 3, alertCount: 2_000 },
  ])('gives exactly $alertCount alerts in $monthCount months', (options) => {
    const { events } = generateSampleInbox(DEFAULT_START_TIME, options);
    expect(events.filter(isPayment)).toHaveLength(options.alertCount);
  });

  it('rejects an alertCount below the count of fixed payments', () => {
    expect(() => generateSampleInbox(DEFAULT_START_TIME, { alertCount: 100 })).toThrow(RangeError);
  });
});

describe('a scan of the sample inbox', () => {
  it('records each payment once, with its amount, kind and category', async () => {
    const { app, events } = await scanSampleInbox(24);
    const transactions = await app.database.read((reader) =>
      reader.selectRecords('transactions', ''),
    );
    expect(sortBy(transactions, [({ sources }) => sources[0]?.occurredAt])).toMatchObject(
      events
        .filter(isPayment)
        .map(({ amount, category, direction, foreign, kind, occurredAt }) => ({
          date: toLedgerDate(occurredAt),
          direction,
          kind,
          ...(foreign ? { foreign } : { amount }),
          ...(category ? { category } : {}),
        })),
    );
  });

  it('keeps each notice, and nothing of codes, promotions and personal texts', async () => {
    const { app, events } = await scanSampleInbox(3);
    const notices = await app.database.read((reader) =>
      reader.selectRecords('notices', 'ORDER BY observedAt'),
    );
    const expectedKinds = events
      .flatMap((event) => (isPayment(event) ? [] : event.expectedKind))
      .filter((kind) => kind !== 'ignored');
    expect(notices.map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  it('ends with the balance of each account', async () => {
    const { app, closingBalances } = await scanSampleInbox(3);
    const balances = await app.runQuery(getAccountBalances);
    expect(
      Object.fromEntries(
        balances.map(({ account, balance }) => [account.digits[0], balance?.amount ?? null]),
      ),
    ).toEqual({
      ...Object.fromEntries([...closingBalances].map(([{ digits }, amount]) => [digits, amount])),
      // This issuer's alerts never state the available limit.
      [HDFC_CARD.digits]: null,
    });
  });

  it('finds the unreported payments as the only balance gap', async () => {
    const { app } = await scanSampleInbox(3);
    const gaps = [];
    for (const account of await app.runQuery(listAccounts)) {
      const accountGaps = await app.runQuery(listBalanceGaps, account);
      gaps.push(...accountGaps.map(({ amount }) => [account.digits[0], amount]));
    }
    expect(gaps).toEqual([[SALARY_ACCOUNT.digits, -140_00]]);
  });

  it.each(['2027-01-15', '2027-03-01', '2027-04-16', '2028-02-29'])(
    'leaves no card late and one due within a week on %s',
    async (today) => {
      const { app } = await scanSampleInbox(4, Date.parse(today));
      const cards = await app.runQuery(listCardsWithDues, today);
      const daysUntilDue = cards.flatMap(({ dues }) =>
        dues.dueStatement ? countDaysBetween(today, dues.dueStatement.dueDate) : [],
      );
      expect(daysUntilDue).toEqual([4, 11, 17]);
    },
  );
});
