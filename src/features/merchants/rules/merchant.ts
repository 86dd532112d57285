import type { BuiltInCategoryId } from '../../../model/categories';
import type { Channel } from '../../../model/records/transaction';

/** `billPaymentApp` covers every app and gateway whose name hides the real biller. */
export type MerchantRole = 'investment' | 'cardIssuer' | 'billPaymentApp';

export interface Merchant {
  /** The display name. Empty when the description names no party. */
  name: string;
  /** Lower-case letters and digits, equal for every spelling of one merchant. */
  key: string;
  category: BuiltInCategoryId | null;
  /** The id of a utility provider. */
  providerId: string | null;
  /** The channel that the description states, else the only one that the merchant has. */
  channel: Channel | null;
  role: MerchantRole | null;
}

/** Maps a display name to its legal names and other spellings, in lower case. */
export type AliasTable = Readonly<Record<string, readonly string[]>>;

export interface MerchantGroup {
  category: BuiltInCategoryId | null;
  merchants: AliasTable;
}
