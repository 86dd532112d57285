import { addDays, type IsoDate } from '../../../model/dates';
import { ZERO_PAISE, type Paise } from '../../../model/money';
import type { Bill } from '../../../model/records/bill';
import { calibrateAmount } from './expectedAmount';
import { getKnownAmount, isSettled, type Period } from './period';
import { extendTimeline, type Timeline } from './timeline';

/** Reminders are scheduled this far ahead, in case the app is not opened. */
const LOOKAHEAD_DAYS = 31;

export type PeriodStatus = 'due' | 'overdue' | 'confirm' | 'paid' | 'nothingDue';

export interface ResolvedPeriod extends Period {
  billId: string;
  status: PeriodStatus;
  amount: Paise;
  isEstimate: boolean;
}

export interface ResolvedBill {
  bill: Bill;
  /** Equal for the bills of one provider. */
  providerKey: string;
  expectedAmount: Paise;
  /** Oldest first, up to the next that is due. History without a payment is left out. */
  periods: ResolvedPeriod[];
}

export function isUnpaid({ status }: ResolvedPeriod): boolean {
  return status === 'due' || status === 'overdue';
}

function getStatus(period: Period, today: IsoDate): PeriodStatus {
  if (period.decision?.kind === 'nothingDue') return 'nothingDue';
  if (isSettled(period)) return 'paid';
  if (period.payment) return 'confirm';
  if (period.notice && period.notice.amount <= 0) return 'nothingDue';
  return period.dueDate < today ? 'overdue' : 'due';
}

export function resolveBill(timeline: Timeline, today: IsoDate): ResolvedBill {
  const { bill, periods } = timeline;
  const lookaheadEnd = addDays(today, LOOKAHEAD_DAYS);
  extendTimeline(
    timeline,
    (last) =>
      last.dueDate >= lookaheadEnd &&
      last.scheduledDate >= bill.schedule.firstDueDate &&
      !isSettled(last),
  );
  const expectedAmount = calibrateAmount(bill, periods, today) ?? bill.expectedAmount;

  function resolvePeriod(period: Period): ResolvedPeriod {
    const status = getStatus(period, today);
    const knownAmount = status === 'nothingDue' ? ZERO_PAISE : getKnownAmount(period);
    return {
      ...period,
      billId: bill.id,
      status,
      amount: knownAmount ?? expectedAmount,
      isEstimate: knownAmount === null,
    };
  }

  return {
    bill,
    providerKey: timeline.payee.key,
    expectedAmount,
    periods: periods.filter((period) => period.isTracked || isSettled(period)).map(resolvePeriod),
  };
}
