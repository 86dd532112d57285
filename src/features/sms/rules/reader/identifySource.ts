import { findIssuerByHeader, getIssuer } from '../../../../model/issuers';
import { BILLER_SENDERS } from '../../data/billerSenders';
import { parseSenderHeader } from '../senders';
import { TagSet, type Token } from './tokens/token';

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
const PRODUCT_WORDS = new TagSet('issuer', 'word');
const PARTY_INTRODUCERS = new TagSet('at', 'to', 'from', 'by', 'towards');

/** The issuer named with an account ("Acme Bank Card"), else the one that signs the message. */
function findNamedIssuerId(first: Token): string | undefined {
  let signatureId: string | undefined;
  for (let token = first; !token.isBoundary; token = token.next) {
    const { issuerId } = token.meaning;
    // A co-branded card names its issuer last: "Amazon Pay ICICI Bank Credit Card".
    if (issuerId === undefined || token.next.meaning.issuerId !== undefined) continue;
    const { tag } = PRODUCT_WORDS.skipAfter(token);
    const isParty = PARTY_INTRODUCERS.has(token.previous);
    if (tag === 'account' || tag === 'mask' || (token.tag === 'account' && !isParty))
      return issuerId;
    if (!isParty) signatureId = issuerId;
  }
  return signatureId;
}

/** A pasted message has an empty `sender`. A header that the user added is its own issuer id. */
export function identifySource(sender: string, first: Token): Source {
  const header = parseSenderHeader(sender) ?? '';
  const issuer =
    header === '' ? getIssuer(findNamedIssuerId(first) ?? '') : findIssuerByHeader(header);
  const kind = issuer?.cardHeaders?.includes(header) ? 'card' : (issuer?.kind ?? 'bank');
  return {
    issuerId: issuer?.id ?? (header || UNKNOWN_ISSUER_ID),
    accountType: kind === 'bank' ? null : kind,
    billerName: BILLER_NAMES_BY_HEADER.get(header) ?? null,
  };
}
