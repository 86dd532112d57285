import { toLedgerDate, type IsoDate } from '../../../../../model/dates';
import type { ParsedMessage } from '../parseMessage';
import { parseDueDate } from '../spans/dates';
import { TagSet, type Token } from '../tokens/token';

const DATE_FILLERS = new TagSet('on', 'auxiliary', 'of', 'for', 'noun', 'filler', 'lineBreak');
const DEADLINE_WORDS = ['by', 'before', 'till', 'until'];
const ISSUE_WORDS = ['dated', 'dtd', 'generated', 'as', 'statement', 'stmt', 'bill'];

function isDeadline(date: Token): boolean {
  const label = DATE_FILLERS.skipBefore(date);
  // "Total due as on 5 May" is not due on 5 May.
  if (label.tag === 'due' || label.tag === 'figureLabel') return date.previous.text !== 'as';
  return DEADLINE_WORDS.includes(label.text);
}

/** Whether `date` is the one on which a statement or a bill was issued. */
export function isIssueDate(date: Token): boolean {
  const { previous } = date;
  return (
    !isDeadline(date) &&
    (ISSUE_WORDS.includes(previous.text) || ISSUE_WORDS.includes(previous.previous.text))
  );
}

/** The date labelled as a deadline, else the first one that has not passed. */
export function findDueDate({ dates, receivedAt }: ParsedMessage): IsoDate | null {
  const deadline = dates.find(isDeadline);
  if (deadline !== undefined) return parseDueDate(deadline.text, receivedAt);

  const today = toLedgerDate(receivedAt);
  const upcoming = dates
    // "Pay today" sets no deadline.
    .filter((token) => token.text !== 'today' && !isIssueDate(token))
    .map(({ text }) => parseDueDate(text, receivedAt))
    .find((date) => date !== null && date >= today);
  return upcoming ?? null;
}
