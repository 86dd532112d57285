import type { MerchantGroup } from '../rules/merchant';

export const STORE_MERCHANTS: readonly MerchantGroup[] = [
  { category: 'grocery', merchants: { DMart: ['avenue supermarts'] } },
];
