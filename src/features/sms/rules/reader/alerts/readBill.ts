import type { Alert } from '../../../../../model/alert';
import { toPaise } from '../../../../../model/money';
import type { Movement } from '../movement/findMovement';
import { findIgnoredReason } from '../movement/findIgnoredReason';
import type { ParsedMessage } from '../parseMessage';
import { findFigure, isRupees, type Figure } from '../spans/figures';
import { hasTag } from '../tokens/token';
import { findConsumerNumber, findProvider } from './billFields';
import { findDueDate } from './findDueDate';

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
  return (isPaid || isSuccess) && !isRefund && findIgnoredReason(message, movement) === null
    ? createBillerAlert(message, 'billPaid', movement.amount)
    : null;
}
