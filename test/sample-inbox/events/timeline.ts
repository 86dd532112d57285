import { range } from 'es-toolkit';

import {
  addDays,
  addMonths,
  addMonthsToDate,
  getMonth,
  getStartOfDay,
  HOUR_MS,
  toLedgerDate,
  type Instant,
  type IsoDate,
} from '../../../src/model/dates';
import { convertRupeesToPaise } from '../../../src/model/money';
import type { Random } from '../random';
import type { Notice, Payment, SampleEvent } from './event';

type PaymentDetails = Pick<Payment, 'account' | 'payee'> & Partial<Payment> & { rupees: number };

/** The period of the inbox, and the builders of events at a random time within an hour of a day. */
export function createTimeline(now: Instant, monthCount: number, random: Random) {
  const today = toLedgerDate(now);
  // The margin keeps every message inside a scan of `monthCount` months that starts days later.
  const startDate = addDays(addMonthsToDate(today, -monthCount), 7);
  const startTime = getStartOfDay(startDate);
  const pickTime = (date: IsoDate, hour: number) =>
    getStartOfDay(date) + hour * HOUR_MS + random.pickInteger(0, HOUR_MS - 1);

  return {
    random,
    today,
    startDate,
    /** Oldest first, ending with the current month. */
    months: range(-monthCount, 1).map((offset) => addMonths(getMonth(today), offset)),
    getPastDate: (ageDays: number) => addDays(today, -ageDays),
    includesEvent: ({ occurredAt }: SampleEvent) => occurredAt >= startTime && occurredAt <= now,
    /** Builds a purchase, unless `details` has another `kind` and `direction`. */
    createPayment: (
      date: IsoDate,
      hour: number,
      { rupees, ...details }: PaymentDetails,
    ): Payment => ({
      type: 'payment',
      occurredAt: pickTime(date, hour),
      direction: 'debit',
      kind: 'purchase',
      amount: convertRupeesToPaise(rupees),
      ref: random.pickDigits(12),
      ...details,
    }),
    createNotice: (
      date: IsoDate,
      hour: number,
      details: Omit<Notice, 'type' | 'occurredAt'>,
    ): Notice => ({
      type: 'notice',
      occurredAt: pickTime(date, hour),
      ...details,
    }),
  };
}

export type Timeline = ReturnType<typeof createTimeline>;
