import { once, sortBy } from 'es-toolkit';

import { BILL_PAYMENT_APPS, CARD_ISSUERS, INVESTMENT_HOUSES } from '../data/financialMerchants';
import { AMBIGUOUS_NAMES, JOINED_SUFFIXES } from '../data/narrationWords';
import { ONLINE_MERCHANTS } from '../data/onlineMerchants';
import { STORE_MERCHANTS } from '../data/storeMerchants';
import type { AliasTable, Merchant } from './merchant';
import { findPhrases } from './phraseIndex';
import { listProviders } from './providers';
import { splitWords, toMerchantKey } from './words';

const MIN_TRUNCATED_NAME_LENGTH = 9;
const MIN_JOINED_BRAND_LENGTH = 3;

interface Entry {
  merchant: Merchant;
  aliases: readonly string[];
}

function createEntries(table: AliasTable, traits: Partial<Merchant>): Entry[] {
  return Object.entries(table).map(([name, aliases]) => ({
    merchant: {
      name,
      key: toMerchantKey(name),
      category: null,
      providerId: null,
      channel: null,
      role: null,
      ...traits,
    },
    aliases: [splitWords(name).join(' '), ...aliases],
  }));
}

const listEntries = once((): Entry[] => [
  ...ONLINE_MERCHANTS.flatMap(({ category, merchants }) =>
    createEntries(merchants, { category, channel: 'online' }),
  ),
  ...STORE_MERCHANTS.flatMap(({ category, merchants }) => createEntries(merchants, { category })),
  ...listProviders().flatMap(({ id, name, aliases }) =>
    createEntries({ [name]: aliases }, { category: 'utilities', providerId: id }),
  ),
  ...BILL_PAYMENT_APPS.flatMap(({ category, merchants }) =>
    createEntries(merchants, { category, channel: 'online', role: 'billPaymentApp' }),
  ),
  ...createEntries(INVESTMENT_HOUSES, { role: 'investment' }),
  ...createEntries(CARD_ISSUERS, { role: 'cardIssuer' }),
]);

const getIndexes = once(() => {
  const byWholeName = new Map<string, Merchant>();
  const byPhrase = new Map<string, Merchant>();
  const byFirstWord = new Map<string, { alias: string; merchant: Merchant }[]>();
  for (const { merchant, aliases } of listEntries()) {
    for (const alias of aliases) {
      const words = alias.split(' ');
      const [firstWord = ''] = words;
      const phrase = words.join('');
      byWholeName.set(phrase, merchant);
      if (!AMBIGUOUS_NAMES.has(phrase)) byPhrase.set(phrase, merchant);
      if (words.length > 1) {
        byFirstWord.set(firstWord, [...(byFirstWord.get(firstWord) ?? []), { alias, merchant }]);
      }
    }
  }
  return { byWholeName, byPhrase, byFirstWord };
});

/** "AVENUE SUPE": a name that the bank cut inside a word, and that only one merchant continues. */
function findByTruncatedName(words: readonly string[]): Merchant | undefined {
  const name = words.join(' ');
  if (name.length < MIN_TRUNCATED_NAME_LENGTH) return undefined;
  const [first, ...others] = (getIndexes().byFirstWord.get(words[0] ?? '') ?? []).filter(
    ({ alias }) => alias.startsWith(name) && alias[name.length] !== ' ',
  );
  return others.every(({ merchant }) => merchant === first?.merchant) ? first?.merchant : undefined;
}

function findByPhrase(words: readonly string[]): Merchant | undefined {
  const merchants = findPhrases(words, getIndexes().byPhrase);
  // In "PAYTM BESCOM" the app is only the route to the payee.
  return merchants.find(({ role }) => role !== 'billPaymentApp') ?? merchants.at(-1);
}

/** "SWIGGYUPI": a brand and a common suffix with no space between them. */
function findByJoinedName([word = '']: readonly string[]): Merchant | undefined {
  for (let length = word.length - 2; length >= MIN_JOINED_BRAND_LENGTH; length -= 1) {
    if (!JOINED_SUFFIXES.has(word.slice(length))) continue;
    const merchant = getIndexes().byPhrase.get(word.slice(0, length));
    if (merchant) return merchant;
  }
  return undefined;
}

export function findKnownMerchant(text: string): Merchant | undefined {
  if (text === '') return undefined;
  const words = splitWords(text);
  return (
    getIndexes().byWholeName.get(words.join('')) ??
    findByTruncatedName(words) ??
    findByPhrase(words) ??
    findByJoinedName(words)
  );
}

export function isKnownMerchant(key: string): boolean {
  return getIndexes().byWholeName.has(key);
}

/** The merchants that a purchase can be made at, by name: for pickers. */
export const listKnownMerchants = once((): readonly Merchant[] => {
  const merchants = listEntries()
    .map(({ merchant }) => merchant)
    .filter(({ role }) => role === null || role === 'billPaymentApp');
  return sortBy(merchants, ['key']);
});
