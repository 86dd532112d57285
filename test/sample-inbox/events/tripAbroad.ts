import { HDFC_CARD, IDFC_CARD } from '../data/accounts';
import type { Payment } from './event';
import type { Timeline } from './timeline';

const ARRIVAL_AGE_DAYS = 130;
const RUPEES_PER_SGD = 68.4;

const FOREIGN_PURCHASES = [
  { dayIndex: 0, payee: 'GRAB TAXI', dollars: 31.4 },
  { dayIndex: 1, payee: 'GARDENS BY THE BAY', dollars: 92 },
  { dayIndex: 1, payee: 'JUMBO SEAFOOD RESTAURANT', dollars: 148.6 },
  { dayIndex: 2, payee: 'UNIVERSAL STUDIOS', dollars: 166 },
  { dayIndex: 3, payee: 'UNIQLO ORCHARD', dollars: 119.7 },
  { dayIndex: 4, payee: 'CHANGI DUTY FREE', dollars: 84.5 },
];

/** Five days in Singapore, booked in rupees and paid for there in Singapore dollars. */
export function listTripPayments({ createPayment, getPastDate }: Timeline): Payment[] {
  const booking = { account: HDFC_CARD, category: 'travel' } as const;
  return [
    createPayment(getPastDate(ARRIVAL_AGE_DAYS + 52), 21, {
      ...booking,
      payee: 'INDIGO AIRLINES',
      rupees: 54_862,
    }),
    createPayment(getPastDate(ARRIVAL_AGE_DAYS + 19), 20, {
      ...booking,
      payee: 'MAKEMYTRIP INDIA',
      rupees: 47_310,
    }),
    ...FOREIGN_PURCHASES.map(({ dayIndex, payee, dollars }) =>
      createPayment(getPastDate(ARRIVAL_AGE_DAYS - dayIndex), 15, {
        account: IDFC_CARD,
        payee,
        rupees: dollars * RUPEES_PER_SGD,
        foreign: { currency: 'SGD', amount: Math.round(dollars * 100) },
      }),
    ),
  ];
}
