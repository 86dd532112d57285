import { minBy, zipWith } from 'es-toolkit';

import type { CategoryId } from '../../../model/categories';
import { countDaysBetween } from '../../../model/dates';
import type { DatedAmount } from './billFacts';
import { splitByMeter } from './meters';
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

/** The total deviation of `gaps` from `cadence`, in days. Infinity when too few of them fit. */
function calculateGapError(gaps: readonly number[], cadence: Cadence): number {
  const intervalDays = getIntervalDays(cadence);
  const maxError = MAX_GAP_ERROR_DAYS[cadence.unit];
  const maxIrregularCount = gaps.length * (1 - MIN_REGULAR_GAP_SHARE);
  let irregularCount = 0;
  let totalError = 0;
  for (const gap of gaps) {
    const error = Math.abs(gap - intervalDays);
    if (error > maxError) irregularCount += 1;
    if (irregularCount > maxIrregularCount) return Infinity;
    totalError += error;
  }
  return totalError;
}

function findCadence(payments: readonly DatedAmount[]): Cadence | undefined {
  if (payments.length < 2) return undefined;
  const gaps = mapConsecutive(payments, (previous, next) =>
    countDaysBetween(previous.date, next.date),
  );
  const fittingCadences = CADENCES.filter((cadence) => calculateGapError(gaps, cadence) < Infinity);
  return minBy(fittingCadences, (cadence) => calculateGapError(gaps, cadence));
}

/** Each cluster keeps the order of `payments`. */
function splitByAmount<Item extends DatedAmount>(payments: readonly Item[]): Item[][] {
  const clusters: Item[][] = [];
  const clustersByAmount = new Map<number, Item[] | undefined>();
  let previousAmount = 0;
  for (const amount of payments.map((payment) => payment.amount).sort((a, b) => a - b)) {
    if (amount > previousAmount * MAX_NEIGHBOUR_AMOUNT_RATIO) clusters.push([]);
    clustersByAmount.set(amount, clusters.at(-1));
    previousAmount = amount;
  }
  for (const payment of payments) clustersByAmount.get(payment.amount)?.push(payment);
  return clusters;
}

function toSeries<Item extends DatedAmount>(payments: Item[]): Series<Item>[] {
  const cadence = findCadence(payments);
  return cadence ? [{ cadence, payments }] : [];
}

/**
 * Finds the regular series in one merchant's `payments`, which are in date order: all of them,
 * else each meter of a utility, else each group of similar amounts, as with two plans.
 */
export function findSeries<Item extends DatedAmount & { category: CategoryId }>(
  payments: Item[],
): Series<Item>[] {
  const wholeSeries = toSeries(payments);
  if (wholeSeries.length > 0) return wholeSeries;
  const meters = payments.at(-1)?.category === 'utilities' ? splitByMeter(payments) : [];
  const meterSeries = meters.flatMap(toSeries);
  return meterSeries.length > 1 ? meterSeries : splitByAmount(payments).flatMap(toSeries);
}
