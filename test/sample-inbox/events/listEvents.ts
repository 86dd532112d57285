import { sumBy } from 'es-toolkit';

import { CARDS } from '../data/accounts';
import { HABITS, TEA_HABIT } from '../data/habits';
import { listBankPayments } from './bankPayments';
import { listCycleEvents } from './cardCycles';
import { listFeePayments } from './cardFees';
import { isPayment, type SampleEvent } from './event';
import { listIgnoredMessages, listOneOffEvents } from './otherEvents';
import { listPurchaseEvents } from './purchases';
import { listSubscriptionEvents } from './subscriptions';
import type { Timeline } from './timeline';
import { listTripPayments } from './tripAbroad';
import { listUtilityEvents } from './utilityBills';

/** An upper bound for salary, bills, card payments and the like, which no size changes. */
const FIXED_ALERTS_PER_MONTH = 26;
const PURCHASES_PER_MONTH = sumBy([TEA_HABIT, ...HABITS], (habit) => habit.countPerMonth);

function listEventsExceptTea(timeline: Timeline, monthCount: number, scale: number): SampleEvent[] {
  const events = [
    ...listBankPayments(timeline, Math.max(1, Math.round(scale))),
    ...listSubscriptionEvents(timeline),
    ...listUtilityEvents(timeline),
    ...listTripPayments(timeline),
    ...listFeePayments(timeline),
    ...listOneOffEvents(timeline),
    ...listIgnoredMessages(timeline),
    ...HABITS.flatMap((habit) =>
      listPurchaseEvents(timeline, habit, {
        purchaseCount: Math.floor(habit.countPerMonth * monthCount * scale),
        endDate: timeline.today,
      }),
    ),
  ].filter(timeline.includesEvent);
  const payments = events.filter(isPayment);
  const cycleEvents = CARDS.flatMap((card) => listCycleEvents(timeline, card, payments));
  return [...events, ...cycleEvents.filter(timeline.includesEvent)];
}

/** Oldest first. With an `alertCount`, purchases scale towards it and tea makes up the rest. */
export function listEvents(
  timeline: Timeline,
  monthCount: number,
  alertCount?: number,
): SampleEvent[] {
  const totalCount =
    alertCount ?? Math.round((FIXED_ALERTS_PER_MONTH + PURCHASES_PER_MONTH) * monthCount);
  const scale = Math.max(0, totalCount / monthCount - FIXED_ALERTS_PER_MONTH) / PURCHASES_PER_MONTH;
  const events = listEventsExceptTea(timeline, monthCount, scale);
  const teaCount =
    totalCount - events.filter((event) => isPayment(event) && !event.isUnreported).length;
  if (teaCount < 0) {
    throw new RangeError(`alertCount ${totalCount} is too small for monthCount ${monthCount}`);
  }
  // Ending yesterday keeps every one of these before the current time, so the count is exact.
  const teaEvents = listPurchaseEvents(timeline, TEA_HABIT, {
    purchaseCount: teaCount,
    endDate: timeline.getPastDate(1),
  });
  return [...events, ...teaEvents].sort((a, b) => a.occurredAt - b.occurredAt);
}
