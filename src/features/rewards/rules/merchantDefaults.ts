import { once } from 'es-toolkit';

import type { CategoryId } from '../../../model/categories';
import type { Channel } from '../../../model/records/transaction';
import { listKnownMerchants } from '../../merchants/rules/knownMerchants';
import type { PurchaseChannel } from './purchase';

const ONLINE_CATEGORIES: readonly CategoryId[] = ['online', 'utilities', 'insurance', 'wallet'];

const getMerchantsByName = once(
  () => new Map(listKnownMerchants().map((merchant) => [merchant.name, merchant])),
);

export function findMerchantCategory(merchant: string): CategoryId | null {
  return getMerchantsByName().get(merchant)?.category ?? null;
}

/** Few card alerts state how the card was used, so the merchant or the category decides. */
export function inferChannel(
  statedChannel: Channel | null,
  merchant: string,
  category: CategoryId,
): PurchaseChannel {
  const channel = statedChannel ?? getMerchantsByName().get(merchant)?.channel;
  if (channel === 'online' || channel === 'inPerson' || channel === 'upi') return channel;
  return ONLINE_CATEGORIES.includes(category) ? 'online' : 'inPerson';
}
