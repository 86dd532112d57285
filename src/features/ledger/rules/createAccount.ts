import type { Instant } from '../../../model/dates';
import { createId } from '../../../model/identifiers';
import { getIssuer } from '../../../model/issuers';
import type { Account, AccountType } from '../../../model/records/account';

export interface NewAccount {
  type: AccountType;
  issuerId?: string | null;
  digits?: string | null;
  name?: string;
}

const TYPE_NAMES: Record<AccountType, string> = {
  bank: 'Account',
  card: 'Card',
  wallet: 'Wallet',
  cash: 'Cash',
};

/** "HDFC 1234", or "HDFC Card" without digits. */
export function formatAccountName({ type, issuerId, digits }: NewAccount): string {
  const typeName = TYPE_NAMES[type];
  const prefix = issuerId ? (getIssuer(issuerId)?.shortName ?? issuerId) : typeName;
  if (digits) return `${prefix} ${digits}`;
  return prefix.toLowerCase().endsWith(typeName.toLowerCase()) ? prefix : `${prefix} ${typeName}`;
}

export function createAccount(input: NewAccount, now: Instant): Account {
  return {
    id: createId(),
    name: input.name?.trim() || formatAccountName(input),
    type: input.type,
    issuerId: input.issuerId ?? null,
    digits: input.digits ? [input.digits] : [],
    debitCardDigits: [],
    isTypeAssumed: false,
    isArchived: false,
    createdAt: now,
  };
}
