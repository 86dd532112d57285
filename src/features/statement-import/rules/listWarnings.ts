import { formatDate } from '../../../model/dateFormats';
import { formatRupees } from '../../../model/money';
import type { Statement } from './readStatement';

/** What the user should check before importing, in their words. */
export function listWarnings(statement: Statement): string[] {
  const { balanceCheck, dateOrder, layout } = statement;
  const warnings: string[] = [];
  if (balanceCheck.status === 'mismatched') {
    const { date, difference } = balanceCheck;
    const balanceName = date ? `balance on ${formatDate(date)}` : 'closing balance';
    warnings.push(
      `The ${balanceName} is ${formatRupees(difference)} away from what the rows add up to. A row may be missing or misread.`,
    );
  }
  if (layout.source === 'content' && balanceCheck.status !== 'matched') {
    warnings.push('The columns have no familiar titles, so they were guessed. Check the amounts.');
  }
  if (statement.suspectedTotal && balanceCheck.status !== 'matched') {
    warnings.push(`“${statement.suspectedTotal}” has no date. Untick it if it is a total.`);
  }
  if (dateOrder.basis === 'assumed') {
    const example = dateOrder.order === 'dayFirst' ? '3 April' : '4 March';
    warnings.push(`The dates could be day first or month first. 03/04 is read as ${example}.`);
  }
  if (statement.isDirectionAssumed) {
    warnings.push(
      'The file does not say clearly which rows are money in. Check the rows with a +.',
    );
  }
  return warnings;
}
