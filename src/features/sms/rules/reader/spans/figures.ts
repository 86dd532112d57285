import type { FigureRole } from '../../../data/vocabulary/term';
import { TagSet, type Token, type TokenizedText } from '../tokens/token';
import { findTrailingCurrency, readMoney, type Money } from './money';

export interface Figure {
  token: Token;
  role: FigureRole;
  money: Money;
}

const MAX_BARE_NUMBER_DIGITS = 8;
const LABEL_TERMINATORS = new TagSet('stop', 'verb', 'generalVerb', 'name', 'statement');
const LABEL_FILLERS = new TagSet('auxiliary', 'of', 'filler', 'your');
const AMOUNT_FILLERS = new TagSet('auxiliary', 'of', 'by', 'via', 'for');
const AMOUNT_INTRODUCERS = new TagSet('verb', 'generalVerb', 'amountLabel');
const BRAND_WORDS = new TagSet('word', 'issuer');
const RATE_WORDS = ['per', 'each', 'month', 'onwards'];
const GIFT_WORD = /^(?:e?voucher|coupon|gift)/;

/** Whether the words beside a number with no currency show that it is money. */
function isBareMoney(text: string, token: Token): boolean {
  const { next } = token;
  const isFormatted = /[.,]/.test(token.text);
  if (!isFormatted && (token.text.length > MAX_BARE_NUMBER_DIGITS || /^0\d/.test(token.text)))
    return false;
  // A unit follows: "5%", "200 points", "3 times", or a currency that is not in the table.
  if (text[token.end] === '%' || next.tag === 'points') return false;
  if (next.tag === 'word' && (!isFormatted || next.text.length === 3)) return false;

  if (LABEL_FILLERS.skipBefore(token).tag === 'figureLabel') return true;
  const introducer = AMOUNT_FILLERS.skipBefore(token);
  if (AMOUNT_INTRODUCERS.has(introducer)) return introducer.previous.tag !== 'points';
  if (!isFormatted || introducer.tag === 'word') return false;
  return introducer.tag === 'noun' || LABEL_FILLERS.skipAfter(token).tag === 'verb';
}

/** The role from a label that follows the figure: "Rs 500 is due", "Rs 500 Acme voucher". */
function findTrailingRole(token: Token): FigureRole {
  // "You have used Rs 500 of your limit"
  if (token.previous.text === 'used' && token.next.tag === 'of') return 'other';
  const gift = BRAND_WORDS.skipAfter(token);
  if (
    RATE_WORDS.includes(token.next.text) ||
    (gift.tag === 'figureLabel' && GIFT_WORD.test(gift.text))
  )
    return 'other';

  const label = LABEL_FILLERS.skipAfter(token);
  if (label.tag === 'due') return 'totalDue';
  if (label.tag !== 'figureLabel') return 'amount';
  const value = LABEL_FILLERS.skipAfter(label);
  const hasOwnFigure =
    value.tag === 'money' || value.tag === 'number' || (value.tag === 'in' && label === token.next);
  return hasOwnFigure ? 'amount' : (label.meaning.role ?? 'amount');
}

function introducesFigure({ next }: Token): boolean {
  return next.tag === 'money' || (next.tag === 'of' && next.next.tag === 'money');
}

/** A label applies to the next figure, unless a verb, a name or a full stop comes first. */
function updateLabelRole(role: FigureRole | undefined, token: Token): FigureRole | undefined {
  const { tag } = token;
  if (tag === 'figureLabel') return token.previous.tag === 'points' ? 'other' : token.meaning.role;
  if (tag === 'points') return 'other';
  if (role === undefined) return tag === 'due' && introducesFigure(token) ? 'totalDue' : undefined;
  // A noun takes the figure for itself: "limit restored after payment of Rs 500".
  if (tag === 'noun') return introducesFigure(token) ? undefined : role;
  return LABEL_TERMINATORS.has(token) ? undefined : role;
}

/** Finds each sum of money, with the role that the label beside it gives it. */
export function findFigures({ text, first }: TokenizedText): Figure[] {
  const figures: Figure[] = [];
  let labelRole: FigureRole | undefined;
  for (let token = first; !token.isBoundary; token = token.next) {
    const isMoney =
      token.tag === 'money' ||
      (token.tag === 'number' &&
        (findTrailingCurrency(text, token) !== null || isBareMoney(text, token)));
    if (!isMoney) {
      labelRole = updateLabelRole(labelRole, token);
      continue;
    }
    const money = readMoney(text, token);
    figures.push({ token, money, role: labelRole ?? findTrailingRole(token) });
    // The "Cr" of "Bal 500 Cr" is a sign, not a credit.
    if (labelRole !== undefined && token.next.text === money.sign) token.next.tag = 'filler';
    labelRole = undefined;
  }
  return figures;
}

export function isRupees({ money }: Figure): boolean {
  return money.currency === 'INR' && Number.isSafeInteger(money.hundredths);
}

/** The first rupee figure with this role. */
export function findFigure(figures: readonly Figure[], role: FigureRole): Figure | undefined {
  return figures.find((figure) => figure.role === role && isRupees(figure));
}
