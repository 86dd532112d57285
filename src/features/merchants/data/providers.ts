import type { BillType } from '../../../model/records/bill';

export interface Provider {
  /** Stored in transactions and bills, so it never changes. */
  id: string;
  name: string;
  /** The most common service of the provider. */
  type: BillType;
  /** Legal names and other spellings, in lower case. */
  aliases: readonly string[];
}

export const PROVIDERS: readonly Provider[] = [
  { id: 'bescom', name: 'BESCOM', type: 'electricity', aliases: ['bangalore electricity'] },
  { id: 'mahanagar-gas', name: 'Mahanagar Gas', type: 'gas', aliases: ['mgl'] },
  { id: 'airtel', name: 'Airtel', type: 'mobile', aliases: [] },
];
