import type { IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import type { PeriodDecision } from '../../../model/records/billPeriod';
import type { BillNotice, Payment } from './billFacts';

/** One period of one bill, as matching sees it. */
export interface Period {
  /** The date that the schedule gives. It identifies the period. */
  scheduledDate: IsoDate;
  /** The notice's due date, else `scheduledDate`. */
  dueDate: IsoDate;
  /** False for history, which takes payments and is never due. */
  isTracked: boolean;
  notice: BillNotice | null;
  decision: PeriodDecision | null;
  payment: Payment | null;
  /** Whether the user has yet to confirm `payment`. */
  needsConfirmation: boolean;
}

export function isSettled({ decision, payment, needsConfirmation }: Period): boolean {
  return decision !== null || (payment !== null && !needsConfirmation);
}

export function getPaidDate({ decision, payment }: Period): IsoDate | null {
  return decision?.kind === 'paidElsewhere' ? decision.paidOn : (payment?.date ?? null);
}

/** What was paid, else what the biller asked for. */
export function getKnownAmount({ decision, payment, notice }: Period): Paise | null {
  if (decision?.kind === 'nothingDue') return null;
  if (decision?.kind === 'paidElsewhere') return decision.amount;
  return payment?.amount ?? notice?.amount ?? null;
}
