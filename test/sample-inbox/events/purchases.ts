import { range } from 'es-toolkit';

import { addDays, countDaysBetween, toLedgerDate, type IsoDate } from '../../../src/model/dates';
import { formatDecimal } from '../../../src/model/money';
import type { Habit } from '../data/habits';
import type { Notice, Payment, SampleEvent } from './event';
import type { Timeline } from './timeline';

const CODE_LEAD_TIME_MS = 25_000;

function createPurchase({ random, createPayment }: Timeline, habit: Habit, date: IsoDate): Payment {
  return createPayment(date, random.pickInteger(...habit.hours), {
    account: random.pickItem(habit.accounts),
    payee: random.pickItem(habit.payees),
    category: habit.category,
    rupees: Math.round(random.pickPrice(...habit.rupees) / habit.priceStep) * habit.priceStep,
  });
}

function createRefund({ random, createPayment }: Timeline, purchase: Payment): Payment {
  const { account, payee, category, amount, occurredAt } = purchase;
  const date = addDays(toLedgerDate(occurredAt), random.pickInteger(4, 9));
  return createPayment(date, 14, {
    account,
    payee,
    category,
    rupees: amount / 100,
    direction: 'credit',
    kind: 'refund',
  });
}

function createOneTimeCode(
  { random }: Timeline,
  { account, amount, payee, occurredAt }: Payment,
): Notice {
  return {
    type: 'notice',
    occurredAt: occurredAt - CODE_LEAD_TIME_MS,
    sender: account.sender.replace(/-S$/, '-T'),
    body: `${random.pickDigits(6)} is the OTP for your txn of INR ${formatDecimal(amount)} at ${payee} on Credit Card XX${account.digits}. It is valid for one use. Do not share it.`,
    expectedKind: 'ignored',
  };
}

/** Spreads `purchaseCount` purchases up to `endDate`, one in each interval of equal length. */
export function listPurchaseEvents(
  timeline: Timeline,
  habit: Habit,
  { purchaseCount, endDate }: { purchaseCount: number; endDate: IsoDate },
): SampleEvent[] {
  const { random, startDate } = timeline;
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return range(purchaseCount).flatMap((index) => {
    const dayIndex = Math.floor(
      (index * dayCount + random.pickInteger(0, dayCount - 1)) / purchaseCount,
    );
    const purchase = createPurchase(timeline, habit, addDays(startDate, dayIndex));
    const events: SampleEvent[] = [purchase];
    if (random.pickBoolean(habit.oneTimeCodeProbability ?? 0)) {
      events.push(createOneTimeCode(timeline, purchase));
    }
    if (random.pickBoolean(habit.refundProbability ?? 0)) {
      events.push(createRefund(timeline, purchase));
    }
    return events;
  });
}
