import type { Billing, ProPurchase } from '../../src/device/billing';
import type { StateStore } from './stateStore';
import type { PurchaseResponse, SystemUi } from './systemUi';

const PRO_PRICE = '₹499.00';

export function createFakeBilling(store: StateStore, systemUi: SystemUi) {
  const state = store.createState('billing', {
    isReachable: true,
    purchaseCount: 0,
    purchase: null as ProPurchase | null,
  });
  const listeners = new Set<() => void>();
  const queuedResponses: PurchaseResponse[] = [];

  function assertReachable(): void {
    if (!state.get().isReachable) throw new Error('the billing service is unreachable');
  }

  function setPurchase(purchase: ProPurchase | null): void {
    state.update({ purchase });
    if (state.get().isReachable) for (const listener of listeners) listener();
  }

  function createPurchase(purchaseState: ProPurchase['state']): ProPurchase {
    const purchaseCount = state.get().purchaseCount + 1;
    state.update({ purchaseCount });
    return { token: `purchase-${purchaseCount}`, state: purchaseState, isAcknowledged: false };
  }

  const billing: Billing = {
    async getProPrice() {
      assertReachable();
      return PRO_PRICE;
    },
    async getProPurchase() {
      assertReachable();
      return state.get().purchase;
    },
    async requestProPurchase() {
      assertReachable();
      if (state.get().purchase) return state.get().purchase;
      const response = queuedResponses.shift() ?? (await systemUi.showPurchasePrompt?.(PRO_PRICE));
      if (response === 'cancel') return null;
      setPurchase(createPurchase(response === 'pending' ? 'pending' : 'purchased'));
      return state.get().purchase;
    },
    async acknowledgePurchase({ token }) {
      assertReachable();
      const { purchase } = state.get();
      if (purchase?.token !== token || purchase.state !== 'purchased') {
        throw new Error(`token "${token}" names no completed purchase`);
      }
      state.update({ purchase: { ...purchase, isAcknowledged: true } });
    },
    subscribeToPurchaseUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const controls = {
    /** Answers the next purchase sheet. The default answer is `buy`. */
    queuePurchaseResponse: (response: PurchaseResponse) => void queuedResponses.push(response),
    getPurchase: () => state.get().purchase,
    /** Clears a pending payment or, with none, buys Pro outside the app. */
    completePurchase: () =>
      setPurchase({ ...(state.get().purchase ?? createPurchase('pending')), state: 'purchased' }),
    refundPurchase: () => setPurchase(null),
    isStoreReachable: () => state.get().isReachable,
    setStoreReachable: (isReachable: boolean) => state.update({ isReachable }),
  };
  return { billing, controls };
}
