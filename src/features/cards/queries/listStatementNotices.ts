import type { Reader } from '../../../db/reader';
import type { StatementNotice } from '../rules/inferCycle';

/** The latest `noticeCount` statements and due reminders of a card, newest first. */
export async function listStatementNotices(
  reader: Reader,
  cardId: string,
  noticeCount: number,
): Promise<StatementNotice[]> {
  const notices = await reader.selectRecords(
    'notices',
    `WHERE kind = 'statement' AND accountId = ? ORDER BY observedAt DESC LIMIT ?`,
    [cardId, noticeCount],
  );
  return notices.filter((notice) => notice.kind === 'statement');
}
