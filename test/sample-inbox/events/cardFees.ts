import { range } from 'es-toolkit';

import { addMonthsToDate, type IsoDate } from '../../../src/model/dates';
import { AXIS_CARD, HDFC_CARD, SBI_CARD, type SampleCard } from '../data/accounts';
import type { Payment } from './event';
import type { Timeline } from './timeline';

const GST_RATE = 0.18;

/** A yearly fee, a fuel surcharge that was never waived, and a markup on a rupee charge. */
export function listFeePayments({ createPayment, getPastDate, months }: Timeline): Payment[] {
  function listFeeWithGst(
    date: IsoDate,
    fee: { account: SampleCard; payee: string; rupees: number },
  ) {
    return [
      createPayment(date, 16, { ...fee, kind: 'fee' }),
      createPayment(date, 17, { ...fee, kind: 'fee', payee: 'GST', rupees: fee.rupees * GST_RATE }),
    ];
  }

  const annualFees = range(0, months.length, 12).flatMap((ageMonths) =>
    listFeeWithGst(addMonthsToDate(getPastDate(41), -ageMonths), {
      account: SBI_CARD,
      payee: 'Annual Fee',
      rupees: 999,
    }),
  );
  return [
    ...annualFees,
    createPayment(getPastDate(72), 9, {
      account: AXIS_CARD,
      payee: 'SAHYADRI FUELS',
      category: 'fuel',
      rupees: 3_650,
    }),
    ...listFeeWithGst(getPastDate(71), {
      account: AXIS_CARD,
      payee: 'Fuel Surcharge',
      rupees: 36.5,
    }),
    createPayment(getPastDate(27), 21, {
      account: HDFC_CARD,
      payee: 'COURSERA.ORG',
      category: 'education',
      rupees: 8_000,
    }),
    ...listFeeWithGst(getPastDate(25), {
      account: HDFC_CARD,
      payee: 'DCC Markup Fee',
      rupees: 140,
    }),
  ];
}
