import { groupBy, median, minBy, range, sortBy } from 'es-toolkit';

import { addMonths, getMonth } from '../../../model/dates';
import type { Bill } from '../../../model/records/bill';
import { BILL_TYPES } from '../data/billTypes';
import { hasRupeeAmount, type DatedAmount, type Payment } from './billFacts';
import type { Payee } from './payee';

const MAX_METER_COUNT = 4;

function getMonthOfYear(dateOrMonth: string): string {
  return dateOrMonth.slice(5, 7);
}

function getRatio(first: number, second: number): number {
  return Math.max(first / second, second / first);
}

/**
 * Splits one provider's `payments`, which are in date order, by meter. The season moves all meters
 * together, so the small one's summer can exceed the large one's winter, but within a month their
 * order holds. Empty unless the usual month has several payments.
 */
export function splitByMeter<Item extends DatedAmount>(payments: readonly Item[]): Item[][] {
  const months = Object.values(groupBy(payments, ({ date }) => getMonth(date)));
  const meterCount = Math.ceil(median(months.map(({ length }) => length)));
  if (months.length === 0 || meterCount < 2 || meterCount > MAX_METER_COUNT) return [];

  const meters = range(meterCount).map((): Item[] => []);
  const findNearestMeter = ({ amount }: Item) =>
    minBy(
      meters.filter(({ length }) => length > 0),
      (meter) => getRatio(amount, meter.at(-1)?.amount ?? amount),
    );
  for (const monthPayments of months) {
    for (const [index, payment] of sortBy(monthPayments, ['amount']).entries()) {
      const meter = monthPayments.length === meterCount ? meters[index] : findNearestMeter(payment);
      meter?.push(payment);
    }
  }
  return meters.map((meter) => sortBy(meter, ['date']));
}

/** The ids of the payments for the meter whose amounts fit `bill`, where its provider has several. */
export function listMeterPaymentIds(
  bill: Bill,
  payee: Payee,
  payments: readonly Payment[],
): string[] {
  if (BILL_TYPES[bill.type].pricing !== 'metered') return [];
  // The entered amount belongs to the time of year at which it was entered.
  const entryMonth = getMonth(bill.amountEditedOn ?? bill.schedule.firstDueDate);
  const seasonMonths = [entryMonth, addMonths(entryMonth, -1)].map(getMonthOfYear);

  function getMismatch(meter: readonly DatedAmount[]): number {
    const inSeason = meter.filter(({ date }) => seasonMonths.includes(getMonthOfYear(date)));
    const samples = inSeason.length > 0 ? inSeason : meter;
    return Math.min(...samples.map(({ amount }) => getRatio(amount, bill.expectedAmount)));
  }

  const meters = splitByMeter(payments.filter(payee.isNamedBy).filter(hasRupeeAmount));
  return minBy(meters, getMismatch)?.map(({ id }) => id) ?? [];
}
