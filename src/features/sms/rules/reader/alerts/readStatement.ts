import type { Alert } from '../../../../../model/alert';
import { toPaise, type Paise } from '../../../../../model/money';
import type { ParsedMessage } from '../parseMessage';
import { hasDigits, isCard } from '../spans/accounts';
import { parsePastDate } from '../spans/dates';
import { findFigure, type Figure } from '../spans/figures';
import { hasTag, type Token } from '../tokens/token';
import { findDueDate, isIssueDate } from './findDueDate';

/** A credit balance is a negative due. */
function toDue(figure: Figure | undefined): Paise | null {
  if (figure === undefined) return null;
  const { hundredths, sign } = figure.money;
  return toPaise(sign === 'minus' || sign === 'cr' ? -hundredths : hundredths);
}

/** An offer, an instalment, a fee or a refund is not the bill. */
function isOtherSubject({ tag, text, meaning }: Token): boolean {
  return tag === 'offer' || text === 'emi' || (meaning.kind ?? meaning.chargeType) !== undefined;
}

/** A figure that its sentence calls the bill: "Payment of Rs 500 for your card is due". */
function findUnlabelledTotal({
  keywords,
  figures,
  parties,
  accounts,
}: ParsedMessage): Figure | undefined {
  const figure =
    findFigure(figures, 'total') ??
    findFigure(figures, 'outstanding') ??
    findFigure(figures, 'amount');
  if (figure === undefined) return undefined;
  const hasMinimumDue = findFigure(figures, 'minimumDue') !== undefined;
  if (figure.role !== 'amount' && hasMinimumDue) return figure;

  const { sentence, start, previous } = figure.token;
  const words = keywords.filter((token) => token.sentence === sentence);
  const isOther = words.some(
    (token) =>
      ['mandate', 'conversion', 'failure', 'setup'].includes(token.tag) ||
      (token.start < start && isOtherSubject(token)),
  );
  if (isOther) return undefined;
  if (hasTag(words, 'statement') || hasTag(words, 'bill')) return figure;

  const isAutopay =
    hasTag(words, 'future') && parties.some(({ first }) => first.sentence === sentence);
  // "Pay Rs 500 towards your card", "Pay Rs 500 (min Rs 25)"
  const isDemand =
    previous.text === 'pay' &&
    (accounts.some(({ introducer }) => introducer === 'towards') ||
      findFigure(figures, 'minimum') !== undefined);
  const isCalledDue = keywords.some(
    (token) => token.tag === 'due' && token.sentence <= sentence + 1,
  );
  const isAtMerchant = parties.some(
    ({ role, first }) => role === 'at' && first.sentence === sentence,
  );
  return !isAutopay && !isAtMerchant && (hasMinimumDue || isDemand || isCalledDue)
    ? figure
    : undefined;
}

function statesOnlyDueDate({ figures, keywords, dates }: ParsedMessage): boolean {
  const namesBill = keywords.some(
    ({ tag, text }) => tag === 'statement' || tag === 'bill' || text === 'payment',
  );
  return figures.length === 0 && dates.length > 0 && namesBill && hasTag(keywords, 'due');
}

/** Reads a credit card's statement notice or due reminder. */
export function readStatement(message: ParsedMessage): Alert | null {
  const { keywords, figures, accounts, source } = message;
  const cards = accounts.filter((account) => isCard(account) && account.introducer !== 'via');
  const minimumDue = findFigure(figures, 'minimumDue');
  if (cards.length === 0 && source.accountType !== 'card' && minimumDue === undefined) return null;

  const total = findFigure(figures, 'totalDue') ?? findUnlabelledTotal(message);
  const minimum =
    minimumDue ??
    (total !== undefined || hasTag(keywords, 'due') ? findFigure(figures, 'minimum') : undefined);
  if (total === undefined && minimum === undefined && !statesOnlyDueDate(message)) return null;

  const numbered = cards.find(hasDigits) ?? accounts.find(({ instrument }) => instrument === null);
  const isIssued = keywords.some(
    ({ tag, text }) => tag === 'statement' || text === 'generated' || text === 'ready',
  );
  const issueDate = isIssued ? message.dates.find(isIssueDate) : undefined;
  return {
    kind: 'statement',
    account: {
      issuerId: source.issuerId,
      type: 'card',
      digits: numbered?.digits ?? null,
      isDebitCard: false,
    },
    isReminder: !isIssued || keywords.some(({ text }) => text === 'reminder' || text === 'overdue'),
    statementDate:
      issueDate === undefined ? null : parsePastDate(issueDate.text, message.receivedAt),
    dueDate: findDueDate(message),
    totalDue: toDue(total),
    minimumDue: toDue(minimum),
  };
}
