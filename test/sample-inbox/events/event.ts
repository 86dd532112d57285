import type { Alert } from '../../../src/model/alert';
import type { BuiltInCategoryId } from '../../../src/model/categories';
import type { Instant } from '../../../src/model/dates';
import type { ForeignMoney, Paise } from '../../../src/model/money';
import type { Direction, TransactionKind } from '../../../src/model/records/transaction';
import type { SampleAccount } from '../data/accounts';

/** Money that moved in one account. */
export interface Payment {
  type: 'payment';
  occurredAt: Instant;
  account: SampleAccount;
  direction: Direction;
  kind: TransactionKind;
  /** For a foreign purchase, the rupee value that only the statement includes. */
  amount: Paise;
  payee: string;
  ref: string;
  category?: BuiltInCategoryId;
  foreign?: ForeignMoney;
  /** How a bank account paid or was paid. The default is UPI. */
  method?: 'neft' | 'ach' | 'imps' | 'atm' | 'interest';
  /** Whether the bank sent no alert. */
  isUnreported?: boolean;
}

/** A message that reports no payment. */
export interface Notice {
  type: 'notice';
  occurredAt: Instant;
  sender: string;
  body: string;
  expectedKind: Exclude<Alert['kind'], 'transaction'> | 'ignored';
}

export type SampleEvent = Payment | Notice;

export function isPayment(event: SampleEvent): event is Payment {
  return event.type === 'payment';
}

/** Negative for a debit. */
export function getSignedAmount({ direction, amount }: Payment): number {
  return direction === 'credit' ? amount : 0 - amount;
}
