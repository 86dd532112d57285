import type { Alert } from '../../../../../model/alert';
import { toPaise } from '../../../../../model/money';
import type { Movement } from '../movement/findMovement';
import { findObjection } from '../movement/findObjection';
import type { ParsedMessage } from '../parseMessage';
import { findFigure, isRupees, type Figure } from '../spans/figures';
import { createTagSet, getSentence, getToken, hasTag } from '../tokens/token';
import { findDueDate } from './findDueDate';

const CONSUMER_NUMBER_SHAPE = /^[a-z]{0,4}\d{6,18}$/;
/** The words that introduce a consumer number. */
const CONSUMER_LABELS = createTagSet(
  'consumerLabel',
  'account',
  'numberLabel',
  'otherIdLabel',
  'for',
  'bill',
  'name',
  'word',
);

function findConsumerNumber({ text, tokens, reference }: ParsedMessage): string | null {
  const token = tokens.find(
    (candidate, index) =>
      CONSUMER_NUMBER_SHAPE.test(candidate.text) &&
      candidate.text !== reference?.toLowerCase() &&
      CONSUMER_LABELS.has(getToken(tokens, index - 1).tag) &&
      !/^(?:receipt|invoice|bill) (?:no|number|id)$/.test(
        `${getToken(tokens, index - 2).text} ${getToken(tokens, index - 1).text}`,
      ),
  );
  return token === undefined ? null : text.slice(token.start, token.end);
}

/** A sender may pass on another provider's bill: "your Acme Broadband bill", "Bill for Acme". */
function findProvider({ tokens, parties, source }: ParsedMessage): string | null {
  const named = parties.find(
    ({ role, start, end, name }) =>
      role === 'for' &&
      (getToken(tokens, end).tag === 'bill' ||
        (source.billerName === null && getToken(tokens, start - 2).tag === 'bill')) &&
      !name
        .toLowerCase()
        .split(' ')
        .every((word) => SERVICE_WORDS.has(word)),
  );
  return named?.name ?? source.billerName;
}

const SERVICE_WORDS = new Set(
  'broadband current electricity energy gas landline last latest mobile monthly new piped png postpaid power water'.split(
    ' ',
  ),
);

function createBillerAlert(
  message: ParsedMessage,
  kind: 'bill' | 'billPaid',
  amount: Figure,
): Alert | null {
  const provider = findProvider(message);
  if (
    provider === null ||
    !isRupees(amount) ||
    amount.money.sign === 'minus' ||
    amount.money.sign === 'cr'
  )
    return null;
  return {
    kind,
    provider,
    consumerNo: findConsumerNumber(message),
    amount: toPaise(amount.money.hundredths),
    dueDate: kind === 'bill' ? findDueDate(message) : null,
  };
}

/** Reads a utility bill or its reminder, from the biller or passed on by a bank. */
export function readBill(message: ParsedMessage): Alert | null {
  const { tokens, figures, source } = message;
  const labelled = findFigure(figures, 'totalDue');
  const amount =
    labelled ??
    findFigure(figures, 'total') ??
    findFigure(figures, 'amount') ??
    findFigure(figures, 'outstanding');
  if (amount === undefined) return null;

  const { start, end } = getSentence(tokens, amount.index);
  const isOther = tokens
    .slice(start, end)
    .some(({ tag, term }) => tag === 'offer' || tag === 'failure' || term?.kind === 'cashback');
  const isOwed =
    labelled !== undefined || tokens.some(({ tag, text }) => tag === 'due' || text === 'generated');
  const isBill =
    source.billerName === null
      ? isOwed && hasTag(tokens, 'bill')
      : isOwed || hasTag(tokens, 'bill');
  return isBill && (labelled !== undefined || !isOther)
    ? createBillerAlert(message, 'bill', amount)
    : null;
}

/** Reads a biller's receipt. The bank sends its own alert for the same money. */
export function readReceipt(message: ParsedMessage, movement: Movement): Alert | null {
  const lead = message.tokens.slice(0, movement.range.end);
  const isPaid = lead.some(
    ({ tag, text }) => tag === 'success' || ['received', 'paid', 'credited'].includes(text),
  );
  const isPayment = lead.some(({ text }) =>
    ['payment', 'paid', 'recharge', 'received'].includes(text),
  );
  const isRefund = lead.some(({ term }) => term?.kind === 'refund' || term?.kind === 'cashback');
  return isPaid && isPayment && !isRefund && findObjection(message, movement) === null
    ? createBillerAlert(message, 'billPaid', movement.amount)
    : null;
}
