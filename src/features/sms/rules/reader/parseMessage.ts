import type { Instant } from '../../../../model/dates';

import type { Source } from './identifySource';
import { findAccounts, type AccountMention } from './spans/accounts';
import { findFigures, type Figure } from './spans/figures';
import { markParties, type Party } from './spans/parties';
import { findReference } from './spans/references';
import { removeAdvice } from './tokens/removeAdvice';
import type { Token, TokenizedText } from './tokens/token';

/** The typed spans of a message. Their indexes refer to `tokens`, which hold no advice. */
export interface ParsedMessage extends TokenizedText {
  source: Source;
  receivedAt: Instant;
  figures: Figure[];
  accounts: AccountMention[];
  parties: Party[];
  reference: string | null;
  /** The tokens that opened the removed advice. */
  advice: Token[];
}

export function parseMessage(
  tokenized: TokenizedText,
  source: Source,
  receivedAt: Instant,
): ParsedMessage {
  const { text } = tokenized;

  const tokens = removeAdvice(tokenized.tokens);
  const message = { text, tokens };
  const reference = findReference(message);
  // Names are marked before figures and accounts, so that their words label nothing.
  const parties = markParties(message);
  return {
    text,
    tokens,
    source,
    receivedAt,
    figures: findFigures(message),
    accounts: findAccounts(tokens, source.issuerId),
    parties,
    reference,
    advice: tokenized.tokens.filter(({ tag }) => tag === 'advice'),
  };
}
