import { memoize, once } from 'es-toolkit';

import { KEYWORD_GROUPS } from '../data/keywords';
import { cleanName, removeGatewayPrefix, separateCity, toTitleCase } from './cleanName';
import { findKnownMerchant } from './knownMerchants';
import type { Merchant } from './merchant';
import { parseNarration, type Narration } from './parseNarration';
import { findPhrases } from './phraseIndex';
import { getHandleName } from './upiHandle';
import { splitWords, toMerchantKey } from './words';

const MAX_CACHE_SIZE = 2000;

const getKeywordIndex = once(
  () =>
    new Map(
      KEYWORD_GROUPS.flatMap((group) =>
        group.keywords.split(',').map((keyword) => [toMerchantKey(keyword), group] as const),
      ),
    ),
);

/** The last keyword names the trade: a "Hospital Road Bakery" is a bakery. */
function findKeywordGroup(text: string) {
  const groups = findPhrases(splitWords(text), getKeywordIndex()).reverse();
  return groups.find(({ isGeneric }) => !isGeneric) ?? groups[0];
}

/** An app or a bank takes money for many purposes. The rest of the text may say which. */
function refineIntermediary(intermediary: Merchant, narration: Narration): Merchant {
  const handleName = getHandleName(narration.handle);
  const hiddenPayee = [narration.remarks, handleName]
    .map(findKnownMerchant)
    .find((merchant) => merchant?.role === null || merchant?.category === 'utilities');
  if (hiddenPayee) return hiddenPayee;

  const purpose = findKeywordGroup(`${narration.payee} ${handleName}`);
  if (!purpose || purpose.isGeneric) return intermediary;
  const isBillerHidden = purpose.category === 'utilities';
  return {
    ...intermediary,
    category: purpose.category ?? null,
    role: isBillerHidden ? 'billPaymentApp' : (purpose.role ?? null),
  };
}

function identifyPayee(narration: Narration): Merchant {
  const { handle, remarks } = narration;
  const payee = separateCity(narration.payee);
  const payeeName = cleanName(payee);
  const handleName = getHandleName(handle);
  const name = payeeName || handleName;

  // The uncleaned payee comes first because a city can belong to a name: Tata Power Delhi.
  const known = findKnownMerchant(removeGatewayPrefix(payee)) ?? findKnownMerchant(name);
  // A gas provider also runs CNG stations, where a payment is for fuel and not for a bill.
  const isFuelStation = Boolean(known?.providerId) && findKeywordGroup(name)?.category === 'fuel';
  if (known && !isFuelStation) {
    const isIntermediary = known.role === 'billPaymentApp' || known.role === 'cardIssuer';
    return isIntermediary ? refineIntermediary(known, narration) : known;
  }
  const handleOwner = findKnownMerchant(handleName);
  if (handleOwner && handleOwner.role !== 'billPaymentApp') return handleOwner;

  const keywordGroup = findKeywordGroup(name);
  // A payee known only by a handle or a phone number is still one party, and not unnamed.
  const displayName = name === '' ? (handle ?? payee) : toTitleCase(name);
  return {
    name: displayName,
    key: toMerchantKey(displayName),
    category: (keywordGroup ?? findKeywordGroup(remarks))?.category ?? null,
    providerId: null,
    channel: null,
    role: keywordGroup?.role ?? null,
  };
}

const identifyDescription = memoize((description: string): Merchant => {
  const narration = parseNarration(description);
  const merchant = identifyPayee(narration);
  const hasGateway = removeGatewayPrefix(narration.payee) !== narration.payee;
  return { ...merchant, channel: narration.channel ?? (hasGateway ? 'online' : merchant.channel) };
});

/**
 * Names and classifies the other party of a transaction. `description` is a payee from an alert,
 * a UPI handle, or a statement's narration.
 */
export function identifyMerchant(description: string): Readonly<Merchant> {
  if (identifyDescription.cache.size >= MAX_CACHE_SIZE) identifyDescription.cache.clear();
  return identifyDescription(description);
}
