import { MONTH_NAMES } from '../../../data/vocabulary/grammarTerms';
import type { ParsedMessage } from '../parseMessage';
import type { Party } from '../spans/party';
import { TagSet, type Token } from '../tokens/token';

const CONSUMER_NUMBER_SHAPE = /^[a-z]{0,4}\d{6,18}$/;
const CONSUMER_NUMBER_INTRODUCERS = new TagSet(
  'consumerLabel',
  'account',
  'numberLabel',
  'otherIdLabel',
  'for',
  'bill',
  'name',
  'word',
);
const OTHER_DOCUMENTS = ['receipt', 'invoice', 'bill'];
const SERVICE_WORDS = new Set(
  'broadband current electricity energy gas landline last latest mobile monthly new piped png postpaid power water'.split(
    ' ',
  ),
);

function isConsumerNumber({ text, previous }: Token): boolean {
  const isDocumentNumber =
    previous.tag === 'numberLabel' && OTHER_DOCUMENTS.includes(previous.previous.text);
  return (
    CONSUMER_NUMBER_SHAPE.test(text) &&
    CONSUMER_NUMBER_INTRODUCERS.has(previous) &&
    !isDocumentNumber
  );
}

export function findConsumerNumber({ text, first, reference }: ParsedMessage): string | null {
  for (let token = first; !token.isBoundary; token = token.next) {
    if (isConsumerNumber(token) && token.text !== reference?.toLowerCase())
      return text.slice(token.start, token.end);
  }
  return null;
}

/** "Your March electricity bill" names no provider. */
function isProviderName({ name }: Party): boolean {
  const words = name.toLowerCase().match(/[a-z]+/g) ?? [];
  return words.some((word) => !SERVICE_WORDS.has(word) && !MONTH_NAMES.has(word));
}

/** A sender may pass on another provider's bill: "your Acme Broadband bill", "Bill for Acme". */
export function findProvider({ parties, source }: ParsedMessage): string | null {
  const named = parties.filter(({ role, first, last }) => {
    if (role !== 'for') return false;
    if (last.next.tag === 'bill')
      return first.previous.tag === 'your' || source.billerName === null;
    return first.previous.previous.tag === 'bill' && source.billerName === null;
  });
  return named.find(isProviderName)?.name ?? source.billerName;
}
