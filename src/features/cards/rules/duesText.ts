import { compact } from 'es-toolkit';

import { formatDate, formatDayAndMonth, formatRelativeDate } from '../../../model/dateFormats';
import { addDays, type IsoDate } from '../../../model/dates';
import { formatRupees } from '../../../model/money';
import { formatQuantity } from '../../../model/text';
import type { CardDues } from './dues';
import type { Statement } from './settlement';

export function describeDueDate(dues: CardDues, today: IsoDate): string {
  const { dueStatement, unpaidSince, nextStatement } = dues;
  if (unpaidSince) return `Unpaid since ${formatDate(unpaidSince)}`;
  if (dueStatement) {
    const { dueDate } = dueStatement;
    const prefix = dueDate < today ? 'Was due' : 'Pay by';
    return `${prefix} ${formatDayAndMonth(dueDate)}, ${formatRelativeDate(dueDate, today)}`;
  }
  return nextStatement
    ? `Next statement on ${formatDayAndMonth(nextStatement.cycle.end)}`
    : 'Statement day not known';
}

/** The status of `dueStatement` in one line. */
export function describeDueStatus(
  card: { dues: CardDues; graceDays: number },
  { dueDate }: Statement,
  today: IsoDate,
): string {
  const { status, unpaidSince } = card.dues;
  if (status === 'overdue') return `Overdue since ${formatDate(unpaidSince ?? dueDate)}`;
  if (status !== 'pastDue') return `Due ${formatRelativeDate(dueDate, today)}`;
  return `Past due, late fee after ${formatDayAndMonth(addDays(dueDate, card.graceDays))}`;
}

/** "On 3 cards, 1 estimated" */
export function describeTotalDue(statements: readonly Statement[]): string {
  if (statements.length === 0) return 'No card has a bill to pay';
  const unknownCount = statements.filter(({ total }) => total === null).length;
  const estimateCount = statements.filter(({ total, isEstimate }) => total && isEstimate).length;
  return compact([
    `On ${formatQuantity(statements.length, 'card')}`,
    estimateCount > 0 && `${estimateCount} estimated`,
    unknownCount > 0 && `${unknownCount} of unknown amount`,
  ]).join(', ');
}

function explainAmount(dueStatement: Statement, payableStatement: Statement): string | null {
  const { total, remainingAmount, minimumDue, paidAmount, cycle } = dueStatement;
  if (total === null || remainingAmount === null) return null;
  if (cycle.end !== payableStatement.cycle.end) {
    return `${formatRupees(remainingAmount)} is late, from the bill of ${formatDayAndMonth(cycle.end)}.`;
  }
  return compact([
    remainingAmount < total && `The bill was ${formatRupees(total)}.`,
    minimumDue && minimumDue > paidAmount && `The minimum due is ${formatRupees(minimumDue)}.`,
  ]).join(' ');
}

/** What the amount left to pay consists of, and what waiting costs. */
export function explainDues(dues: CardDues, graceDays: number): string {
  const { status, dueStatement, payableStatement } = dues;
  if (!dueStatement || !payableStatement) return '';
  const graceEnd = formatDayAndMonth(addDays(dueStatement.dueDate, graceDays));
  return compact([
    explainAmount(dueStatement, payableStatement),
    status === 'pastDue' && `Interest may apply now. Pay by ${graceEnd} to avoid a late fee.`,
  ]).join(' ');
}
