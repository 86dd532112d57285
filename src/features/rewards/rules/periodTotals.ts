import type { CardPeriod } from '../../../model/cardPeriod';
import { isInRange, type DateRange, type IsoDate } from '../../../model/dates';
import { getPeriodRange, type CardCalendar } from '../../cards/rules/periods';

/** A cap or a milestone. */
interface PeriodicLimit {
  id: string;
  period: CardPeriod;
}

interface Counter {
  range: DateRange;
  total: number;
}

/** A running total for each cap or milestone in each of its periods. A total is never negative. */
interface PeriodTotals {
  getTotal: (limit: PeriodicLimit, date: IsoDate) => number;
  addToTotal: (limit: PeriodicLimit, date: IsoDate, change: number) => void;
}

export function createPeriodTotals(calendar: CardCalendar): PeriodTotals {
  const countersById = new Map<string, Counter[]>();

  function getCounter({ id, period }: PeriodicLimit, date: IsoDate): Counter {
    const counters = countersById.get(id) ?? [];
    const existing = counters.find(({ range }) => isInRange(date, range));
    if (existing) return existing;
    const counter = { range: getPeriodRange(period, date, calendar), total: 0 };
    // Dates arrive in order, so the newest counter is the likeliest match.
    countersById.set(id, [counter, ...counters]);
    return counter;
  }

  return {
    getTotal: (limit, date) => getCounter(limit, date).total,
    addToTotal(limit, date, change) {
      const counter = getCounter(limit, date);
      counter.total = Math.max(counter.total + change, 0);
    },
  };
}
