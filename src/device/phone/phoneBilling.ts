import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';

import type { Billing, ProPurchase } from '../billing';

const PRO_PRODUCT_ID = 'pro';

/** Apple's Ask to Buy reports a pending purchase as an error, without a token. */
const DEFERRED_PURCHASE: ProPurchase = { token: '', state: 'pending', isAcknowledged: false };

async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

async function findStorePurchase(): Promise<Purchase | undefined> {
  await connectToStore();
  return (await getAvailablePurchases()).find(({ productId }) => productId === PRO_PRODUCT_ID);
}

function toProPurchase(purchase: Purchase | null | undefined): ProPurchase | null {
  if (!purchase) return null;
  return {
    token: purchase.purchaseToken ?? purchase.id,
    state: purchase.purchaseState === 'purchased' ? 'purchased' : 'pending',
    isAcknowledged: 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true,
  };
}

export const phoneBilling: Billing = {
  async getProPrice() {
    await connectToStore();
    const product = (await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' }))?.[0];
    if (!product) throw new Error(`the store has no product "${PRO_PRODUCT_ID}"`);
    return product.displayPrice;
  },
  getProPurchase: async () => toProPurchase(await findStorePurchase()),
  async requestProPurchase() {
    await connectToStore();
    try {
      const result = await requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
      });
      return toProPurchase([result].flat()[0] ?? (await findStorePurchase()));
    } catch (error) {
      const code = error instanceof Error && 'code' in error ? error.code : null;
      if (code === ErrorCode.UserCancelled) return null;
      if (code === ErrorCode.AlreadyOwned) return toProPurchase(await findStorePurchase());
      if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending)
        return DEFERRED_PURCHASE;
      throw error;
    }
  },
  async acknowledgePurchase() {
    const purchase = await findStorePurchase();
    if (purchase) await finishTransaction({ purchase, isConsumable: false });
  },
  subscribeToPurchaseUpdates(listener) {
    const subscription = purchaseUpdatedListener(() => listener());
    return () => subscription.remove();
  },
};
