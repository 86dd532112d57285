import type { DateOrder, DateParts } from '../values/dateText';

export interface DateOrderDecision {
  order: DateOrder;
  /** `irrelevant` when both orders give the same dates, as with named months. */
  basis: 'file' | 'assumed' | 'irrelevant';
}

const MONTHS_PER_YEAR = 12;

/** A number above 12 can only be a day. The majority decides, so one mistyped date cannot. */
function findProvenOrder(dates: readonly DateParts[]): DateOrder | null {
  const dayFirstCount = dates.filter(({ first }) => Number(first) > MONTHS_PER_YEAR).length;
  const monthFirstCount = dates.filter(({ second }) => Number(second) > MONTHS_PER_YEAR).length;
  if (dayFirstCount + monthFirstCount === 0) return null;
  return monthFirstCount > dayFirstCount ? 'monthFirst' : 'dayFirst';
}

/** `summaryDates` are the statement's own dates, such as its period, which share the rows' format. */
export function inferDateOrder(
  rowDates: readonly DateParts[],
  summaryDates: readonly DateParts[],
  isInPeriod: (date: DateParts, order: DateOrder) => boolean,
): DateOrderDecision {
  const provenOrder = findProvenOrder(rowDates) ?? findProvenOrder(summaryDates);
  const isRelevant = rowDates.some(
    ({ first, second }) => first && Number(first) !== Number(second),
  );
  if (!isRelevant) return { order: provenOrder ?? 'dayFirst', basis: 'irrelevant' };
  if (provenOrder) return { order: provenOrder, basis: 'file' };

  const [order, otherOrder] = (['dayFirst', 'monthFirst'] as const).filter((candidate) =>
    rowDates.every((date) => isInPeriod(date, candidate)),
  );
  return order && !otherOrder ? { order, basis: 'file' } : { order: 'dayFirst', basis: 'assumed' };
}
