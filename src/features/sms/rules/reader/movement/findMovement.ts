import type { ParsedMessage } from '../parseMessage';
import { isTrackable, type AccountMention } from '../spans/accounts';
import type { Figure } from '../spans/figures';
import type { Party, PartyRole } from '../spans/party';
import { TagSet, type Token } from '../tokens/token';

/** The part of a message that may say that money moved. */
export interface Movement {
  amount: Figure;
  /** The verbs that report something as done. General verbs count only where no other does. */
  verbs: Token[];
  /** The numbers of the sentences that hold the amount and its verb, or its headline. */
  firstSentence: number;
  lastSentence: number;
  /** These three stop at `lastSentence`, so they exclude closing slogans and offers. */
  keywords: Token[];
  parties: Party[];
  trackableAccounts: AccountMention[];
}

const NOUN_PHRASE_WORDS = new TagSet('of', 'noun', 'your', 'filler', 'channel', 'word');
const CONTEXT_INTRODUCERS = new TagSet('for', 'on', 'towards');
const CLAUSE_STARTS = new TagSet('stop', 'lineBreak', 'auxiliary');
// An alert states its amount early. The bound keeps the time linear in the number of figures.
const MAX_CANDIDATE_AMOUNTS = 5;
const MAX_HEADLINE_LENGTH = 40;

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

/** In "for your purchase of Rs 900, Rs 9 was credited", the first figure is only context. */
function isContext({ token }: Figure): boolean {
  return (
    token.previous.tag === 'of' && CONTEXT_INTRODUCERS.has(NOUN_PHRASE_WORDS.skipBefore(token))
  );
}

function createMovement(message: ParsedMessage, amount: Figure, verbs: Token[]): Movement {
  const { sentence } = amount.token;
  const lastSentence = Math.max(sentence, verbs.at(-1)?.sentence ?? sentence);
  const specificVerbs = verbs.filter(({ tag }) => tag === 'verb');
  return {
    amount,
    verbs: specificVerbs.length > 0 ? specificVerbs : verbs,
    firstSentence: Math.min(sentence, verbs[0]?.sentence ?? sentence),
    lastSentence,
    keywords: message.keywords.filter((keyword) => keyword.sentence <= lastSentence),
    parties: message.parties.filter(({ first }) => first.sentence <= lastSentence),
    trackableAccounts: message.accounts.filter(
      (account) => account.first.sentence <= lastSentence && isTrackable(account),
    ),
  };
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

/** Pairs an unlabelled figure with the verbs of its sentence, or else of a sentence beside it. */
export function findMovement(message: ParsedMessage): Movement | null {
  const amounts = message.figures
    .filter(({ role }) => role === 'amount' || role === 'total')
    .slice(0, MAX_CANDIDATE_AMOUNTS);
  const firstAmount = amounts[0];
  if (firstAmount === undefined) return null;

  const verbs = listCompletedVerbs(message.first);
  for (const amount of amounts) {
    const { sentence } = amount.token;
    const ownVerbs = verbs.filter((verb) => verb.sentence === sentence);
    if (ownVerbs.length === 0) continue;
    const subject = amounts.find(
      (figure) => figure.token.sentence === sentence && !isContext(figure),
    );
    return createMovement(message, subject ?? amount, ownVerbs);
  }
  return createMovement(
    message,
    firstAmount,
    verbs.filter((verb) => isAdjacentVerb(verb, firstAmount.token)),
  );
}

export function hasParty({ parties }: Movement, ...roles: PartyRole[]): boolean {
  return parties.some(({ role }) => roles.includes(role));
}

/** The nouns that say what the amount is: those before it, and one right after it. */
export function listAmountNouns({ keywords, amount }: Movement): Token[] {
  return keywords.filter(
    (token) =>
      token.tag === 'noun' && (token.start < amount.token.start || token === amount.token.next),
  );
}
