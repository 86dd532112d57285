import { sortBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { CategoryId } from '../../../model/categories';
import { addDays, type IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import { listEntries, type AgendaEntry } from '../rules/agenda';
import type { Payment } from '../rules/billFacts';
import { getBillsState } from './getBillsState';
import { selectPayments } from './selectPayments';

const LINK_WINDOW_DAYS = 45;
const CLOSEST_PAYMENT_COUNT = 40;

interface LinkablePayment extends Payment {
  /** The period that the payment settles now, and would leave. */
  currentEntry: AgendaEntry | null;
}

/** The utility payments near `dueDate` and the purchases closest to `amount`, likeliest first. */
export async function listLinkablePayments(
  reader: Reader,
  { dueDate, amount, category }: { dueDate: IsoDate; amount: Paise; category: CategoryId },
  today: IsoDate,
): Promise<LinkablePayment[]> {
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
  const entries = listEntries((await getBillsState(reader, today)).bills);
  const linkablePayments = payments.map((payment) => ({
    ...payment,
    currentEntry: entries.find(({ period }) => period.payment?.id === payment.id) ?? null,
  }));
  return sortBy(linkablePayments, [
    ({ currentEntry }) => currentEntry !== null,
    (payment) => payment.category !== category && payment.category !== 'other',
    (payment) => Math.abs((payment.amount ?? amount) - amount),
  ]);
}
