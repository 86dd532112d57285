import { memoize } from 'es-toolkit';

import {
  findIssuerByHeader,
  getIssuer,
  UNKNOWN_ISSUER_ID,
  type Issuer,
} from '../../../../model/issuers';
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

function createSource(header: string, issuer: Issuer | null): Source {
  const kind = issuer?.cardHeaders?.includes(header) ? 'card' : (issuer?.kind ?? 'bank');
  return {
    issuerId: issuer?.id ?? (header || UNKNOWN_ISSUER_ID),
    accountType: kind === 'bank' ? null : kind,
    billerName: BILLER_SENDERS.find(({ headers }) => headers.includes(header))?.name ?? null,
  };
}

// An inbox has thousands of messages from a few dozen senders.
const identifySender = memoize((sender: string): Source | null => {
  const header = parseSenderHeader(sender);
  return header === null ? null : createSource(header, findIssuerByHeader(header));
});

/** A pasted message has an empty `sender`. A header that the user added is its own issuer id. */
export function identifySource(sender: string, first: Token): Source {
  return identifySender(sender) ?? createSource('', getIssuer(findNamedIssuerId(first) ?? ''));
}
