import { expect, it } from 'vitest';

import { BILL_PAYMENT_APPS, CARD_ISSUERS, INVESTMENT_HOUSES } from '../data/financialMerchants';
import { ONLINE_MERCHANTS } from '../data/onlineMerchants';
import { PROVIDER_GROUPS } from '../data/providers';
import { STORE_MERCHANTS } from '../data/storeMerchants';
import { identifyMerchant } from './identifyMerchant';
import { listKnownMerchants } from './knownMerchants';

const entries = [
  ...[...ONLINE_MERCHANTS, ...STORE_MERCHANTS, ...BILL_PAYMENT_APPS].map(
    (group) => group.merchants,
  ),
  ...PROVIDER_GROUPS.map((group) => group.providers),
  CARD_ISSUERS,
  INVESTMENT_HOUSES,
].flatMap((table) => Object.entries(table));

it('resolves every name and alias to its own merchant', () => {
  const misreadSpellings = entries.flatMap(([name, aliases]) =>
    [name, name.toUpperCase(), ...aliases].filter((text) => identifyMerchant(text).name !== name),
  );

  expect(misreadSpellings).toEqual([]);
});

it('offers at least 400 distinct merchants', () => {
  expect(new Set(listKnownMerchants().map(({ key }) => key)).size).toBeGreaterThanOrEqual(400);
});
