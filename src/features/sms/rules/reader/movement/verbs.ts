import { listSentenceTokens, TagSet, type Token } from '../tokens/token';

const CLAUSE_STARTS = new TagSet('stop', 'lineBreak', 'auxiliary');
const INCOMPLETE_STATES = new TagSet('not', 'pending');
const MAX_HEADLINE_LENGTH = 40;
const AMOUNT_PRONOUNS = ['it', 'same'];

/** The verbs that no "will", "to be" or "not" governs. */
export function listCompletedVerbs(first: Token): Token[] {
  const verbs: Token[] = [];
  let isCompleted = true;
  for (let token = first; !token.isBoundary; token = token.next) {
    const { tag } = token;
    if (tag === 'future' || tag === 'not') isCompleted = false;
    else if (!isCompleted) isCompleted = CLAUSE_STARTS.has(token);
    else if (tag === 'verb' || tag === 'generalVerb') verbs.push(token);
  }
  return verbs;
}

/** A verb in a headline ("Amount deducted! Rs 500…") or in the next sentence ("It was reversed"). */
function isAdjacentVerb(verb: Token, amount: Token): boolean {
  if (verb.sentence === amount.sentence + 1) return verb.tag === 'verb';
  const isHeadline =
    verb.end <= MAX_HEADLINE_LENGTH && (verb.next.tag === 'stop' || verb.next.tag === 'success');
  return (
    verb.sentence === amount.sentence - 1 && (isHeadline || amount.previous.tag === 'amountLabel')
  );
}

export function listAdjacentVerbs(verbs: readonly Token[], amount: Token): Token[] {
  const adjacentVerbs = verbs.filter((verb) => isAdjacentVerb(verb, amount));
  // "Txn of Rs 500 was not completed. Any amount debited will be returned."
  const isConditional =
    adjacentVerbs.some(({ meaning }) => meaning.direction === 'debit') &&
    listSentenceTokens(amount).some((token) => INCOMPLETE_STATES.has(token));
  return isConditional
    ? adjacentVerbs.filter(({ meaning }) => meaning.direction !== 'debit')
    : adjacentVerbs;
}

/** "Rs 500 was debited. It has been reversed." */
export function isLaterReversal({ meaning, sentence, previous }: Token, amount: Token): boolean {
  return (
    meaning.kind === 'refund' &&
    sentence === amount.sentence + 1 &&
    previous.tag === 'auxiliary' &&
    AMOUNT_PRONOUNS.includes(previous.previous.text)
  );
}
