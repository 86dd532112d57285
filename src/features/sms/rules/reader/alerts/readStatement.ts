import type { Alert } from '../../../../../model/alert';
import { toPaise, type Paise } from '../../../../../model/money';
import type { ParsedMessage } from '../parseMessage';
import { isCard } from '../spans/accounts';
import { parsePastDate } from '../spans/dates';
import { findFigure, type Figure } from '../spans/figures';
import { getSentence, hasTag } from '../tokens/token';
import { findDueDate, isIssueDate } from './findDueDate';

/** A credit balance is a negative due. */
function toDue(figure: Figure | undefined): Paise | null {
  if (figure === undefined) return null;
  const { hundredths, sign } = figure.money;
  return toPaise(sign === 'minus' || sign === 'cr' ? -hundredths : hundredths);
}

/** A figure that its sentence calls the bill: "Payment of Rs 500 for your card is due". */
function findUnlabelledTotal({ tokens, figures }: ParsedMessage): Figure | undefined {
  const figure =
    findFigure(figures, 'total') ??
    findFigure(figures, 'outstanding') ??
    findFigure(figures, 'amount');
  if (figure === undefined) return undefined;
  if (figure.role !== 'amount' && findFigure(figures, 'minimumDue')) return figure;
  const { start, end } = getSentence(tokens, figure.index);
  const sentence = tokens.slice(start, end);
  const isOtherSubject = tokens
    .slice(start, figure.index)
    .some(
      ({ tag, text, term }) =>
        tag === 'offer' || text === 'emi' || (term?.kind ?? term?.chargeType) !== undefined,
    );
  if (isOtherSubject || hasTag(sentence, 'mandate') || hasTag(sentence, 'conversion'))
    return undefined;
  if (hasTag(sentence, 'statement') || hasTag(sentence, 'bill')) return figure;
  const isAutopay = hasTag(sentence, 'future') && hasTag(sentence, 'name');
  const hasMinimum = figures.some(
    ({ role }) => role === 'minimumDue' || (role === 'minimum' && sentence[0]?.text === 'pay'),
  );
  return (hasMinimum || hasTag(tokens, 'due')) && !isAutopay ? figure : undefined;
}

/** Reads a credit card's statement notice or due reminder. */
export function readStatement(message: ParsedMessage): Alert | null {
  const { tokens, figures, accounts, source } = message;
  const cards = accounts.filter((account) => isCard(account) && account.introducer !== 'via');
  if (cards.length === 0 && source.accountType !== 'card' && !findFigure(figures, 'minimumDue'))
    return null;

  const total = findFigure(figures, 'totalDue') ?? findUnlabelledTotal(message);
  const minimum =
    findFigure(figures, 'minimumDue') ??
    (total !== undefined || hasTag(tokens, 'due') ? findFigure(figures, 'minimum') : undefined);
  const dueDate = findDueDate(message);
  const statesOnlyDueDate =
    dueDate !== null &&
    figures.length === 0 &&
    hasTag(tokens, 'due') &&
    tokens.some(({ tag, text }) => tag === 'statement' || tag === 'bill' || text === 'payment');
  if (total === undefined && minimum === undefined && !statesOnlyDueDate) return null;

  const numbered = [...cards, ...accounts.filter(({ instrument }) => instrument === null)].find(
    ({ digits }) => digits !== null,
  );
  const issueDate = tokens.find(({ tag }, index) => tag === 'date' && isIssueDate(tokens, index));
  const isIssued = tokens.some(
    ({ tag, text }) => tag === 'statement' || text === 'generated' || text === 'ready',
  );
  return {
    kind: 'statement',
    account: {
      issuerId: source.issuerId,
      type: 'card',
      digits: numbered?.digits ?? null,
      isDebitCard: false,
    },
    isReminder: !isIssued || tokens.some(({ text }) => text === 'reminder' || text === 'overdue'),
    statementDate:
      isIssued && issueDate !== undefined
        ? parsePastDate(issueDate.text, message.receivedAt)
        : null,
    dueDate,
    totalDue: toDue(total),
    minimumDue: toDue(minimum),
  };
}
