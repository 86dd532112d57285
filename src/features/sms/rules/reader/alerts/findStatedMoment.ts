import type { TransactionAlert } from '../../../../../model/alert';
import type { TransactionKind } from '../../../../../model/records/transaction';
import type { Movement } from '../movement/findMovement';
import type { ParsedMessage } from '../parseMessage';
import { parsePastDate, parseTime } from '../spans/dates';
import { getToken, type Token } from '../tokens/token';

/**
 * A refund or cashback may also state the date of its purchase. Its own date follows its verb,
 * before any "for the transaction of…".
 */
function listCreditTokens({ tokens }: ParsedMessage, { verbIndexes, amount }: Movement): Token[] {
  const verbIndex = verbIndexes.find(
    (index) => getToken(tokens, index).term?.direction === 'credit',
  );
  const afterVerb = tokens.slice((verbIndex ?? amount.index) + 1);
  const purchaseIndex = afterVerb.findIndex(
    ({ tag, text, term }) =>
      text === 'dated' ||
      text === 'done' ||
      text === 'made' ||
      tag === 'narrationLabel' ||
      (tag === 'noun' && term?.direction !== 'credit'),
  );
  return purchaseIndex < 0 ? afterVerb : afterVerb.slice(0, purchaseIndex);
}

/** When the money moved, if the message says. */
export function findStatedMoment(
  message: ParsedMessage,
  movement: Movement,
  kind: TransactionKind | null,
): Pick<TransactionAlert, 'statedDate' | 'statedTime'> {
  const tokens =
    kind === 'refund' || kind === 'cashback' ? listCreditTokens(message, movement) : message.tokens;
  const date = tokens.find(({ tag }, index) => {
    if (tag !== 'date') return false;
    const labels = [getToken(tokens, index - 1).tag, getToken(tokens, index - 2).tag];
    return !labels.includes('due') && !labels.includes('statement');
  });
  const time = tokens.find(({ tag }) => tag === 'time');
  return {
    statedDate: date === undefined ? null : parsePastDate(date.text, message.receivedAt),
    statedTime: time === undefined ? null : parseTime(time.text),
  };
}
