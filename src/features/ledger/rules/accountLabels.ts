import type { AccountType } from '../../../model/records/account';

export const ACCOUNT_ICONS: Record<AccountType, string> = {
  bank: 'bank-outline',
  card: 'credit-card-outline',
  wallet: 'wallet-outline',
  cash: 'cash',
};

export const ACCOUNT_TYPE_LABELS: Record<AccountType, string> = {
  bank: 'Bank account',
  card: 'Credit card',
  cash: 'Cash',
  wallet: 'Wallet',
};

export function getBalanceLabel(type: AccountType): string {
  return type === 'card' ? 'Available limit' : 'Balance';
}
