import type { Bill } from '../../../model/records/bill';
import type { Payment } from './billFacts';
import type { ResolvedBill, ResolvedPeriod } from './resolveBill';

/** A payment that the user must assign to `period`, to `earlierPeriod`, or to neither. */
export interface PaymentQuestion {
  bill: Bill;
  payment: Payment;
  period: ResolvedPeriod;
  /** The period before, when it is overdue. */
  earlierPeriod: ResolvedPeriod | null;
}

export function listQuestions({ bill, periods }: ResolvedBill): PaymentQuestion[] {
  return periods.flatMap((period, index) => {
    const { payment, decision, status } = period;
    const previous = periods[index - 1];
    const earlierPeriod = previous?.status === 'overdue' ? previous : null;
    const isAmbiguous = status === 'confirm' || earlierPeriod !== null;
    return payment && !decision && isAmbiguous ? { bill, payment, period, earlierPeriod } : [];
  });
}
