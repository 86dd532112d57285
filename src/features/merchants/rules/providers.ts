import { once } from 'es-toolkit';

import type { BillType } from '../../../model/records/bill';
import { PROVIDER_GROUPS } from '../data/providers';
import { toMerchantKey } from './words';

interface Provider {
  /** The provider's merchant key. */
  id: string;
  name: string;
  /** Its most common service. Airtel is `mobile`, and also sells broadband. */
  type: BillType;
  aliases: readonly string[];
}

export const listProviders = once((): readonly Provider[] =>
  PROVIDER_GROUPS.flatMap(({ type, providers }) =>
    Object.entries(providers).map(([name, aliases]) => ({
      id: toMerchantKey(name),
      name,
      type,
      aliases,
    })),
  ),
);

const getProvidersById = once(
  () =>
    new Map<string | null, Provider>(listProviders().map((provider) => [provider.id, provider])),
);

export function findProvider(providerId: string | null): Provider | undefined {
  return getProvidersById().get(providerId);
}
