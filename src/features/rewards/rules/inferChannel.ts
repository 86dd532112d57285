import { once } from 'es-toolkit';

import type { CategoryId } from '../../../model/categories';
import type { Channel } from '../../../model/records/transaction';
import { listKnownMerchants } from '../../merchants/rules/knownMerchants';
import type { PurchaseChannel } from './purchase';

const ONLINE_CATEGORIES: readonly CategoryId[] = ['online', 'utilities', 'insurance', 'wallet'];

const getChannelsByMerchant = once(
  () => new Map(listKnownMerchants().map(({ name, channel }) => [name, channel])),
);

/** Few card alerts state how the card was used, so the merchant or the category decides. */
export function inferChannel(
  statedChannel: Channel | null,
  merchant: string,
  category: CategoryId,
): PurchaseChannel {
  const channel = statedChannel ?? getChannelsByMerchant().get(merchant);
  if (channel === 'online' || channel === 'inPerson' || channel === 'upi') return channel;
  return ONLINE_CATEGORIES.includes(category) ? 'online' : 'inPerson';
}
