import { sortBy, uniqBy } from 'es-toolkit';

import { addDays, getMonth, getMonthRange, type IsoDate } from '../../../model/dates';
import { sumPaise, type Paise } from '../../../model/money';
import type { Bill } from '../../../model/records/bill';
import { isUnpaid, type ResolvedBill, type ResolvedPeriod } from './resolveBill';

const DUE_SOON_DAYS = 7;

export interface AgendaEntry {
  bill: Bill;
  period: ResolvedPeriod;
}

/** Each list is in order of due date. */
export interface Agenda {
  /** What is unpaid and due by the end of the month, earlier months included. */
  leftToPay: Paise;
  /** Overdue, awaiting confirmation, due this month or due soon. */
  open: AgendaEntry[];
  settled: AgendaEntry[];
  /** The next period of each bill that has none in the lists above. */
  later: AgendaEntry[];
}

export function isDueSoon(dueDate: IsoDate, today: IsoDate): boolean {
  return dueDate <= addDays(today, DUE_SOON_DAYS);
}

export function listEntries(bills: readonly ResolvedBill[]): AgendaEntry[] {
  const entries = bills
    .filter(({ bill }) => bill.active)
    .flatMap(({ bill, periods }) => periods.map((period) => ({ bill, period })));
  return sortBy(entries, [({ period }) => period.dueDate, ({ bill }) => bill.provider]);
}

export function buildAgenda(bills: readonly ResolvedBill[], today: IsoDate): Agenda {
  const month = getMonth(today);
  const monthEnd = getMonthRange(month).end;
  const entries = listEntries(bills);
  const unpaid = entries.filter(({ period }) => isUnpaid(period));
  const open = entries.filter(
    ({ period }) =>
      period.status === 'confirm' ||
      (isUnpaid(period) && (period.dueDate <= monthEnd || isDueSoon(period.dueDate, today))),
  );
  const settled = entries.filter(
    (entry) => getMonth(entry.period.dueDate) === month && !open.includes(entry),
  );
  const listedBills = new Set([...open, ...settled].map(({ bill }) => bill));
  return {
    leftToPay: sumPaise(
      unpaid.filter(({ period }) => period.dueDate <= monthEnd).map(({ period }) => period.amount),
    ),
    open,
    settled,
    later: uniqBy(unpaid, ({ bill }) => bill).filter(({ bill }) => !listedBills.has(bill)),
  };
}

/** The periods of `siblings`, in the same month, that could trade payments with `period`. */
export function listSwapCandidates(
  period: ResolvedPeriod,
  siblings: readonly ResolvedBill[],
): AgendaEntry[] {
  if (!period.payment) return [];
  return listEntries(siblings).filter(
    ({ period: other }) =>
      getMonth(other.dueDate) === getMonth(period.dueDate) &&
      (other.payment !== null || isUnpaid(other)),
  );
}
