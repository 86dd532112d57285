import type { Instant } from '../../src/model/dates';
import type { SmsMessage } from '../../src/model/smsMessage';
import { CARDS, HOUSEHOLD_ACCOUNT, SALARY_ACCOUNT, type SampleAccount } from './data/accounts';
import { getSignedAmount, isPayment, type Payment, type SampleEvent } from './events/event';
import { listEvents } from './events/listEvents';
import { createTimeline } from './events/timeline';
import { createRandom } from './random';
import { formatAlert } from './wording/formatAlert';

/** The lowest balance or available limit that any account reaches, in paise. */
const LOWEST_BALANCE = 18_640_35;

export interface SampleInboxOptions {
  monthCount?: number;
  /** The exact number of transaction alerts: at least 26 a month, and about 90 by default. */
  alertCount?: number;
  seed?: number;
}

interface SampleInbox {
  /** Oldest first. */
  messages: SmsMessage[];
  /** What each message reports, at the same index. */
  events: SampleEvent[];
  /** In paise. On a card, the available limit. */
  closingBalances: Map<SampleAccount, number>;
}

function calculateOpeningBalance(account: SampleAccount, payments: Payment[]): number {
  let change = 0;
  let lowestChange = 0;
  for (const payment of payments) {
    if (payment.account === account) change += getSignedAmount(payment);
    lowestChange = Math.min(lowestChange, change);
  }
  const limit = account.type === 'card' ? account.limitRupees * 100 : 0;
  return Math.max(limit, LOWEST_BALANCE - lowestChange);
}

/** The messages of an invented household in Navi Mumbai, for the months up to `now`. */
export function generateSampleInbox(
  now: Instant,
  { monthCount = 24, alertCount, seed = 1 }: SampleInboxOptions = {},
): SampleInbox {
  const timeline = createTimeline(now, monthCount, createRandom(seed));
  const allEvents = listEvents(timeline, monthCount, alertCount);
  const payments = allEvents.filter(isPayment);
  const balances = new Map<SampleAccount, number>(
    [SALARY_ACCOUNT, HOUSEHOLD_ACCOUNT, ...CARDS].map((account) => [
      account,
      calculateOpeningBalance(account, payments),
    ]),
  );

  const messages: SmsMessage[] = [];
  for (const event of allEvents) {
    const receivedAt = event.occurredAt;
    if (!isPayment(event)) {
      messages.push({ sender: event.sender, body: event.body, receivedAt });
      continue;
    }
    const balance = (balances.get(event.account) ?? 0) + getSignedAmount(event);
    balances.set(event.account, balance);
    if (event.isUnreported) continue;
    messages.push({ sender: event.account.sender, body: formatAlert(event, balance), receivedAt });
  }
  const events = allEvents.filter((event) => !isPayment(event) || !event.isUnreported);
  return { messages, events, closingBalances: balances };
}
