import { sumBy } from 'es-toolkit';

import { formatDate } from '../../../model/dateFormats';
import { addDays, type IsoDate } from '../../../model/dates';
import { formatRupees, type Paise } from '../../../model/money';
import { DEFAULT_GRACE_DAYS } from '../../cards/rules/resolveCard';
import { SETTLEMENT_TOLERANCE } from '../../cards/rules/settlement';
import { listScheduledStatements } from '../../cards/rules/statementSchedule';
import { applyCredits, buildFinding } from './buildFindings';
import type { AuditInput, AuditRow, Finding } from './finding';

export const LATE_CHARGE_KINDS = ['lateFee', 'interest'] as const;
type LateChargeKind = (typeof LATE_CHARGE_KINDS)[number];

/** A cash advance or an instalment in the last two cycles bears interest however the bill is paid. */
const BORROWING_LOOKBACK_DAYS = 65;
const MAX_PAYMENT_RETURN_DAYS = 10;

interface Bill {
  date: IsoDate;
  dueDate: IsoDate;
  /** Null unless the bank's own statement gave it. A reminder may state only a rest. */
  total: Paise | null;
}

function listBills({ card, statementNotices, range }: AuditInput): Bill[] {
  return listScheduledStatements(card, statementNotices, range).map(({ date, notices }) => {
    const notice = notices.find(
      ({ isReminder, origin, totalDue, dueDate }) =>
        !isReminder && origin !== 'user' && totalDue !== null && dueDate,
    );
    return {
      date,
      dueDate: notice?.dueDate ?? addDays(date, card.dueOffsetDays),
      total: notice?.totalDue ?? null,
    };
  });
}

/** The payments that covered `bill` by `deadline`. Null when they did not. */
function findFullPayment(
  { payments }: AuditInput,
  bill: Bill,
  deadline: IsoDate,
): AuditRow[] | null {
  const returnDeadline = addDays(deadline, MAX_PAYMENT_RETURN_DAYS);
  const laterRows = payments.filter(({ date }) => date > bill.date && date <= returnDeadline);
  // A payment that is a debit on the card is one that bounced.
  if (laterRows.some(({ direction }) => direction === 'debit')) return null;
  const rows = laterRows.filter(({ date }) => date <= deadline);
  const paidAmount = sumBy(rows, ({ amount }) => amount);
  return bill.total !== null && paidAmount >= bill.total - SETTLEMENT_TOLERANCE ? rows : null;
}

function hasOtherCauseOfInterest(input: AuditInput, charge: AuditRow, earlierBill?: Bill): boolean {
  const earliestDate = addDays(charge.date, -BORROWING_LOOKBACK_DAYS);
  if (input.borrowingDates.some((date) => date >= earliestDate && date <= charge.date)) return true;
  // Interest on an unpaid rest runs until it is paid, so part of it reaches the bill after next.
  return earlierBill?.total
    ? findFullPayment(input, earlierBill, earlierBill.dueDate) === null
    : false;
}

function auditKind(input: AuditInput, kind: LateChargeKind): Finding[] {
  const charges = input.charges.filter(({ chargeType }) => chargeType === kind);
  if (charges.length === 0) return [];
  const bills = listBills(input);
  const fees = charges.map((charge) => ({ charge, purchase: null, amount: charge.amount }));
  return applyCredits(input, kind, fees).flatMap((fee) => {
    const billIndex = bills.findLastIndex(({ dueDate }) => dueDate <= fee.date);
    const bill = bills[billIndex];
    if (!bill?.total) return [];
    const isLateFee = kind === 'lateFee';
    const payments = findFullPayment(
      input,
      bill,
      addDays(bill.dueDate, isLateFee ? DEFAULT_GRACE_DAYS : 0),
    );
    const lastPayment = payments?.at(-1);
    if (!payments || !lastPayment) return [];
    if (!isLateFee && hasOtherCauseOfInterest(input, fee.charge, bills[billIndex - 1])) return [];
    const reason = `The bill of ${formatRupees(bill.total)} due on ${formatDate(bill.dueDate)} was paid in full by ${formatDate(lastPayment.date)}.`;
    const finding = buildFinding(
      input,
      fee,
      isLateFee
        ? { outcome: 'owed', ground: 'paidOnTime', reason }
        : { outcome: 'query', ground: 'unconfirmed', reason },
    );
    return { ...finding, relatedRows: [...payments, ...finding.relatedRows] };
  });
}

/** Late fees and interest that followed a bill which was paid in full and on time. */
export function auditLateCharges(input: AuditInput): Finding[] {
  return LATE_CHARGE_KINDS.flatMap((kind) => auditKind(input, kind));
}
