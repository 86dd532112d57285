import type { ParsedMessage } from '../parseMessage';
import { isTrackable, type AccountMention } from '../spans/accounts';
import type { Figure } from '../spans/figures';
import type { Party, PartyRole } from '../spans/party';
import { hasTag, TagSet, type Token } from '../tokens/token';
import { isLaterReversal, listAdjacentVerbs, listCompletedVerbs } from './verbs';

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

// An alert states its amount early. The bound keeps the time linear in the number of figures.
const MAX_CANDIDATE_FIGURES = 6;

/** In "for your purchase of Rs 900, Rs 9 was credited", the first figure is only context. */
export function isContext({ token }: Figure): boolean {
  return (
    token.previous.tag === 'of' && CONTEXT_INTRODUCERS.has(NOUN_PHRASE_WORDS.skipBefore(token))
  );
}

/** Like `filter`, but copies nothing when every item passes, as in most alerts. */
function filterOrReuse<Item>(items: Item[], predicate: (item: Item) => boolean): Item[] {
  return items.every(predicate) ? items : items.filter(predicate);
}

function createMovement(message: ParsedMessage, amount: Figure, verbs: Token[]): Movement {
  const { sentence } = amount.token;
  const lastSentence = Math.max(sentence, verbs.at(-1)?.sentence ?? sentence);
  return {
    amount,
    verbs: hasTag(verbs, 'verb') ? filterOrReuse(verbs, ({ tag }) => tag === 'verb') : verbs,
    firstSentence: Math.min(sentence, verbs[0]?.sentence ?? sentence),
    lastSentence,
    keywords: filterOrReuse(message.keywords, (keyword) => keyword.sentence <= lastSentence),
    parties: filterOrReuse(message.parties, ({ first }) => first.sentence <= lastSentence),
    trackableAccounts: filterOrReuse(
      message.accounts,
      (account) => account.first.sentence <= lastSentence && isTrackable(account),
    ),
  };
}

/** Pairs an unlabelled figure with the verbs of its sentence, or else of a sentence beside it. */
export function findMovement(message: ParsedMessage): Movement | null {
  const amounts = message.figures.filter(
    ({ role }, index) => index < MAX_CANDIDATE_FIGURES && (role === 'amount' || role === 'total'),
  );
  const firstAmount = amounts[0];
  if (firstAmount === undefined) return null;

  const verbs = listCompletedVerbs(message.first);
  for (const amount of amounts) {
    const { sentence } = amount.token;
    if (!verbs.some((verb) => verb.sentence === sentence)) continue;
    const subject = amounts.find(
      (figure) => figure.token.sentence === sentence && !isContext(figure),
    );
    return createMovement(
      message,
      subject ?? amount,
      filterOrReuse(
        verbs,
        (verb) => verb.sentence === sentence || isLaterReversal(verb, amount.token),
      ),
    );
  }
  return createMovement(message, firstAmount, listAdjacentVerbs(verbs, firstAmount.token));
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
