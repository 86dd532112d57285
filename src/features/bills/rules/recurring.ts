import { groupBy, sortBy } from 'es-toolkit';

import type { CategoryId } from '../../../model/categories';
import { addMonthsToDate, countDaysBetween, type IsoDate } from '../../../model/dates';
import { toPaise, type Paise } from '../../../model/money';
import { draftBillFromSeries, type BillDraft, type SamplePayment } from './billDraft';
import { addIntervals, createSchedule, getIntervalDays, MONTHLY } from './schedule';
import { findSeries, mapConsecutive, type Series } from './series';

const MIN_PAYMENT_COUNT = 3;
/** Shops and restaurants are visited at equal intervals by chance, so they need more payments. */
const MIN_EVERYDAY_PAYMENT_COUNT = 5;
/** A series whose last payment is older than this many intervals has ended. */
const MAX_IDLE_INTERVAL_COUNT = 1.5;
/** A price in dollars moves this much with the exchange rate. */
const STEADY_PRICE_RATIO = 1.03;
const MIN_STEADY_PRICE_SHARE = 0.6;

const VARIABLE_BILL_CATEGORIES: readonly CategoryId[] = [
  'utilities',
  'rent',
  'insurance',
  'education',
  'loans',
];
const EVERYDAY_CATEGORIES: readonly CategoryId[] = [
  'dining',
  'grocery',
  'online',
  'shopping',
  'transport',
  'travel',
];
const EXCLUDED_CATEGORIES: readonly CategoryId[] = ['cash', 'fuel', 'wallet'];

export interface Purchase extends SamplePayment {
  id: string;
}

interface PriceRise {
  date: IsoDate;
  previousAmount: Paise;
}

export interface RecurringPayment {
  /** Stays the same as payments are added. */
  id: string;
  latest: Purchase;
  nextDate: IsoDate;
  monthlyCost: Paise;
  /** The last change of a steady price, if it was a rise in the past year. */
  priceRise: PriceRise | null;
  draft: BillDraft;
}

function listPriceChanges(payments: readonly Purchase[]) {
  return mapConsecutive(payments, (previous, next) => ({
    date: next.date,
    previousAmount: previous.amount,
    ratio: next.amount / previous.amount,
  })).filter(({ ratio }) => Math.max(ratio, 1 / ratio) > STEADY_PRICE_RATIO);
}

function hasSteadyPrice(payments: readonly Purchase[]): boolean {
  return 1 - listPriceChanges(payments).length / (payments.length - 1) >= MIN_STEADY_PRICE_SHARE;
}

function findPriceRise(payments: readonly Purchase[], today: IsoDate): PriceRise | null {
  const change = listPriceChanges(payments).at(-1);
  if (!change || !hasSteadyPrice(payments)) return null;
  const { date, previousAmount, ratio } = change;
  return ratio > 1 && date > addMonthsToDate(today, -12) ? { date, previousAmount } : null;
}

function getMinPaymentCount({ cadence }: Series<Purchase>, history: readonly Purchase[]): number {
  const category = history.at(-1)?.category ?? 'other';
  if (EVERYDAY_CATEGORIES.includes(category)) return MIN_EVERYDAY_PAYMENT_COUNT;
  // History holds only two yearly payments, and two among many can be a year apart by chance.
  const isYearly = cadence.unit === 'month' && cadence.interval === 12;
  return isYearly && (history.length === 2 || category === 'insurance') ? 2 : MIN_PAYMENT_COUNT;
}

/** `history` holds all purchases at the merchant of `series`. */
function toRecurringPayment(
  series: Series<Purchase>,
  history: readonly Purchase[],
  today: IsoDate,
): RecurringPayment | null {
  const { payments, cadence } = series;
  const latest = payments.at(-1);
  if (!latest || payments.length < getMinPaymentCount(series, history)) return null;
  if (countDaysBetween(latest.date, today) > getIntervalDays(cadence) * MAX_IDLE_INTERVAL_COUNT)
    return null;
  const canPriceVary = VARIABLE_BILL_CATEGORIES.includes(latest.category);
  if (!canPriceVary && !hasSteadyPrice(payments)) return null;

  const draft = draftBillFromSeries(latest, series, today);
  const { schedule } = draft;
  return {
    id: [latest.merchant, schedule.interval, schedule.unit].join(':'),
    latest,
    nextDate: addIntervals(createSchedule(schedule, latest.date), latest.date, 1),
    monthlyCost: toPaise((latest.amount * getIntervalDays(MONTHLY)) / getIntervalDays(schedule)),
    priceRise: findPriceRise(payments, today),
    draft: canPriceVary || draft.type !== 'other' ? draft : { ...draft, type: 'subscription' },
  };
}

/** Finds the subscriptions and bills in `purchases`, which are in date order. Soonest first. */
export function detectRecurringPayments(
  purchases: readonly Purchase[],
  today: IsoDate,
): RecurringPayment[] {
  const candidates = purchases.filter(({ category }) => !EXCLUDED_CATEGORIES.includes(category));
  const recurringPayments = Object.values(groupBy(candidates, ({ merchant }) => merchant)).flatMap(
    (history) =>
      findSeries(history)
        .flatMap((series) => toRecurringPayment(series, history, today) ?? [])
        .map((payment, index) => ({ ...payment, id: `${payment.id}:${index}` })),
  );
  return sortBy(recurringPayments, ['nextDate']);
}
