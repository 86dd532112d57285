import type { Alert } from '../../../../../model/alert';
import { toPaise } from '../../../../../model/money';
import { MONTH_NAMES } from '../../../data/vocabulary/grammarTerms';
import type { Movement } from '../movement/findMovement';
import { findObjection } from '../movement/findObjection';
import type { ParsedMessage } from '../parseMessage';
import { findFigure, isRupees, type Figure } from '../spans/figures';
import type { Party } from '../spans/party';
import { hasTag, TagSet, type Token } from '../tokens/token';
import { findDueDate } from './findDueDate';

const CONSUMER_NUMBER_SHAPE = /^[a-z]{0,4}\d{6,18}$/;
const CONSUMER_NUMBER_INTRODUCERS = new TagSet(
  'consumerLabel',
  'account',
  'numberLabel',
  'otherIdLabel',
  'for',
  'bill',
  'name',
  'word',
);
const OTHER_DOCUMENTS = ['receipt', 'invoice', 'bill'];
const SERVICE_WORDS = new Set(
  'broadband current electricity energy gas landline last latest mobile monthly new piped png postpaid power water'.split(
    ' ',
  ),
);

function isConsumerNumber({ text, previous }: Token): boolean {
  const isDocumentNumber =
    previous.tag === 'numberLabel' && OTHER_DOCUMENTS.includes(previous.previous.text);
  return (
    CONSUMER_NUMBER_SHAPE.test(text) &&
    CONSUMER_NUMBER_INTRODUCERS.has(previous) &&
    !isDocumentNumber
  );
}

function findConsumerNumber({ text, first, reference }: ParsedMessage): string | null {
  for (let token = first; !token.isBoundary; token = token.next) {
    if (isConsumerNumber(token) && token.text !== reference?.toLowerCase())
      return text.slice(token.start, token.end);
  }
  return null;
}

/** "Your March electricity bill" names no provider. */
function isProviderName({ name }: Party): boolean {
  const words = name.toLowerCase().match(/[a-z]+/g) ?? [];
  return words.some((word) => !SERVICE_WORDS.has(word) && !MONTH_NAMES.has(word));
}

/** A sender may pass on another provider's bill: "your Acme Broadband bill", "Bill for Acme". */
function findProvider({ parties, source }: ParsedMessage): string | null {
  const named = parties.filter(({ role, first, last }) => {
    if (role !== 'for') return false;
    if (last.next.tag === 'bill')
      return first.previous.tag === 'your' || source.billerName === null;
    return first.previous.previous.tag === 'bill' && source.billerName === null;
  });
  return named.find(isProviderName)?.name ?? source.billerName;
}

function createBillerAlert(
  message: ParsedMessage,
  kind: 'bill' | 'billPaid',
  amount: Figure,
): Alert | null {
  const provider = findProvider(message);
  const isCreditBalance = amount.money.sign === 'minus' || amount.money.sign === 'cr';
  if (provider === null || !isRupees(amount) || isCreditBalance) return null;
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
  const { keywords, figures, source } = message;
  const namesBill = hasTag(keywords, 'bill');
  if (source.billerName === null && !namesBill) return null;
  const labelled = findFigure(figures, 'totalDue');
  if (labelled !== undefined) return createBillerAlert(message, 'bill', labelled);

  const amount =
    findFigure(figures, 'total') ??
    findFigure(figures, 'amount') ??
    findFigure(figures, 'outstanding');
  if (amount === undefined) return null;
  const isOther = keywords.some(
    ({ tag, meaning, sentence, start }) =>
      sentence === amount.token.sentence &&
      (tag === 'failure' ||
        meaning.kind === 'cashback' ||
        (tag === 'offer' && start < amount.token.start)),
  );
  const isOwed = keywords.some(({ tag, text }) => tag === 'due' || text === 'generated');
  const isBill = isOwed || (source.billerName !== null && namesBill && message.dates.length > 0);
  return isBill && !isOther ? createBillerAlert(message, 'bill', amount) : null;
}

/** Reads a biller's receipt. The bank sends its own alert for the same money. */
export function readReceipt(message: ParsedMessage, movement: Movement): Alert | null {
  const { keywords, verbs } = movement;
  const isPaid = verbs.some(({ start, end }) =>
    /rece|paid|paying/i.test(message.text.slice(start, end)),
  );
  const isSuccess =
    hasTag(keywords, 'success') &&
    keywords.some(({ text }) => text === 'payment' || text === 'recharge');
  const isRefund = keywords.some(
    ({ meaning }) => meaning.kind === 'refund' || meaning.kind === 'cashback',
  );
  return (isPaid || isSuccess) && !isRefund && findObjection(message, movement) === null
    ? createBillerAlert(message, 'billPaid', movement.amount)
    : null;
}
