import type { Direction } from '../../../../../model/records/transaction';
import type { Instrument } from '../../../data/vocabulary/term';
import { PREPOSITIONS, TagSet, type Tag, type Token } from '../tokens/token';

export interface AccountMention {
  first: Token;
  last: Token;
  /** Null for a mask with no word for what it is. */
  instrument: Instrument | null;
  digits: string | null;
  owner: 'holder' | 'otherParty' | null;
  /** The tag of the token before the whole phrase, such as `from` in "from your Acme card". */
  introducer: Tag;
  /** What the wording says happened to this account. */
  direction: Direction | null;
}

const NUMBER_FILLERS = new TagSet('numberLabel', 'otherIdLabel');
const MODIFIERS = new TagSet(
  'word',
  'issuer',
  'filler',
  'numberLabel',
  'identifier',
  'account',
  'topic',
);
const VERB_FILLERS = new TagSet('auxiliary', 'filler', 'success');
const AMOUNT_FILLERS = new TagSet('money', 'of', 'success');
const OTHER_PARTY_LABELS = new TagSet('beneficiary', 'remitter');
/** A mask after one of these hides a phone number or a reference. */
const OTHER_MASK_LABELS = new TagSet('consumerLabel', 'referenceLabel', 'otherIdLabel');

function readDigits({ tag, text }: Token): string | null {
  const isAccountNumber =
    tag === 'mask' || tag === 'identifier' || (tag === 'number' && !/[.,]/.test(text));
  return isAccountNumber ? (/\d{2,4}$/.exec(text.slice(-4))?.[0] ?? null) : null;
}

function getDirection({ tag, meaning }: Token): Direction | null {
  return tag === 'verb' || tag === 'noun' ? (meaning.direction ?? null) : null;
}

function findDirection(introducer: Token, last: Token): Direction | null {
  const { tag } = introducer;
  if (tag === 'from' || tag === 'by') return 'debit';
  if (tag === 'towards') return 'credit';
  // "debited to your card"
  if (tag === 'to' || tag === 'in') {
    return getDirection(AMOUNT_FILLERS.skipBefore(introducer)) ?? (tag === 'to' ? 'credit' : null);
  }
  return PREPOSITIONS.has(introducer) ? null : getDirection(VERB_FILLERS.skipAfter(last));
}

function findOwner(determiner: Token, { next }: Token): AccountMention['owner'] {
  if (determiner.tag === 'your') return 'holder';
  const namesOwner =
    (next.tag === 'of' && next.next.tag === 'name') ||
    (determiner.tag === 'name' && determiner.text.endsWith("'s"));
  return namesOwner || OTHER_PARTY_LABELS.has(determiner) ? 'otherParty' : null;
}

function readMention(first: Token, determiner: Token, issuerId: string): AccountMention {
  const number =
    first.tag === 'mask'
      ? first
      : NUMBER_FILLERS.skipAfter(first.next.text === '(' ? first.next : first);
  const digits = readDigits(number);
  const last = digits !== null || number.tag === 'mask' ? number : first;
  const hasDeterminer = determiner.tag === 'your' || OTHER_PARTY_LABELS.has(determiner);
  const introducer = hasDeterminer ? determiner.previous : determiner;
  const { instrument = null, issuerId: namedIssuerId = issuerId } = first.meaning;
  return {
    first,
    last,
    instrument: instrument === 'wallet' && namedIssuerId !== issuerId ? 'external' : instrument,
    digits,
    owner: findOwner(determiner, last),
    introducer: introducer.tag,
    direction: findDirection(introducer, last),
  };
}

/** Finds each mention of an account or a card, the holder's or another party's. */
export function findAccounts(first: Token, issuerId: string): AccountMention[] {
  const mentions: AccountMention[] = [];
  for (let token = first; !token.isBoundary; token = token.next) {
    if (token.tag !== 'account' && token.tag !== 'mask') continue;
    const determiner = MODIFIERS.skipBefore(token);
    if (token.tag === 'mask' && OTHER_MASK_LABELS.has(determiner)) continue;
    const mention = readMention(token, determiner, issuerId);
    mentions.push(mention);
    token = mention.last;
  }
  return mentions;
}

/** Whether the mention may be one of the holder's tracked accounts. */
export function isTrackable({ owner, instrument }: AccountMention): boolean {
  return owner !== 'otherParty' && instrument !== 'external';
}

export function isCard({ instrument }: AccountMention): boolean {
  return instrument === 'creditCard' || instrument === 'card';
}

export function hasDigits({ digits }: AccountMention): boolean {
  return digits !== null;
}
