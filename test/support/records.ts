import { pick } from 'es-toolkit';

import { getStartOfDay, HOUR_MS } from '../../src/model/dates';
import { createId } from '../../src/model/identifiers';
import type { Account } from '../../src/model/records/account';
import type { Transaction } from '../../src/model/records/transaction';

type MoneyField = 'amount' | 'includedSurcharge' | 'reportedBalance';
type TransactionOverrides = Partial<
  Omit<Transaction, MoneyField> & Record<MoneyField, number | null>
>;

/** A valid card account. */
export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    name: 'HDFC 4821',
    type: 'card',
    issuerId: 'hdfc',
    digits: ['4821'],
    debitCardDigits: [],
    isTypeAssumed: false,
    isArchived: false,
    createdAt: getStartOfDay('2025-01-01'),
    ...overrides,
  };
}

/** A valid saved purchase of ₹450 on the default account, at noon of its date. */
export function buildTransaction(overrides: TransactionOverrides = {}): Transaction {
  const { date = '2026-06-15', merchant = 'Corner Cafe' } = overrides;
  const transaction = {
    id: createId(),
    accountId: 'account-1',
    direction: 'debit',
    amount: 450_00,
    foreign: overrides.amount === null ? { currency: 'USD', amount: 5_00 } : null,
    includedSurcharge: null,
    occurredAt: getStartOfDay(date) + 12 * HOUR_MS,
    date,
    merchant,
    description: merchant.toUpperCase(),
    category: 'dining',
    kind: 'purchase',
    chargeType: null,
    channel: null,
    providerId: null,
    linkedId: null,
    ref: null,
    note: '',
    source: 'sms',
    status: 'saved',
    editedFields: [],
    reportedBalance: null,
    accountCandidates: [],
    suggestedLinkId: null,
    sourceDate: overrides.foreign || overrides.amount === null ? date : null,
    ...overrides,
  };
  const source = {
    ...pick(transaction, [
      'id',
      'amount',
      'foreign',
      'date',
      'occurredAt',
      'description',
      'ref',
      'kind',
    ]),
    type: 'manual',
    accountIds: [transaction.accountId],
    balance: null,
  };
  return { sources: [source], ...transaction } as Transaction;
}
