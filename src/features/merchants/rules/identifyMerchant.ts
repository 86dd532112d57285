import { once } from 'es-toolkit';

import { KEYWORD_GROUPS } from '../data/keywords';
import { cleanName, hasGatewayPrefix, toTitleCase } from './cleanName';
import { findKnownMerchant } from './knownMerchants';
import type { Merchant } from './merchant';
import { parseNarration } from './parseNarration';
import { findPhrases } from './phraseIndex';
import { getHandleName } from './upiHandle';
import { splitWords, toMerchantKey } from './words';

const getKeywordIndex = once(
  () =>
    new Map(
      KEYWORD_GROUPS.flatMap((group) =>
        group.keywords.split(',').map((keyword) => [toMerchantKey(keyword), group] as const),
      ),
    ),
);

/** The last keyword names the trade: a "Hospital Road Bakery" is a bakery. */
function findKeywordGroup(words: readonly string[]) {
  const groups = findPhrases(words, getKeywordIndex()).reverse();
  return groups.find(({ isGeneric }) => !isGeneric) ?? groups[0];
}

/** Behind a bill-payment app, the handle or the remarks may name the real payee. */
function findHiddenPayee(texts: readonly string[]): Merchant | undefined {
  return texts
    .map((text) => findKnownMerchant(splitWords(text)))
    .find((merchant) => merchant?.role === null);
}

/**
 * Names and classifies the other party of a transaction. `description` is a payee from an alert,
 * a UPI handle, or a statement's narration.
 */
export function identifyMerchant(description: string): Merchant {
  const { payee, handle, remarks, channel: statedChannel } = parseNarration(description);
  const channel = statedChannel ?? (hasGatewayPrefix(payee) ? 'online' : null);
  const handleName = handle === null ? '' : getHandleName(handle);
  const name = cleanName(payee) || handleName;
  const words = splitWords(name);

  const known = findKnownMerchant(words) ?? findKnownMerchant(splitWords(handleName));
  if (known) {
    const isApp = known.role === 'billPaymentApp';
    const merchant = (isApp ? findHiddenPayee([handleName, remarks]) : undefined) ?? known;
    return { ...merchant, channel: channel ?? merchant.channel };
  }

  const keywordGroup = findKeywordGroup(words);
  return {
    name: name === '' ? (handle ?? '') : toTitleCase(name),
    key: name === '' ? toMerchantKey(handle ?? '') : words.join(''),
    category: (keywordGroup ?? findKeywordGroup(splitWords(remarks)))?.category ?? null,
    providerId: null,
    channel,
    role: keywordGroup?.role ?? null,
  };
}
