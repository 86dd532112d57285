import type { Instant } from '../../../../model/dates';
import { CUE_TERMS } from '../../data/vocabulary/cueTerms';
import { MOVEMENT_TERMS } from '../../data/vocabulary/movementTerms';
import type { Source } from './identifySource';
import { findAccounts, type AccountMention } from './spans/accounts';
import { findFigures, type Figure } from './spans/figures';
import { markParties } from './spans/parties';
import type { Party } from './spans/party';
import { findReference } from './spans/references';
import { removeAdvice } from './tokens/removeAdvice';
import { TagSet, type Token, type TokenizedText } from './tokens/token';

/** The typed spans of a message, each list in reading order. Its tokens hold no advice. */
export interface ParsedMessage extends TokenizedText {
  source: Source;
  receivedAt: Instant;
  figures: Figure[];
  accounts: AccountMention[];
  parties: Party[];
  reference: string | null;
  dates: Token[];
  times: Token[];
  /** The verbs, nouns and cues that say what happened. */
  keywords: Token[];
  /** The tokens that marked the removed advice. */
  advice: Token[];
}

const KEYWORDS = new TagSet(
  ...[...MOVEMENT_TERMS, ...CUE_TERMS].map(({ tag }) => tag),
  'beneficiary',
  'not',
);

/** A longer line is a sentence. A shorter one is a field, such as "To Acme". */
const MAX_FIELD_LINE_LENGTH = 52;

function endsSentence(text: string, { tag, start, previous }: Token): boolean {
  if (tag === 'stop') return previous.tag !== 'at';
  if (tag !== 'lineBreak' || start <= MAX_FIELD_LINE_LENGTH) return false;
  return !/[\n~|]/.test(text.slice(start - MAX_FIELD_LINE_LENGTH, start));
}

export function parseMessage(
  tokenized: TokenizedText,
  source: Source,
  receivedAt: Instant,
): ParsedMessage {
  const advice = removeAdvice(tokenized);
  const reference = findReference(tokenized);
  // Names are marked before figures and accounts, so that their words label nothing.
  const parties = markParties(tokenized);
  const figures = findFigures(tokenized);
  const { text, first } = tokenized;
  const accounts = findAccounts(first, source);

  const dates: Token[] = [];
  const times: Token[] = [];
  const keywords: Token[] = [];
  let sentence = 0;
  for (let token = first; !token.isBoundary; token = token.next) {
    // Numbered again, now that names have claimed their full stops.
    token.sentence = sentence;
    if (endsSentence(text, token)) sentence++;
    else if (token.tag === 'date') dates.push(token);
    else if (token.tag === 'time') times.push(token);
    else if (token.tag === 'word' || token.tag === 'name') continue;
    else if (KEYWORDS.has(token)) keywords.push(token);
  }
  return {
    text,
    first,
    source,
    receivedAt,
    figures,
    accounts,
    parties,
    reference,
    dates,
    times,
    keywords,
    advice,
  };
}
