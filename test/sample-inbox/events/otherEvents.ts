import { range } from 'es-toolkit';

import { addDays, getDateInMonth } from '../../../src/model/dates';
import { HDFC_CARD, ICICI_CARD, SALARY_ACCOUNT } from '../data/accounts';
import { OTHER_MESSAGES } from '../data/otherMessages';
import { formatDate } from '../wording/formats';
import type { SampleEvent } from './event';
import type { Timeline } from './timeline';

const OTHER_MESSAGES_PER_MONTH = 12;

export function listIgnoredMessages({ createNotice, months, random }: Timeline): SampleEvent[] {
  return months.flatMap((month) =>
    range(OTHER_MESSAGES_PER_MONTH).map(() =>
      createNotice(getDateInMonth(month, random.pickInteger(1, 31)), random.pickInteger(9, 20), {
        ...random.pickItem(OTHER_MESSAGES),
        expectedKind: 'ignored',
      }),
    ),
  );
}

export function listOneOffEvents({
  createNotice,
  createPayment,
  getPastDate,
  today,
}: Timeline): SampleEvent[] {
  const insurance = {
    account: ICICI_CARD,
    payee: 'STAR HEALTH INSURANCE',
    category: 'insurance',
  } as const;
  // HDFC Bank sends no alert for a small UPI payment, which leaves a gap between two balances.
  const unreported = { account: SALARY_ACCOUNT, payee: 'AUTO RICKSHAW', isUnreported: true };
  return [
    createPayment(getPastDate(585), 11, { ...insurance, rupees: 21_830 }),
    createPayment(getPastDate(440), 18, {
      account: HDFC_CARD,
      payee: 'TANISHQ',
      category: 'jewellery',
      rupees: 38_450,
    }),
    createPayment(getPastDate(290), 17, {
      account: HDFC_CARD,
      payee: 'CROMA',
      category: 'shopping',
      rupees: 41_990,
    }),
    createPayment(getPastDate(220), 11, { ...insurance, rupees: 23_610 }),
    createPayment(getPastDate(40), 9, { ...unreported, rupees: 80 }),
    createPayment(getPastDate(40), 9, { ...unreported, rupees: 60 }),
    createNotice(getPastDate(12), 13, {
      sender: HDFC_CARD.sender,
      body: `Your Reward Points balance on HDFC Bank Credit Card ${HDFC_CARD.digits} is 14260 points as on ${formatDate(getPastDate(12), 'dd-MM-yyyy')}.`,
      expectedKind: 'points',
    }),
    createNotice(getPastDate(6), 13, {
      sender: HDFC_CARD.sender,
      body: `1840 Reward Points on your HDFC Bank Credit Card ${HDFC_CARD.digits} will expire on ${formatDate(addDays(today, 24), 'dd-MM-yyyy')}. Redeem them in NetBanking.`,
      expectedKind: 'points',
    }),
    createNotice(getPastDate(2), 16, {
      sender: ICICI_CARD.sender,
      body: `ICICI Bank Credit Card XX${ICICI_CARD.digits}: adjustment entry INR 312.00 against case SR48201736.`,
      expectedKind: 'unread',
    }),
  ];
}
