import type { Direction } from '../../../../../model/records/transaction';
import type { Instrument } from '../../../data/vocabulary/term';
import type { Source } from '../identifySource';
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
const MASKED_PHONE_NUMBER = /^[6-9][\dx*]{9}$/;

function readDigits({ tag, text }: Token): string | null {
  const isAccountNumber =
    tag === 'mask' || tag === 'identifier' || (tag === 'number' && !/[.,]/.test(text));
  return isAccountNumber ? (/\d{2,4}$/.exec(text.slice(-4))?.[0] ?? null) : null;
}

function getDirection({ tag, meaning }: Token): Direction | null {
  return tag === 'verb' || tag === 'noun' ? (meaning.direction ?? null) : null;
}

function findAccountDirection(introducer: Token, last: Token): Direction | null {
  const { tag } = introducer;
  if (tag === 'from' || tag === 'by') return 'debit';
  if (tag === 'towards') return 'credit';
  // "debited to your card"
  if (tag === 'to' || tag === 'in' || introducer.text === 'as') {
    return getDirection(AMOUNT_FILLERS.skipBefore(introducer)) ?? (tag === 'to' ? 'credit' : null);
  }
  return PREPOSITIONS.has(introducer) ? null : getDirection(VERB_FILLERS.skipAfter(last));
}

function findOwner(determiner: Token, first: Token, { next }: Token): AccountMention['owner'] {
  if (determiner.tag === 'your') return 'holder';
  if (OTHER_PARTY_LABELS.has(determiner)) return 'otherParty';
  // A spend "on card XX1234 of Asha" is on the holder's add-on card.
  if (determiner.tag === 'on' && first.meaning.instrument !== 'account') return null;
  const namesOwner =
    (next.tag === 'of' && next.next.tag === 'name') ||
    (determiner.tag === 'name' && determiner.text.endsWith("'s"));
  return namesOwner ? 'otherParty' : null;
}

/** Another company's wallet, or the bank account that a card issuer was paid from. */
function isHeldElsewhere({ meaning }: Token, isNumberedSource: boolean, source: Source): boolean {
  const { instrument, issuerId = source.issuerId } = meaning;
  if (instrument === 'wallet') return issuerId !== source.issuerId;
  return instrument === 'account' && isNumberedSource && source.accountType === 'card';
}

function readMention(first: Token, determiner: Token, source: Source): AccountMention {
  const number =
    first.tag === 'mask'
      ? first
      : NUMBER_FILLERS.skipAfter(first.next.text === '(' ? first.next : first);
  const digits = readDigits(number);
  const last = digits !== null || number.tag === 'mask' ? number : first;
  const hasDeterminer = determiner.tag === 'your' || OTHER_PARTY_LABELS.has(determiner);
  const introducer = hasDeterminer ? determiner.previous : determiner;
  const isNumberedSource = introducer.tag === 'from' && digits !== null;
  return {
    first,
    last,
    instrument: isHeldElsewhere(first, isNumberedSource, source)
      ? 'external'
      : (first.meaning.instrument ?? null),
    digits,
    owner: findOwner(determiner, first, last),
    introducer: introducer.tag,
    direction: findAccountDirection(introducer, last),
  };
}

/** Finds each mention of an account or a card, the holder's or another party's. */
export function findAccounts(first: Token, source: Source): AccountMention[] {
  const mentions: AccountMention[] = [];
  for (let token = first; !token.isBoundary; token = token.next) {
    if (token.tag !== 'account' && token.tag !== 'mask') continue;
    const determiner = MODIFIERS.skipBefore(token);
    if (
      token.tag === 'mask' &&
      (OTHER_MASK_LABELS.has(determiner) || MASKED_PHONE_NUMBER.test(token.text))
    )
      continue;
    const mention = readMention(token, determiner, source);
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
