import type { FigureRole } from '../../../data/vocabulary/term';
import {
  createTagSet,
  getToken,
  skipBackward,
  skipForward,
  type Token,
  type TokenizedText,
} from '../tokens/token';
import { readMoney, type Money } from './money';

export interface Figure {
  /** The index of its token. */
  index: number;
  role: FigureRole;
  money: Money;
}

const MAX_BARE_NUMBER_DIGITS = 8;

/** A label applies to the next figure unless one of these comes first. */
const LABEL_TERMINATORS = createTagSet('stop', 'verb', 'generalVerb', 'name', 'statement');
const LABEL_FILLERS = createTagSet('auxiliary', 'of', 'filler', 'your');
const RATE_WORDS = new Set(['per', 'each', 'month', 'onwards']);
const AMOUNT_FILLERS = createTagSet('auxiliary', 'of', 'by', 'via', 'for');
const AMOUNT_INTRODUCERS = createTagSet('verb', 'generalVerb', 'amountLabel');
const BRAND_WORDS = createTagSet('word', 'issuer');

/** Whether the words beside a number with no currency show that it is money. */
function isBareMoney({ text, tokens }: TokenizedText, index: number): boolean {
  const token = getToken(tokens, index);
  const next = getToken(tokens, index + 1);
  const isFormatted = /[.,]/.test(token.text);
  if (!isFormatted && (token.text.length > MAX_BARE_NUMBER_DIGITS || /^0\d/.test(token.text)))
    return false;
  // A unit follows: "5%", "3 times", "200 points", or a currency that is not in the table.
  if (text[token.end] === '%' || next.tag === 'points') return false;
  if (next.tag === 'word' && (!isFormatted || next.text.length === 3)) return false;

  if (getToken(tokens, skipBackward(tokens, index, LABEL_FILLERS)).tag === 'figureLabel')
    return true;
  const introducerIndex = skipBackward(tokens, index, AMOUNT_FILLERS);
  const introducer = getToken(tokens, introducerIndex);
  if (AMOUNT_INTRODUCERS.has(introducer.tag))
    return getToken(tokens, introducerIndex - 1).tag !== 'points';
  if (!isFormatted || introducer.tag === 'word') return false;
  return (
    introducer.tag === 'noun' ||
    getToken(tokens, skipForward(tokens, index, LABEL_FILLERS)).tag === 'verb'
  );
}

/** The role from a label that follows the figure: "Rs 500 is due", "Rs 500 Acme voucher". */
function findTrailingRole(tokens: readonly Token[], index: number): FigureRole {
  if (RATE_WORDS.has(getToken(tokens, index + 1).text)) return 'other';
  const gift = getToken(tokens, skipForward(tokens, index, BRAND_WORDS));
  if (gift.tag === 'figureLabel' && /^(?:e?voucher|coupon|gift)/.test(gift.text)) return 'other';

  const labelIndex = skipForward(tokens, index, LABEL_FILLERS);
  const label = getToken(tokens, labelIndex);
  if (label.tag === 'due') return 'totalDue';
  const valueTag = getToken(tokens, skipForward(tokens, labelIndex, LABEL_FILLERS)).tag;
  const hasOwnFigure = valueTag === 'money' || valueTag === 'number';
  return label.tag === 'figureLabel' && !hasOwnFigure ? (label.term?.role ?? 'amount') : 'amount';
}

/** A noun takes the figure from an earlier label: "limit restored after payment of Rs 500". */
function introducesAmount(tokens: readonly Token[], index: number): boolean {
  const next = getToken(tokens, index + 1);
  return next.tag === 'money' || (next.tag === 'of' && getToken(tokens, index + 2).tag === 'money');
}

/** Finds each sum of money, with the role that the label beside it gives it. */
export function findFigures(message: TokenizedText): Figure[] {
  const { tokens } = message;
  const figures: Figure[] = [];
  let labelRole: FigureRole | undefined;
  tokens.forEach(({ tag, term }, index) => {
    if (tag === 'money' || tag === 'number') {
      const money = readMoney(message, index);
      if (money.currency === null && !isBareMoney(message, index)) return;
      figures.push({ index, money, role: labelRole ?? findTrailingRole(tokens, index) });
      // The "Cr" of "Bal 500 Cr" is a sign, not a credit.
      const next = getToken(tokens, index + 1);
      if (labelRole !== undefined && next.text === money.sign) next.tag = 'filler';
      labelRole = undefined;
    } else if (tag === 'figureLabel') {
      labelRole = term?.role;
    } else if (tag === 'due' && introducesAmount(tokens, index)) {
      labelRole ??= 'totalDue';
    } else if (tag === 'points') {
      labelRole = 'other';
    } else if (LABEL_TERMINATORS.has(tag) || (tag === 'noun' && introducesAmount(tokens, index))) {
      labelRole = undefined;
    }
  });
  return figures;
}

export function findFigure(figures: readonly Figure[], role: FigureRole): Figure | undefined {
  return figures.find((figure) => figure.role === role && isRupees(figure));
}

export function isRupees({ money }: Figure): boolean {
  return (money.currency ?? 'INR') === 'INR' && Number.isSafeInteger(money.hundredths);
}
