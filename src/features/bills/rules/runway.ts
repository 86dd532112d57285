import { meanBy, orderBy, range } from 'es-toolkit';

import {
  addMonths,
  getMonth,
  getMonthRange,
  type IsoDate,
  type IsoMonth,
} from '../../../model/dates';
import { sumPaise, toPaise, type Paise } from '../../../model/money';
import type { Bill } from '../../../model/records/bill';
import { findLastYearAmount } from './expectedAmount';
import type { ResolvedBill } from './resolveBill';
import { addIntervals } from './schedule';

const RUNWAY_MONTH_COUNT = 12;
const PEAK_RATIO = 1.25;

interface ProjectedPayment {
  bill: Bill;
  dueDate: IsoDate;
  amount: Paise;
  basis: 'billed' | 'lastYear' | 'expected';
}

export interface RunwayMonth {
  month: IsoMonth;
  total: Paise;
  isPeak: boolean;
  /** Largest first. */
  payments: ProjectedPayment[];
}

export interface Runway {
  months: RunwayMonth[];
  total: Paise;
  mean: Paise;
}

function projectPayments(
  { bill, periods, expectedAmount }: ResolvedBill,
  today: IsoDate,
): ProjectedPayment[] {
  const { schedule } = bill;
  const lastPeriod = periods.at(-1);
  if (!bill.active || !lastPeriod) return [];

  function estimatePayment(dueDate: IsoDate): ProjectedPayment {
    const lastYearAmount = findLastYearAmount(bill, periods, dueDate);
    const basis = lastYearAmount === null ? 'expected' : 'lastYear';
    return { bill, dueDate, amount: lastYearAmount ?? expectedAmount, basis };
  }

  const payments = periods
    .filter(({ dueDate, status }) => dueDate > today && status !== 'nothingDue')
    .map(({ dueDate, amount, isEstimate }): ProjectedPayment =>
      isEstimate ? estimatePayment(dueDate) : { bill, dueDate, amount, basis: 'billed' },
    );
  const { end } = getMonthRange(addMonths(getMonth(today), RUNWAY_MONTH_COUNT));
  // A lapsed prepaid plan is taken to be recharged today.
  const hasLapsed = schedule.unit === 'day' && lastPeriod.status === 'overdue';
  let dueDate = addIntervals(schedule, hasLapsed ? today : lastPeriod.scheduledDate, 1);
  while (dueDate <= end) {
    payments.push(estimatePayment(dueDate));
    dueDate = addIntervals(schedule, dueDate, 1);
  }
  return payments;
}

/** The twelve months after the current one. */
export function buildRunway(bills: readonly ResolvedBill[], today: IsoDate): Runway {
  const allPayments = orderBy(
    bills.flatMap((bill) => projectPayments(bill, today)),
    ['amount'],
    ['desc'],
  );
  const months = range(1, RUNWAY_MONTH_COUNT + 1).map((offset) => {
    const month = addMonths(getMonth(today), offset);
    const payments = allPayments.filter(({ dueDate }) => getMonth(dueDate) === month);
    return { month, payments, total: sumPaise(payments.map(({ amount }) => amount)) };
  });
  const mean = meanBy(months, ({ total }) => total);
  return {
    months: months.map((month) => ({ ...month, isPeak: month.total > mean * PEAK_RATIO })),
    total: sumPaise(months.map(({ total }) => total)),
    mean: toPaise(mean),
  };
}
