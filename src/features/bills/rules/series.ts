import { minBy, sortBy, sum, zipWith } from 'es-toolkit';

import { countDaysBetween, type IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import { getIntervalDays, type Cadence } from './schedule';

const CADENCES: readonly Cadence[] = [
  ...[1, 2, 3, 6, 12].map((interval) => ({ unit: 'month', interval }) as const),
  ...[28, 56, 84].map((interval) => ({ unit: 'day', interval }) as const),
];
/** A bill is paid on any day before it is due. A prepaid plan is recharged as it ends. */
const MAX_GAP_ERROR_DAYS = { month: 8, day: 3 };
const MIN_REGULAR_GAP_SHARE = 0.75;
/** Sorted amounts that are further apart than this ratio belong to different series. */
const MAX_NEIGHBOUR_AMOUNT_RATIO = 1.35;

export interface DatedAmount {
  date: IsoDate;
  amount: Paise;
}

export interface Series<Item extends DatedAmount> {
  cadence: Cadence;
  /** Oldest first. */
  payments: Item[];
}

export function mapConsecutive<Item, Result>(
  items: readonly Item[],
  mapPair: (previous: Item, next: Item) => Result,
): Result[] {
  return zipWith(items.slice(0, -1), items.slice(1), mapPair);
}

function findCadence(payments: readonly DatedAmount[]): Cadence | undefined {
  const gaps = mapConsecutive(payments, (previous, next) =>
    countDaysBetween(previous.date, next.date),
  );
  if (gaps.length === 0) return undefined;
  const fits = CADENCES.map((cadence) => {
    const intervalDays = getIntervalDays(cadence);
    return { cadence, errors: gaps.map((gap) => Math.abs(gap - intervalDays)) };
  }).filter(({ cadence, errors }) => {
    const regularGapCount = errors.filter(
      (error) => error <= MAX_GAP_ERROR_DAYS[cadence.unit],
    ).length;
    return regularGapCount >= gaps.length * MIN_REGULAR_GAP_SHARE;
  });
  return minBy(fits, ({ errors }) => sum(errors))?.cadence;
}

function splitByAmount<Item extends DatedAmount>(payments: readonly Item[]): Item[][] {
  const clusters: Item[][] = [];
  let previousAmount = 0;
  for (const payment of sortBy(payments, ['amount'])) {
    if (payment.amount > previousAmount * MAX_NEIGHBOUR_AMOUNT_RATIO) clusters.push([]);
    clusters.at(-1)?.push(payment);
    previousAmount = payment.amount;
  }
  return clusters.map((cluster) => sortBy(cluster, ['date']));
}

/**
 * Finds the regular series in one merchant's `payments`, which are in date order: all of them,
 * else each group of similar amounts, as with two meters or two plans.
 */
export function findSeries<Item extends DatedAmount>(payments: Item[]): Series<Item>[] {
  const toSeries = (candidates: Item[]) => {
    const cadence = findCadence(candidates);
    return cadence ? [{ cadence, payments: candidates }] : [];
  };
  const wholeSeries = toSeries(payments);
  return wholeSeries.length > 0 ? wholeSeries : splitByAmount(payments).flatMap(toSeries);
}
