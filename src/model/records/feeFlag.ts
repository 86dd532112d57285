import { type } from 'arktype';

import { isoDateSchema } from '../dates';

/** What the user decided about a flag. The flag itself is derived from the ledger. */
export const feeFlagSchema = type({
  '+': 'reject',
  /** The id of the derived flag, which contains the id of its transaction. */
  id: 'string > 0',
  status: "'open' | 'drafted' | 'sent' | 'resolved' | 'dismissed'",
  sentOn: isoDateSchema.or('null'),
  /** The user confirmed that the issuer gave no notice of the charge. */
  isNoticeDenied: 'boolean',
});
export type FeeFlag = typeof feeFlagSchema.infer;
