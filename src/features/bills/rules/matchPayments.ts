import { sortBy } from 'es-toolkit';

import type { Payment } from './billFacts';
import type { Period } from './period';
import { proposeMatch, type Match } from './proposeMatch';
import type { Timeline } from './timeline';

function compareMatches(first: Match, second: Match): number {
  const differences = first.rank.map((value, index) => value - (second.rank[index] ?? 0));
  return differences.find((difference) => difference !== 0) ?? 0;
}

function listMatches(payment: Payment, timelines: readonly Timeline[]): Match[] {
  const numberedTimelines = timelines.filter(({ payee }) => payee.hasConsumerNoIn(payment.text));
  return (numberedTimelines.length > 0 ? numberedTimelines : timelines)
    .map((timeline) => proposeMatch(payment, timeline))
    .filter((match) => match !== null)
    .sort(compareMatches);
}

/**
 * Gives each payment to at most one period of `timelines`, which it mutates, and returns the rest.
 * A better match displaces an earlier one, whose payment then tries its other bills.
 */
export function matchPayments(
  payments: readonly Payment[],
  timelines: readonly Timeline[],
): Payment[] {
  const matchesByPeriod = new Map<Period, Match>();
  const unmatchedPayments: Payment[] = [];

  function isImprovement(match: Match): boolean {
    const currentMatch = matchesByPeriod.get(match.period);
    return !currentMatch || compareMatches(match, currentMatch) < 0;
  }

  function assignPayment(payment: Payment): void {
    const match = listMatches(payment, timelines).find(isImprovement);
    if (!match) {
      unmatchedPayments.push(payment);
      return;
    }
    const { period } = match;
    const displacedPayment = period.payment;
    matchesByPeriod.set(period, match);
    period.payment = payment;
    period.needsConfirmation = match.needsConfirmation;
    if (displacedPayment) assignPayment(displacedPayment);
  }

  for (const payment of sortBy(payments, ['date'])) assignPayment(payment);
  return sortBy(unmatchedPayments, ['date']);
}
