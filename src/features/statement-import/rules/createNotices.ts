import { DAY_MS, getStartOfDay, type IsoDate } from '../../../model/dates';
import { computeDigest } from '../../../model/identifiers';
import type { AccountType } from '../../../model/records/account';
import type { Notice } from '../../../model/records/notice';
import type { StatementImport } from '../../../model/records/statementImport';
import type { Statement } from './readStatement';

/**
 * The facts that `statement` states about its account. An id depends only on the account and the
 * fact, so importing a statement twice gives the same ids.
 */
export function createNotices(
  { rows, summary, balanceCheck }: Statement,
  { id: importId, accountId, importedAt, period }: StatementImport,
  accountType: AccountType,
): Notice[] {
  function createNotice<const Fact extends object>(date: IsoDate, fact: Fact) {
    const id = computeDigest(JSON.stringify([accountId, date, fact]));
    // An alert that arrives later on the day of the import must count as newer.
    const observedAt = Math.min(getStartOfDay(date) + DAY_MS - 1, importedAt);
    return { ...fact, id, accountId, observedAt, importId, origin: 'import' as const };
  }

  if (accountType !== 'card') {
    const { date = period.end, balance = null } = rows.at(-1) ?? {};
    if (balance === null || balanceCheck.status === 'mismatched') return [];
    return [createNotice(date, { kind: 'balance', balance, availableLimit: null })];
  }

  const { statementDate, dueDate, totalDue, minimumDue, limit, points } = summary;
  const date = statementDate ?? period.end;
  const notices: Notice[] = summary.expiringPoints.map((expiry) =>
    createNotice(date, { kind: 'points', event: 'expiry', ...expiry }),
  );
  if (points !== null) {
    notices.push(createNotice(date, { kind: 'points', event: 'balance', points, expiresOn: null }));
  }
  if (totalDue !== null || dueDate !== null) {
    const dues = { statementDate, dueDate, totalDue, minimumDue, creditLimit: limit };
    notices.push(createNotice(date, { kind: 'statement', isReminder: false, ...dues }));
  }
  return notices;
}
