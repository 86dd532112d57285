import { type } from 'arktype';

import { instantSchema } from '../dates';

export const accountSchema = type({
  '+': 'reject',
  id: 'string > 0',
  name: 'string > 0',
  type: "'bank' | 'card' | 'wallet' | 'cash'",
  issuerId: 'string | null',
  /** Every known set of last digits, the main one first: debit, replaced and add-on cards. */
  digits: 'string[]',
  /** The members of `digits` that belong to a debit card. */
  debitCardDigits: 'string[]',
  /** True until an alert or the user states `type`. */
  isTypeAssumed: 'boolean',
  isArchived: 'boolean',
  createdAt: instantSchema,
});
export type Account = typeof accountSchema.infer;
export type AccountType = Account['type'];
