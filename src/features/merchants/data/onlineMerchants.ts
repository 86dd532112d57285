import type { MerchantGroup } from '../rules/merchant';

export const ONLINE_MERCHANTS: readonly MerchantGroup[] = [
  { category: 'dining', merchants: { Swiggy: ['bundl'], Zomato: [] } },
  { category: 'online', merchants: { Amazon: [], Flipkart: [] } },
];
