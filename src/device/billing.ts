export interface ProPurchase {
  token: string;
  state: 'pending' | 'purchased';
  isAcknowledged: boolean;
}

/** The store's billing for the one-time Pro product. Each call rejects when it is unreachable. */
export interface Billing {
  /** The price as the store formats it. */
  getProPrice: () => Promise<string>;
  /** Resolves to null when the store account owns no Pro purchase, also after a refund. */
  getProPurchase: () => Promise<ProPurchase | null>;
  /** Resolves to null when the user cancels. */
  requestProPurchase: () => Promise<ProPurchase | null>;
  /** Google Play refunds a purchase that is not acknowledged within three days. */
  acknowledgePurchase: (purchase: ProPurchase) => Promise<void>;
  /** Reports a change such as a pending payment that clears. Returns the unsubscribe function. */
  subscribeToPurchaseUpdates: (listener: () => void) => () => void;
}
