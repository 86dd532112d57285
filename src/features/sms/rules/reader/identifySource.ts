import { findIssuerByHeader, getIssuer } from '../../../../model/issuers';
import { BILLER_SENDERS } from '../../data/billerSenders';
import { parseSenderHeader } from '../senders';
import { createTagSet, getToken, skipForward, type Token } from './tokens/token';

/** Who sent a message. */
export interface Source {
  issuerId: string;
  /** The only type of account that this sender writes about, if there is one. */
  accountType: 'card' | 'wallet' | null;
  billerName: string | null;
}

const UNKNOWN_ISSUER_ID = 'unknown';
const BILLER_NAMES_BY_HEADER = new Map(
  BILLER_SENDERS.flatMap(({ name, headers }) => headers.map((header) => [header, name] as const)),
);
const PRODUCT_WORDS = createTagSet('issuer', 'word');
const PARTY_INTRODUCERS = createTagSet('at', 'to', 'from', 'by', 'towards');

/** The issuer named with an account ("Acme Bank Card"), else the one that signs the message. */
function findNamedIssuerId(tokens: readonly Token[]): string | undefined {
  let signatureId: string | undefined;
  for (const [index, { tag, term }] of tokens.entries()) {
    if (term?.issuerId === undefined) continue;
    const nextTag = getToken(tokens, skipForward(tokens, index, PRODUCT_WORDS)).tag;
    const isParty = PARTY_INTRODUCERS.has(getToken(tokens, index - 1).tag);
    // A co-branded card names its issuer last: "Amazon Pay ICICI Bank Credit Card".
    if (getToken(tokens, index + 1).term?.issuerId !== undefined) continue;
    if (nextTag === 'account' || nextTag === 'mask' || (tag === 'account' && !isParty))
      return term.issuerId;
    if (!isParty) signatureId = term.issuerId;
  }
  return signatureId;
}

/** A pasted message has an empty `sender`. A header that the user added is its own issuer id. */
export function identifySource(sender: string, tokens: readonly Token[]): Source {
  const header = parseSenderHeader(sender) ?? '';
  const issuer =
    header === '' ? getIssuer(findNamedIssuerId(tokens) ?? '') : findIssuerByHeader(header);
  const kind = issuer?.cardHeaders?.includes(header) ? 'card' : (issuer?.kind ?? 'bank');
  return {
    issuerId: issuer?.id ?? (header || UNKNOWN_ISSUER_ID),
    accountType: kind === 'bank' ? null : kind,
    billerName: BILLER_NAMES_BY_HEADER.get(header) ?? null,
  };
}
