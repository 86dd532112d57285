import { getDateInMonth, type IsoMonth } from '../../../src/model/dates';
import { HOUSEHOLD_ACCOUNT, SALARY_ACCOUNT } from '../data/accounts';
import type { Payment } from './event';
import type { Timeline } from './timeline';

const SALARY_RISE_AGE_DAYS = 280;
const TRANSFER_DELAY_MS = 4_000;
/** The approximate cost of the habits at the default size: all of them, and those paid by UPI. */
const MONTHLY_HABIT_RUPEES = 48_000;
const MONTHLY_UPI_HABIT_RUPEES = 4_000;

function listTransferLegs({ createPayment }: Timeline, month: IsoMonth, rupees: number): Payment[] {
  const debit = createPayment(getDateInMonth(month, 2), 9, {
    account: SALARY_ACCOUNT,
    payee: HOUSEHOLD_ACCOUNT.digits,
    kind: 'transfer',
    method: 'imps',
    rupees,
  });
  const credit: Payment = {
    ...debit,
    account: HOUSEHOLD_ACCOUNT,
    payee: SALARY_ACCOUNT.digits,
    direction: 'credit',
    occurredAt: debit.occurredAt + TRANSFER_DELAY_MS,
  };
  return [debit, credit];
}

function listFixedDebits({ createPayment, random }: Timeline, month: IsoMonth): Payment[] {
  return [
    createPayment(getDateInMonth(month, 3), 10, {
      account: SALARY_ACCOUNT,
      payee: 'S DESHMUKH HOUSE RENT',
      category: 'rent',
      method: 'neft',
      rupees: 32_000,
    }),
    createPayment(getDateInMonth(month, 7), 7, {
      account: SALARY_ACCOUNT,
      payee: 'PPFAS MUTUAL FUND',
      kind: 'investment',
      method: 'ach',
      rupees: 40_000,
    }),
    createPayment(getDateInMonth(month, random.pickInteger(5, 20)), 18, {
      account: HOUSEHOLD_ACCOUNT,
      payee: '',
      category: 'cash',
      method: 'atm',
      rupees: random.pickItem([2_000, 3_000, 5_000]),
    }),
  ];
}

/** Each month's salary, transfer, rent, SIP and cash. `incomeScale` funds a larger inbox. */
export function listBankPayments(timeline: Timeline, incomeScale: number): Payment[] {
  const { createPayment, getPastDate, months, random } = timeline;
  const income = { account: SALARY_ACCOUNT, direction: 'credit', kind: 'income' } as const;
  return months.flatMap((month) => {
    const payday = getDateInMonth(month, 1);
    const salaryRupees = payday < getPastDate(SALARY_RISE_AGE_DAYS) ? 1_46_800 : 1_61_450;
    const payments = [
      createPayment(payday, 6, {
        ...income,
        payee: 'KESTREL SYSTEMS SALARY',
        method: 'neft',
        rupees: salaryRupees + (incomeScale - 1) * MONTHLY_HABIT_RUPEES,
      }),
      ...listTransferLegs(timeline, month, 8_000 + (incomeScale - 1) * MONTHLY_UPI_HABIT_RUPEES),
      ...listFixedDebits(timeline, month),
    ];
    const isQuarterEnd = Number(month.slice(5)) % 3 === 0;
    if (!isQuarterEnd) return payments;
    const interest = createPayment(getDateInMonth(month, 31), 21, {
      ...income,
      payee: 'Interest paid',
      method: 'interest',
      rupees: random.pickInteger(900, 1_700),
    });
    return [...payments, interest];
  });
}
