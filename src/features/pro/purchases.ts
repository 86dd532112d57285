import { noop } from 'es-toolkit';

import type { AppContext } from '../../db/appContext';
import { getSettings, updateSettings } from '../../db/settings';
import type { ProPurchase } from '../../device/billing';

export type PurchaseStatus = 'purchased' | 'pending' | 'none' | 'cancelled' | 'unreachable';

async function applyPurchase(
  { database, device }: AppContext,
  purchase: ProPurchase | null,
): Promise<PurchaseStatus> {
  const isPro = purchase?.state === 'purchased';
  await database.write(async (writer) => {
    if ((await getSettings(writer, 'entitlement')).isPro === isPro) return;
    await updateSettings(writer, 'entitlement', { isPro });
  });
  if (isPro && !purchase.isAcknowledged) {
    // After a failure the purchase stays unacknowledged, so the next refresh tries again.
    await device.billing.acknowledgePurchase(purchase).catch(noop);
  }
  return purchase?.state ?? 'none';
}

/** Follows the store, which restores a purchase or applies a refund. Offline, it changes nothing. */
export function refreshEntitlement(context: AppContext): Promise<PurchaseStatus> {
  return context.device.billing.getProPurchase().then(
    (purchase) => applyPurchase(context, purchase),
    () => 'unreachable',
  );
}

export function buyPro(context: AppContext): Promise<PurchaseStatus> {
  return context.device.billing.requestProPurchase().then(
    (purchase) => (purchase ? applyPurchase(context, purchase) : 'cancelled'),
    () => 'unreachable',
  );
}
