import type { TransactionAlert } from '../../../../../model/alert';
import type { TransactionKind } from '../../../../../model/records/transaction';
import type { Movement } from '../movement/findMovement';
import type { ParsedMessage } from '../parseMessage';
import { parsePastDate } from '../spans/dates';
import { parseTime } from '../spans/parseTime';
import type { Token } from '../tokens/token';

function refersToPurchase({ tag, text, meaning }: Token): boolean {
  if (tag === 'noun') return meaning.direction !== 'credit' && meaning.chargeType === undefined;
  return text === 'dated' || text === 'done' || text === 'made' || text === 'order';
}

/**
 * A refund or cashback may also state when its purchase was made. Its own date and time follow its
 * verb, before any "for the transaction of…".
 */
function excludePurchaseTokens(tokens: readonly Token[], { verbs, amount }: Movement): Token[] {
  const verb = verbs.find(({ meaning }) => meaning.direction === 'credit') ?? amount.token;
  let last = verb;
  while (!last.next.isBoundary && !refersToPurchase(last.next)) last = last.next;
  return tokens.filter(({ start }) => start > verb.start && start <= last.start);
}

function isOtherDate({ previous }: Token): boolean {
  const { tag } = previous.tag === 'on' || previous.tag === 'by' ? previous.previous : previous;
  return tag === 'due' || tag === 'statement' || previous.text === 'till';
}

/** When the money moved, if the message says. */
export function findStatedDateTime(
  message: ParsedMessage,
  movement: Movement,
  kind: TransactionKind | null,
): Pick<TransactionAlert, 'statedDate' | 'statedTime'> {
  const followsPurchase = kind === 'refund' || kind === 'cashback';
  const dates = followsPurchase ? excludePurchaseTokens(message.dates, movement) : message.dates;
  const times = followsPurchase ? excludePurchaseTokens(message.times, movement) : message.times;
  // A narration may hold a date of its own, so one after "on" wins.
  const ownDates = dates.filter((token) => !isOtherDate(token));
  const date = ownDates.find(({ previous }) => previous.tag === 'on') ?? ownDates[0];
  const time = times[0];
  return {
    statedDate: date === undefined ? null : parsePastDate(date.text, message.receivedAt),
    statedTime: time === undefined ? null : parseTime(time.text),
  };
}
