import type { AccountType } from '../../../model/records/account';

export const ACCOUNT_ICONS: Record<AccountType, string> = {
  bank: 'bank-outline',
  card: 'credit-card-outline',
  wallet: 'wallet-outline',
  cash: 'cash',
};
