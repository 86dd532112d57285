import { type } from 'arktype';

import type { AppContext } from '../../src/db/appContext';
import type { Reader } from '../../src/db/reader';
import { discardTransactions } from '../../src/features/ledger/actions/reviewTransactions';
import { getAccountBalances } from '../../src/features/ledger/queries/getAccountBalances';
import { getSpendBreakdown } from '../../src/features/ledger/queries/getSpendBreakdown';
import { getTransactionTotal } from '../../src/features/ledger/queries/getTransactionTotal';
import type { FakePhone } from '../../test/fakes/fakePhone';
import type { ReplayPlugin } from './replayPlugin';

const smsSchema = type({ sender: 'string', body: 'string' });
const discardSchema = type({ amount: 'number.integer' });
const ALL_DATES = { start: '0000-01-01', end: '9999-12-31' };

async function discardLatest(context: AppContext, payload: unknown): Promise<void> {
  const { amount } = discardSchema.assert(payload);
  const [latest] = await context.database.read((reader) =>
    reader.selectRecords(
      'transactions',
      "WHERE amount = ? AND status != 'discarded' ORDER BY occurredAt DESC LIMIT 1",
      [amount],
    ),
  );
  if (!latest) throw new Error(`no transaction has amount ${amount}`);
  await discardTransactions(context, [latest.id]);
}

async function getSummary(reader: Reader) {
  const balances = await getAccountBalances(reader);
  const months = await getSpendBreakdown(reader, ALL_DATES, 'month');
  const bankBalances = balances.flatMap(({ account, balance }) =>
    account.type === 'bank' && balance
      ? account.digits.map((digits) => [digits, balance.amount] as const)
      : [],
  );
  return {
    accounts: balances.filter(({ account }) => ['bank', 'card'].includes(account.type)).length,
    transactions: (await getTransactionTotal(reader, {})).count,
    spend: Object.fromEntries(months.map(({ key, amount }) => [key, amount])),
    balance: Object.fromEntries(bankBalances),
  };
}

/** Messages arrive at `phone`, which hands them to the app's background task. */
export function createLedgerPlugin(phone: Pick<FakePhone, 'deliverSms'>): ReplayPlugin {
  return {
    eventHandlers: {
      sms: (_context, payload) => phone.deliverSms(smsSchema.assert(payload)),
      discard: discardLatest,
    },
    getSummary,
  };
}
