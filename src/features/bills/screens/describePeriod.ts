import { formatDayAndMonth, formatRelativeDate } from '../../../model/dateFormats';
import type { IsoDate } from '../../../model/dates';
import { formatRupees } from '../../../model/money';
import type { Tone } from '../../../ui/theme/tokens';
import { isDueSoon } from '../rules/agenda';
import type { Payment } from '../rules/billFacts';
import { getPaidDate } from '../rules/period';
import type { ResolvedPeriod } from '../rules/resolveBill';

interface PeriodDescription {
  statusLabel: string;
  tone: Tone;
  detail: string;
}

export function formatDueDate(dueDate: IsoDate, today: IsoDate): string {
  return isDueSoon(dueDate, today)
    ? formatRelativeDate(dueDate, today)
    : `on ${formatDayAndMonth(dueDate)}`;
}

/** "₹2,150 to BESCOM on 12 Mar" */
export function describePayment({ amount, merchant, date }: Payment): string {
  const amountText = amount === null ? 'A foreign payment' : formatRupees(amount);
  return `${amountText}${merchant ? ` to ${merchant}` : ''} on ${formatDayAndMonth(date)}`;
}

export function describePeriod(period: ResolvedPeriod, today: IsoDate): PeriodDescription {
  const { status, dueDate, notice, decision } = period;
  const paidDateText = formatDayAndMonth(getPaidDate(period) ?? dueDate);
  switch (status) {
    case 'due':
      return {
        statusLabel: 'Due',
        tone: isDueSoon(dueDate, today) ? 'dueSoon' : 'muted',
        detail: `${notice?.kind === 'mandate' ? 'Autopay' : 'Due'} ${formatDueDate(dueDate, today)}`,
      };
    case 'overdue':
      return {
        statusLabel: 'Overdue',
        tone: 'late',
        detail: `Unpaid since ${formatDayAndMonth(dueDate)}`,
      };
    case 'confirm':
      return { statusLabel: 'Confirm', tone: 'dueSoon', detail: `Payment seen on ${paidDateText}` };
    case 'paid':
      return {
        statusLabel: 'Paid',
        tone: 'moneyIn',
        detail: `Paid ${decision?.kind === 'paidElsewhere' ? 'elsewhere ' : ''}on ${paidDateText}`,
      };
    case 'nothingDue':
      return {
        statusLabel: 'Nothing due',
        tone: 'muted',
        detail: `No bill for ${formatDayAndMonth(dueDate)}`,
      };
  }
}
