import { getToday } from '../../src/device/clock';
import { addBill } from '../../src/features/bills/actions/billActions';
import { getBillsOverview } from '../../src/features/bills/queries/getBillsOverview';
import { getBillsState } from '../../src/features/bills/queries/getBillsState';
import { createMonthlySchedule } from '../../src/features/bills/rules/schedule';
import { identifyMerchant } from '../../src/features/merchants/rules/identifyMerchant';
import { getStartOfDay, HOUR_MS } from '../../src/model/dates';
import { createId } from '../../src/model/identifiers';
import { createTestApp } from './createTestApp';
import { buildTransaction } from './records';

function getNoon(date: string) {
  return getStartOfDay(date) + 12 * HOUR_MS;
}

/** A test app with shortcuts for bills. The default bill is TNEB, ₹2,000, due on the 20th. */
export async function createBillsApp(startDate: string) {
  const app = await createTestApp({ startTime: getNoon(startDate) });
  const { context, database, phone } = app;
  const runQuery = (query) => app.runQuery(query, getToday(phone.device.clock));

  /** Finds a bill by its nickname, which is empty by default. */
  async function getBill(nickname = '') {
    const { bills } = await runQuery(getBillsState);
    return bills.find(({ bill }) => bill.nickname === nickname);
  }

  return {
    context,
    phone,
    runQuery,
    getBill,
    getOverview: () => runQuery(getBillsOverview),
    setToday: (date: string) => phone.setTime(getNoon(date)),

    async getPeriod(month: string, nickname = '') {
      const { periods } = await getBill(nickname);
      return periods.find(({ scheduledDate }) => scheduledDate.startsWith(month));
    },

    addBill: ({ dueDay = 20, ...fields } = {}) =>
      addBill(context, {
        provider: 'TNEB',
        nickname: '',
        consumerNo: '',
        type: 'electricity',
        schedule: createMonthlySchedule(dueDay, getToday(phone.device.clock)),
        expectedAmount: 2000_00,
        tolerancePct: 20,
        accountId: null,
        ...fields,
      }),

    async addPayment(
      date: string,
      amount: number | null,
      { description = 'TNEB', ...fields } = {},
    ) {
      const { name, category, providerId } = identifyMerchant(description);
      const transaction = buildTransaction({
        date,
        amount,
        description,
        merchant: name,
        category: category ?? 'other',
        providerId,
        ...fields,
      });
      await database.write((writer) => writer.upsertRecords('transactions', [transaction]));
      return transaction;
    },

    addNotice: (date: string, fields) =>
      database.write((writer) =>
        writer.insertRecords('notices', [
          {
            id: createId(),
            accountId: null,
            observedAt: getNoon(date),
            origin: 'sms',
            importId: null,
            dueDate: null,
            ...fields,
          },
        ]),
      ),
  };
}
