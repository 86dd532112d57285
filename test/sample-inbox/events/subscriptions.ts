import { addDays, getDateInMonth, type IsoDate } from '../../../src/model/dates';
import { HDFC_CARD, ICICI_CARD, SBI_CARD } from '../data/accounts';
import { formatDate } from '../wording/formats';
import type { SampleEvent } from './event';
import type { Timeline } from './timeline';

const PRICE_RISE_AGE_DAYS = 50;

function listNetflixEvents(timeline: Timeline, date: IsoDate): SampleEvent[] {
  const rupees = date < timeline.getPastDate(PRICE_RISE_AGE_DAYS) ? 499 : 649;
  return [
    timeline.createNotice(addDays(date, -2), 11, {
      sender: HDFC_CARD.sender,
      body: `Alert:\nINR.${rupees}.00 will be debited on ${formatDate(date, 'dd/MM/yyyy')} from HDFC Bank Card ${HDFC_CARD.digits} for NETFLIX\nID:Qm4Tz81LkD`,
      expectedKind: 'mandate',
    }),
    timeline.createPayment(date, 9, {
      account: HDFC_CARD,
      payee: 'NETFLIX',
      category: 'entertainment',
      rupees,
    }),
  ];
}

export function listSubscriptionEvents(timeline: Timeline): SampleEvent[] {
  return timeline.months.flatMap((month) => [
    ...listNetflixEvents(timeline, getDateInMonth(month, 16)),
    timeline.createPayment(getDateInMonth(month, 9), 8, {
      account: ICICI_CARD,
      payee: 'SPOTIFY INDIA',
      category: 'entertainment',
      rupees: 179,
    }),
    timeline.createPayment(getDateInMonth(month, 24), 8, {
      account: SBI_CARD,
      payee: 'CULTFIT',
      category: 'health',
      rupees: 1_490,
    }),
  ]);
}
