import { memoize } from 'es-toolkit';

import type { AppContext } from '../../db/appContext';
import type { Reader } from '../../db/reader';
import type { DateRange } from '../../model/dates';
import { yieldToEventLoop, type WorkOptions } from '../../model/progress';
import type { Transaction } from '../../model/records/transaction';
import { UserError } from '../../model/userError';
import { getTransactionTotal } from '../ledger/queries/getTransactionTotal';
import { listCategories } from '../ledger/queries/listCategories';
import { listTransactionRewards } from '../rewards/queries/listTransactionRewards';
import { deliverFile, type DeliveryResult, type FileDestination } from './deliverFile';
import { formatLedgerCsvRows, LEDGER_CSV_HEADER } from './rules/ledgerCsv';

const ROWS_PER_CHUNK = 500;

function mapNamesById(items: readonly { id: string; name: string }[]): Map<string, string> {
  return new Map(items.map(({ id, name }) => [id, name]));
}

/** One year of `range` at a time, since the rewards of ten years would block the UI for seconds. */
async function mapRewardValues(reader: Reader, range: DateRange, year: string) {
  const rewards = await listTransactionRewards(reader, {
    start: range.start.startsWith(year) ? range.start : `${year}-01-01`,
    end: range.end.startsWith(year) ? range.end : `${year}-12-31`,
  });
  return new Map(rewards.map(({ transactionId, value }) => [transactionId, value]));
}

async function* generateCsvText(
  reader: Reader,
  range: DateRange,
  options: WorkOptions,
): AsyncIterable<string> {
  const { count: totalCount } = await getTransactionTotal(reader, { dateRange: range });
  const accountNames = mapNamesById(await reader.findRecords('accounts'));
  const categoryNames = mapNamesById(await listCategories(reader));
  const getRewardValues = memoize((year: string) => mapRewardValues(reader, range, year));
  const selectAfter = ({ date, occurredAt, id }: Pick<Transaction, 'date' | 'occurredAt' | 'id'>) =>
    reader.selectRecords(
      'transactions',
      `WHERE (date, occurredAt, id) > (?, ?, ?) AND date <= ? AND status != 'discarded'
       ORDER BY date, occurredAt, id LIMIT ?`,
      [date, occurredAt, id, range.end, ROWS_PER_CHUNK],
    );

  yield LEDGER_CSV_HEADER;
  let writtenCount = 0;
  let transactions = await selectAfter({ date: range.start, occurredAt: -1, id: '' });
  for (let last = transactions.at(-1); last; last = transactions.at(-1)) {
    const rows = [];
    for (const transaction of transactions) {
      const rewardValues = await getRewardValues(transaction.date.slice(0, 4));
      rows.push({
        transaction,
        accountName: accountNames.get(transaction.accountId) ?? '',
        categoryName: categoryNames.get(transaction.category) ?? '',
        rewardValue: rewardValues.get(transaction.id) ?? null,
      });
    }
    yield formatLedgerCsvRows(rows);
    writtenCount += transactions.length;
    await yieldToEventLoop(options, writtenCount / totalCount);
    transactions = await selectAfter(last);
  }
}

/** Writes the transactions of `range` as CSV, oldest first, without the discarded ones. */
export async function exportLedger(
  { database, device }: AppContext,
  {
    range,
    destination,
    ...options
  }: WorkOptions & { range: DateRange; destination: FileDestination },
): Promise<DeliveryResult> {
  const { count } = await database.read((reader) =>
    getTransactionTotal(reader, { dateRange: range }),
  );
  if (count === 0) throw new UserError('There are no transactions between these dates.');
  const file = {
    name: `ledger-${range.start}-to-${range.end}.csv`,
    mimeType: 'text/csv',
    textChunks: database.readChunks((reader) => generateCsvText(reader, range, options)),
  };
  return deliverFile(device.files, file, destination);
}
