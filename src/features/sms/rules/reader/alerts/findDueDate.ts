import { toLedgerDate, type IsoDate } from '../../../../../model/dates';
import type { ParsedMessage } from '../parseMessage';
import { parseDueDate } from '../spans/dates';
import { createTagSet, getToken, skipBackward, type Token } from '../tokens/token';

const DATE_FILLERS = createTagSet('on', 'auxiliary', 'of', 'for', 'noun', 'filler', 'lineBreak');
const DEADLINE_WORDS = new Set(['by', 'before', 'till', 'until']);
const ISSUE_WORDS = new Set(['dated', 'dtd', 'generated', 'as', 'statement', 'stmt', 'bill']);

function isDeadline(tokens: readonly Token[], index: number): boolean {
  const label = getToken(tokens, skipBackward(tokens, index, DATE_FILLERS));
  return label.tag === 'due' || label.tag === 'figureLabel' || DEADLINE_WORDS.has(label.text);
}

/** Whether the date at `index` is the one on which a statement or a bill was issued. */
export function isIssueDate(tokens: readonly Token[], index: number): boolean {
  return (
    !isDeadline(tokens, index) &&
    (ISSUE_WORDS.has(getToken(tokens, index - 1).text) ||
      ISSUE_WORDS.has(getToken(tokens, index - 2).text))
  );
}

/** The date labelled as a deadline, else the first one that has not passed. */
export function findDueDate({ tokens, receivedAt }: ParsedMessage): IsoDate | null {
  let upcoming: IsoDate | null = null;
  for (const [index, { tag, text, term }] of tokens.entries()) {
    const date = tag === 'date' ? parseDueDate(text, receivedAt) : null;
    if (date === null) continue;
    if (isDeadline(tokens, index)) return date;
    // "Pay today" sets no deadline.
    const isUrging = term !== null && text === 'today';
    if (!isUrging && !isIssueDate(tokens, index) && date >= toLedgerDate(receivedAt))
      upcoming ??= date;
  }
  return upcoming;
}
