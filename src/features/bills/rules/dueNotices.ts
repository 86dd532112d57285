import { minBy, sortBy, uniqBy } from 'es-toolkit';

import { addDays, type IsoDate } from '../../../model/dates';
import type { Bill } from '../../../model/records/bill';
import type { BillNotice, Payment } from './billFacts';
import { isPlausibleAmount } from './expectedAmount';
import { isSameConsumerNo, type Payee } from './payee';
import { addIntervals, getIntervalDays } from './schedule';

/** A bank gives at least a day's notice of an autopay. */
export function getNoticeDueDate({ dueDate, receivedOn }: BillNotice): IsoDate {
  return dueDate ?? addDays(receivedOn, 1);
}

/** The bill with the notice's consumer number, else the provider's bill closest in amount. */
export function findNoticeBill(
  notice: BillNotice,
  candidates: readonly { bill: Bill; payee: Payee }[],
): Bill | undefined {
  const bills = candidates.filter(({ payee }) => payee.isNamedBy(notice)).map(({ bill }) => bill);
  const compareConsumerNo = (bill: Bill) => isSameConsumerNo(bill.consumerNo, notice.consumerNo);
  return (
    bills.find(compareConsumerNo) ??
    minBy(
      bills.filter(
        (bill) => compareConsumerNo(bill) === null && isPlausibleAmount(bill, notice.amount),
      ),
      (bill) => Math.abs(bill.expectedAmount - notice.amount),
    )
  );
}

/** The latest of a bill's `notices` that falls due within half an interval of `scheduledDate`. */
export function findPeriodNotice(
  { schedule }: Bill,
  notices: readonly BillNotice[],
  scheduledDate: IsoDate,
): BillNotice | null {
  if (notices.length === 0) return null;
  const offsetDays = -Math.floor(getIntervalDays(schedule) / 2);
  const start = addDays(scheduledDate, offsetDays);
  const nextStart = addDays(addIntervals(schedule, scheduledDate, 1), offsetDays);
  const periodNotices = notices.filter((notice) => {
    const dueDate = getNoticeDueDate(notice);
    return dueDate >= start && dueDate < nextStart;
  });
  return sortBy(periodNotices, [({ dueDate }) => dueDate !== null, 'receivedOn']).at(-1) ?? null;
}

/** The distinct `notices` that are unpaid and not past due, soonest first. */
export function listPendingNotices(
  notices: readonly BillNotice[],
  payments: readonly Payment[],
  today: IsoDate,
): BillNotice[] {
  const isPaid = (notice: BillNotice) =>
    payments.some(
      ({ merchantKey, amount, date }) =>
        merchantKey === notice.merchantKey && amount === notice.amount && date >= notice.receivedOn,
    );
  const pendingNotices = notices.filter(
    (notice) => getNoticeDueDate(notice) >= today && !isPaid(notice),
  );
  return uniqBy(sortBy(pendingNotices, [getNoticeDueDate]), (notice) =>
    [notice.merchantKey, notice.consumerNo, notice.amount, notice.dueDate].join(),
  );
}
