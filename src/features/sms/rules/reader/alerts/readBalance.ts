import type { AccountHint, Alert } from '../../../../../model/alert';
import { toPaise, type Paise } from '../../../../../model/money';
import type { ParsedMessage } from '../parseMessage';
import { hasDigits, isTrackable } from '../spans/accounts';
import { parsePastDate } from '../spans/dates';
import { findFigure, type Figure } from '../spans/figures';
import { createAccountHint } from './accountHint';

function toSignedPaise(figure: Figure | undefined): Paise | null {
  if (figure === undefined) return null;
  const { hundredths, sign } = figure.money;
  return toPaise(sign === 'minus' || sign === 'dr' ? -hundredths : hundredths);
}

export function findBalances(
  { figures }: ParsedMessage,
  account: AccountHint,
): { balance: Paise | null; availableLimit: Paise | null } {
  // A plain "limit" is the available one only after a payment.
  const remainingLimit = figures[0]?.role === 'amount' ? findFigure(figures, 'limit') : undefined;
  const available = findFigure(figures, 'availableBalance');
  // What is "available" on a credit card is its limit.
  return account.type === 'card'
    ? {
        balance: null,
        availableLimit: toSignedPaise(
          findFigure(figures, 'availableLimit') ?? available ?? remainingLimit,
        ),
      }
    : { balance: toSignedPaise(available ?? findFigure(figures, 'balance')), availableLimit: null };
}

/** Reads a message that only reports a balance or an available limit. */
export function readBalance(message: ParsedMessage): Alert | null {
  const mention = message.accounts.find(hasDigits) ?? message.accounts[0];
  const figureStart = message.figures[0]?.token.start ?? 0;
  const isHypothetical = message.keywords.some(
    ({ tag, start }) => (tag === 'offer' || tag === 'future') && start < figureStart,
  );
  if (mention === undefined || !isTrackable(mention) || isHypothetical) return null;

  const account = createAccountHint(message, mention);
  const { balance, availableLimit } = findBalances(message, account);
  if (balance === null && availableLimit === null) return null;

  const [date] = message.dates;
  const statedDate = date === undefined ? null : parsePastDate(date.text, message.receivedAt);
  return { kind: 'balance', account, balance, availableLimit, statedDate };
}
