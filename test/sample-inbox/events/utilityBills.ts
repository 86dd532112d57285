import { range } from 'es-toolkit';

import { addDays, countDaysBetween, getDateInMonth, type IsoMonth } from '../../../src/model/dates';
import { AXIS_CARD, HOUSEHOLD_ACCOUNT, SALARY_ACCOUNT } from '../data/accounts';
import { formatDate } from '../wording/formats';
import type { SampleEvent } from './event';
import type { Timeline } from './timeline';

/** January to December. Air conditioning peaks before the monsoon and again in October. */
const ELECTRICITY_FACTORS = [0.8, 0.85, 1.2, 1.9, 2.4, 2.1, 1.2, 1, 1, 1.3, 1, 0.85];
const ELECTRICITY_METERS = [
  { consumerNo: '000271946350', baseRupees: 2_400, billDay: 4, account: AXIS_CARD },
  { consumerNo: '000583017724', baseRupees: 620, billDay: 12, account: SALARY_ACCOUNT },
];
const RECHARGE_INTERVAL_DAYS = 84;
const LAST_RECHARGE_AGE_DAYS = 78;

function listElectricityEvents(timeline: Timeline, month: IsoMonth): SampleEvent[] {
  const factor = ELECTRICITY_FACTORS[Number(month.slice(5)) - 1] ?? 1;
  return ELECTRICITY_METERS.flatMap(({ consumerNo, baseRupees, billDay, account }) => {
    const rupees =
      Math.round((baseRupees * factor * timeline.random.pickPrice(0.94, 1.06)) / 10) * 10;
    const billDate = getDateInMonth(month, billDay);
    const paymentDate = addDays(billDate, timeline.random.pickInteger(6, 8));
    return [
      timeline.createNotice(billDate, 12, {
        sender: 'VK-MSEDCL-S',
        body: `Energy Bill for Cons. ${consumerNo} of Rs. ${rupees} is due on ${formatDate(addDays(billDate, 10), 'dd/MM/yy')}. Pay on time to avoid charges. MSEDCL`,
        expectedKind: 'bill',
      }),
      timeline.createPayment(paymentDate, 19, {
        account,
        payee: 'MSEDCL',
        category: 'utilities',
        rupees,
      }),
      timeline.createNotice(paymentDate, 20, {
        sender: 'VK-MSEDCL-S',
        body: `Thanks for Online payment of Rs ${rupees}.00 dated ${formatDate(paymentDate, 'dd-MMM-yy')} towards MSEDCL Energy Bill for consumer no. ${consumerNo}`,
        expectedKind: 'billPaid',
      }),
    ];
  });
}

function listGasEvents(timeline: Timeline, month: IsoMonth): SampleEvent[] {
  const rupees = timeline.random.pickInteger(1_080, 1_320);
  return [
    timeline.createNotice(getDateInMonth(month, 10), 15, {
      sender: 'AD-MGLLTD-S',
      body: `Dear Customer, your Mahanagar Gas bill of Rs.${rupees} for CA No. 210004738915 is due on ${formatDate(getDateInMonth(month, 25), 'dd-MM-yyyy')}. Ignore if paid.`,
      expectedKind: 'bill',
    }),
    timeline.createPayment(getDateInMonth(month, 22), 20, {
      account: SALARY_ACCOUNT,
      payee: 'MAHANAGAR GAS LTD',
      category: 'utilities',
      rupees,
    }),
  ];
}

export function listUtilityEvents(timeline: Timeline): SampleEvent[] {
  const { createPayment, getPastDate, months, startDate, today } = timeline;
  const gasMonths = months.filter((_month, index) => index % 2 === 1);
  const rechargeAges = range(
    LAST_RECHARGE_AGE_DAYS,
    countDaysBetween(startDate, today),
    RECHARGE_INTERVAL_DAYS,
  );
  return [
    ...months.flatMap((month) => listElectricityEvents(timeline, month)),
    ...gasMonths.flatMap((month) => listGasEvents(timeline, month)),
    ...months.map((month) =>
      createPayment(getDateInMonth(month, 6), 11, {
        account: AXIS_CARD,
        payee: 'TATA PLAY FIBER',
        category: 'utilities',
        rupees: 1_003,
      }),
    ),
    ...rechargeAges.map((ageDays) =>
      createPayment(getPastDate(ageDays), 9, {
        account: HOUSEHOLD_ACCOUNT,
        payee: 'Jio Prepaid',
        category: 'utilities',
        rupees: 859,
      }),
    ),
  ];
}
