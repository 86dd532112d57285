import { updateCard } from '../../src/features/cards/actions/updateCard';
import { getCardDetail } from '../../src/features/cards/queries/getCardDetail';
import { getStartOfDay, HOUR_MS, type IsoDate } from '../../src/model/dates';
import { createId } from '../../src/model/identifiers';
import type { Account } from '../../src/model/records/account';
import type { Card } from '../../src/model/records/card';
import { noticeSchema, type NoticeOfKind } from '../../src/model/records/notice';
import { createTestApp } from './createTestApp';
import { buildAccount, buildTransaction } from './records';

/** Lets a test give amounts as plain numbers. The database validates the values. */
type Overrides<Fields> = Partial<Record<keyof Fields, unknown>>;
type TransactionOverrides = Parameters<typeof buildTransaction>[0];

/** A test app with one card, added on 1 March 2026, whose statement day is 10. */
export async function createCardFixture(terms: Overrides<Card> = {}) {
  const app = await createTestApp({ startTime: getStartOfDay('2026-03-01') });

  async function addCard(accountFields: Partial<Account>, cardTerms: Overrides<Card> = {}) {
    const account = buildAccount({ createdAt: getStartOfDay('2026-03-01'), ...accountFields });
    await app.database.write(async (writer) => {
      await writer.insertRecords('accounts', [account]);
      await updateCard(writer, account.id, { statementDay: 10, ...(cardTerms as Partial<Card>) });
    });
    return account.id;
  }

  function addTransaction(date: IsoDate, amount: number | null, overrides?: TransactionOverrides) {
    const transaction = buildTransaction({ date, amount, ...overrides });
    return app.database.write((writer) => writer.insertRecords('transactions', [transaction]));
  }

  const cardId = await addCard({}, terms);
  return {
    app,
    cardId,
    addCard,
    addPurchase: addTransaction,
    addPayment: (date: IsoDate, amount: number) =>
      addTransaction(date, amount, { direction: 'credit', kind: 'cardPayment' }),
    addRefund: (date: IsoDate, amount: number, overrides?: TransactionOverrides) =>
      addTransaction(date, amount, { direction: 'credit', kind: 'refund', ...overrides }),
    /** The message arrives at 10:00, before the transactions of that date. */
    addStatementNotice(arrivalDate: IsoDate, fields: Overrides<NoticeOfKind<'statement'>>) {
      const notice = noticeSchema.assert({
        id: createId(),
        kind: 'statement',
        accountId: cardId,
        observedAt: getStartOfDay(arrivalDate) + 10 * HOUR_MS,
        origin: 'sms',
        importId: null,
        isReminder: false,
        statementDate: null,
        dueDate: null,
        totalDue: null,
        minimumDue: null,
        creditLimit: null,
        ...fields,
      });
      return app.database.write((writer) => writer.insertRecords('notices', [notice]));
    },
    getDetail: async (today: IsoDate) => (await app.runQuery(getCardDetail, cardId, today))!,
  };
}
