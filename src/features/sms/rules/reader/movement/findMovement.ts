import type { ParsedMessage } from '../parseMessage';
import type { Figure } from '../spans/figures';
import {
  createTagSet,
  getSentence,
  getToken,
  skipBackward,
  type Token,
  type TokenRange,
} from '../tokens/token';

/** The part of a message that may say that money moved. */
export interface Movement {
  amount: Figure;
  /** The indexes of the verbs that report something as done, the main verb first. */
  verbIndexes: number[];
  /** From the sentence of the amount to the sentence of the verb, or the reverse. */
  range: TokenRange;
}

const CLAUSE_STARTS = createTagSet('stop', 'lineBreak', 'auxiliary');
const NOUN_PHRASE_WORDS = createTagSet('of', 'noun', 'your', 'filler', 'channel', 'word');
const CONTEXT_INTRODUCERS = createTagSet('for', 'on', 'towards');

/** The indexes of the verbs that no "will", "to be" or "not" governs. */
function listCompletedVerbs(tokens: readonly Token[]): number[] {
  const indexes: number[] = [];
  let isCompleted = true;
  tokens.forEach(({ tag }, index) => {
    if (tag === 'verb' || tag === 'generalVerb') {
      if (isCompleted) indexes.push(index);
    } else if (tag === 'future' || tag === 'not') {
      isCompleted = false;
    } else if (!isCompleted) {
      isCompleted = CLAUSE_STARTS.has(tag);
    }
  });
  return indexes;
}

/** In "for your purchase of Rs 900, Rs 9 was credited", the first figure is only context. */
function isContext(tokens: readonly Token[], { index }: Figure): boolean {
  const introducer = getToken(tokens, skipBackward(tokens, index, NOUN_PHRASE_WORDS));
  return getToken(tokens, index - 1).tag === 'of' && CONTEXT_INTRODUCERS.has(introducer.tag);
}

function isWithin(index: number, { start, end }: TokenRange): boolean {
  return index >= start && index < end;
}

// An alert states its amount early. The bound keeps the time linear in the number of figures.
const MAX_CANDIDATE_AMOUNTS = 5;
const MAX_HEADLINE_TOKENS = 6;

/** Pairs an unlabelled figure with the verbs of its sentence, or else of a sentence beside it. */
export function findMovement({ tokens, figures }: ParsedMessage): Movement | null {
  const amounts = figures
    .filter(({ role }) => role === 'amount' || role === 'total')
    .slice(0, MAX_CANDIDATE_AMOUNTS);
  const firstAmount = amounts[0];
  if (firstAmount === undefined) return null;

  const verbs = listCompletedVerbs(tokens);
  const createMovement = (amount: Figure, range: TokenRange): Movement => {
    const indexes = verbs.filter((index) => isWithin(index, range));
    const specificIndexes = indexes.filter((index) => getToken(tokens, index).tag === 'verb');
    return { amount, range, verbIndexes: specificIndexes.length > 0 ? specificIndexes : indexes };
  };

  for (const amount of amounts) {
    const sentence = getSentence(tokens, amount.index);
    if (!verbs.some((index) => isWithin(index, sentence))) continue;
    const subject = amounts.find(
      (figure) => isWithin(figure.index, sentence) && !isContext(tokens, figure),
    );
    return createMovement(subject ?? amount, sentence);
  }

  // The verb may be in a headline ("Amount deducted! Rs 500…") or follow ("…It was reversed").
  const { start, end } = getSentence(tokens, firstAmount.index);
  const previousStart = start === 0 ? 0 : getSentence(tokens, start - 1).start;
  const hasHeadline =
    start - previousStart <= MAX_HEADLINE_TOKENS ||
    getToken(tokens, firstAmount.index - 1).tag === 'amountLabel';
  const nextSentence = getSentence(tokens, end + 1);
  const isVerbNext = verbs.some(
    (index) => isWithin(index, nextSentence) && getToken(tokens, index).tag === 'verb',
  );
  return createMovement(firstAmount, {
    start: hasHeadline ? previousStart : start,
    end: isVerbNext ? nextSentence.end : end,
  });
}
