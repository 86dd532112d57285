import { range } from 'es-toolkit';

import { formatDayAndMonth } from '../../../model/dateFormats';
import { addDays, countDaysBetween, type IsoDate } from '../../../model/dates';
import type { Bill } from '../../../model/records/bill';
import type { Reminder } from '../../../model/reminder';
import { formatBillName, formatPeriodAmount, formatPeriodName } from './labels';
import { listQuestions, type PaymentQuestion } from './questions';
import { isUnpaid, type ResolvedBill, type ResolvedPeriod } from './resolveBill';

const DUE_REMINDER_DAYS = 3;
const QUESTION_INTERVAL_DAYS = 3;
/** Opening the app schedules the next ones. */
const SCHEDULED_QUESTION_COUNT = 3;

type ReminderContent = Omit<Reminder, 'route'>;

// While the app is locked it cannot cancel a reminder, so each text stays true after a payment.
function getAdvice({ status, notice }: ResolvedPeriod): string {
  if (status === 'confirm') return 'A payment was seen: check that it is for this bill.';
  return notice?.kind === 'mandate' ? 'It is paid by autopay.' : 'Ignore this if you have paid.';
}

function listPeriodReminders(bill: Bill, period: ResolvedPeriod): ReminderContent[] {
  const { dueDate, notice } = period;
  const name = formatBillName(bill);
  const amountText = isUnpaid(period) ? `The bill is ${formatPeriodAmount(period)}. ` : '';
  const body = `${amountText}The due date is ${formatDayAndMonth(dueDate)}. ${getAdvice(period)}`;
  const dueSoonDate = addDays(dueDate, -DUE_REMINDER_DAYS);
  const reminders = [
    { id: 'dueSoon', date: dueSoonDate, title: `${name}: due in ${DUE_REMINDER_DAYS} days`, body },
    { id: 'due', date: dueDate, title: `${name}: due today`, body },
  ];
  if (notice?.kind !== 'bill' || notice.receivedOn >= dueSoonDate) return reminders;
  return [
    { id: 'issued', date: notice.receivedOn, title: `${name}: new bill`, body },
    ...reminders,
  ];
}

function listQuestionReminders(
  { bill, payment, earlierPeriod }: PaymentQuestion,
  today: IsoDate,
): ReminderContent[] {
  if (!earlierPeriod) return [];
  const firstIndex = Math.max(
    1,
    Math.ceil(countDaysBetween(payment.date, today) / QUESTION_INTERVAL_DAYS),
  );
  return range(firstIndex, firstIndex + SCHEDULED_QUESTION_COUNT).map((index) => ({
    id: `question:${payment.id}`,
    date: addDays(payment.date, index * QUESTION_INTERVAL_DAYS),
    title: `${formatBillName(bill)}: one bill may be unpaid`,
    body: `Was your payment on ${formatDayAndMonth(payment.date)} for ${formatPeriodName(bill, earlierPeriod)}?`,
  }));
}

export function buildBillReminders(resolvedBill: ResolvedBill, today: IsoDate): Reminder[] {
  const { bill, periods } = resolvedBill;
  const questions = listQuestions(resolvedBill);
  // A period stays unsettled while its payment may belong elsewhere.
  const unsettledPeriods = [...periods.filter(isUnpaid), ...questions.map(({ period }) => period)];
  return [
    ...unsettledPeriods
      .filter(({ dueDate }) => dueDate >= today)
      .flatMap((period) => listPeriodReminders(bill, period)),
    ...questions.flatMap((question) => listQuestionReminders(question, today)),
  ]
    .filter(({ date }) => date >= today)
    .map((reminder) => ({
      ...reminder,
      id: `bill:${bill.id}:${reminder.id}:${reminder.date}`,
      route: { name: 'BillDetail', params: { billId: bill.id } },
    }));
}
