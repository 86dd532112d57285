import type { Direction } from '../../../../../model/records/transaction';
import type { Instrument } from '../../../data/vocabulary/term';
import {
  createTagSet,
  getToken,
  isPreposition,
  skipBackward,
  skipForward,
  type Tag,
  type Token,
} from '../tokens/token';

export interface AccountMention {
  /** The index of its first token. */
  index: number;
  /** Null for a mask with no word for what it is. */
  instrument: Instrument | null;
  digits: string | null;
  owner: 'holder' | 'otherParty' | null;
  /** The tag of the token before the whole phrase, such as `from` in "from your Acme card". */
  introducer: Tag;
  /** What the wording says happened to this account. */
  direction: Direction | null;
}

const NUMBER_FILLERS = createTagSet('numberLabel', 'otherIdLabel');
const MODIFIERS = createTagSet(
  'word',
  'issuer',
  'filler',
  'numberLabel',
  'identifier',
  'account',
  'topic',
);
const VERB_FILLERS = createTagSet('auxiliary', 'filler', 'success');
const AMOUNT_FILLERS = createTagSet('money', 'of', 'success');
const OTHER_PARTY_LABELS = createTagSet('beneficiary', 'remitter');
/** A mask after one of these hides a phone number or a reference. */
const OTHER_MASK_LABELS = createTagSet('consumerLabel', 'referenceLabel', 'otherIdLabel');

function readDigits({ tag, text }: Token): string | null {
  if (tag !== 'mask' && tag !== 'number' && tag !== 'identifier') return null;
  if (tag === 'number' && /[.,]/.test(text)) return null;
  return /\d{2,4}$/.exec(text.slice(-4))?.[0] ?? null;
}

function getDirection({ tag, term }: Token): Direction | null {
  return tag === 'verb' || tag === 'noun' ? (term?.direction ?? null) : null;
}

function findDirection(
  tokens: readonly Token[],
  introducerIndex: number,
  lastIndex: number,
): Direction | null {
  const { tag } = getToken(tokens, introducerIndex);
  if (tag === 'from' || tag === 'by') return 'debit';
  if (tag === 'towards') return 'credit';
  if (tag === 'to' || tag === 'in') {
    // "debited to your card"
    const verb = getToken(tokens, skipBackward(tokens, introducerIndex, AMOUNT_FILLERS));
    return getDirection(verb) ?? (tag === 'to' ? 'credit' : null);
  }
  if (isPreposition(tag)) return null;
  return getDirection(getToken(tokens, skipForward(tokens, lastIndex, VERB_FILLERS)));
}

function findOwner(
  tokens: readonly Token[],
  determiner: Token,
  lastIndex: number,
): AccountMention['owner'] {
  if (determiner.tag === 'your') return 'holder';
  const namesOwner =
    getToken(tokens, lastIndex + 1).tag === 'of' && getToken(tokens, lastIndex + 2).tag === 'name';
  return namesOwner || determiner.text.endsWith("'s") || OTHER_PARTY_LABELS.has(determiner.tag)
    ? 'otherParty'
    : null;
}

/** The index of the token that holds the number of the account word at `index`, else `index`. */
function findNumberIndex(tokens: readonly Token[], index: number): number {
  const opensBracket = getToken(tokens, index + 1).text === '(';
  const numberIndex = skipForward(tokens, opensBracket ? index + 1 : index, NUMBER_FILLERS);
  const token = getToken(tokens, numberIndex);
  return token.tag === 'mask' || readDigits(token) !== null ? numberIndex : index;
}

/** Finds each mention of an account or a card, the holder's or another party's. */
export function findAccounts(tokens: readonly Token[], issuerId: string): AccountMention[] {
  const mentions: AccountMention[] = [];
  let lastIndex = -1;
  tokens.forEach(({ tag, term }, index) => {
    if ((tag !== 'account' && tag !== 'mask') || index <= lastIndex) return;
    const determinerIndex = skipBackward(tokens, index, MODIFIERS);
    const determiner = getToken(tokens, determinerIndex);
    if (tag === 'mask' && OTHER_MASK_LABELS.has(determiner.tag)) return;

    lastIndex = tag === 'mask' ? index : findNumberIndex(tokens, index);
    const hasDeterminer = determiner.tag === 'your' || OTHER_PARTY_LABELS.has(determiner.tag);
    const introducerIndex = hasDeterminer ? determinerIndex - 1 : determinerIndex;
    const isOtherWallet = term?.instrument === 'wallet' && (term.issuerId ?? issuerId) !== issuerId;
    mentions.push({
      index,
      instrument: isOtherWallet ? 'external' : (term?.instrument ?? null),
      digits: readDigits(getToken(tokens, lastIndex)),
      owner: findOwner(tokens, determiner, lastIndex),
      introducer: getToken(tokens, introducerIndex).tag,
      direction: findDirection(tokens, introducerIndex, lastIndex),
    });
  });
  return mentions;
}

/** Whether the mention may be one of the holder's tracked accounts. */
export function isTrackable({ owner, instrument }: AccountMention): boolean {
  return owner !== 'otherParty' && instrument !== 'external';
}

export function isCard({ instrument }: AccountMention): boolean {
  return instrument === 'creditCard' || instrument === 'card';
}
