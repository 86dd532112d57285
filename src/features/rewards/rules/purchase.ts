import type { CategoryId } from '../../../model/categories';
import type { Instant, IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';

export type PurchaseChannel = 'online' | 'inPerson' | 'upi';

/** The facts of a purchase that a reward rule can depend on. */
export interface Purchase {
  date: IsoDate;
  amount: Paise;
  category: CategoryId;
  /** The clean name, or empty. */
  merchant: string;
  channel: PurchaseChannel;
  isAbroad: boolean;
}

/** A purchase on a card, or the refund of one. */
export interface CardTransaction extends Purchase {
  id: string;
  kind: 'purchase' | 'refund';
  occurredAt: Instant;
  /** The purchase that a refund reverses, when the ledger has found it. */
  linkedId: string | null;
}
