import { sortBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { addDays, type IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import type { Payment } from '../rules/billFacts';
import { selectPayments } from './selectPayments';

const LINK_WINDOW_DAYS = 45;
const CLOSEST_PAYMENT_COUNT = 40;

/** The utility payments around `dueDate`, and the purchases nearest to `amount`. Closest first. */
export async function listLinkablePayments(
  reader: Reader,
  dueDate: IsoDate,
  amount: Paise,
): Promise<Payment[]> {
  const sql = `SELECT rowid FROM transactions INDEXED BY transactions_byDate
    WHERE date BETWEEN ? AND ? AND direction = 'debit'`;
  const range = [addDays(dueDate, -LINK_WINDOW_DAYS), addDays(dueDate, LINK_WINDOW_DAYS)];
  const payments = await selectPayments(reader, [
    { sql: `${sql} AND category = 'utilities'`, params: range },
    {
      sql: `SELECT * FROM (${sql} ORDER BY ABS(amount - ?) LIMIT ?)`,
      params: [...range, amount, CLOSEST_PAYMENT_COUNT],
    },
  ]);
  return sortBy(payments, [(payment) => Math.abs((payment.amount ?? amount) - amount)]);
}
