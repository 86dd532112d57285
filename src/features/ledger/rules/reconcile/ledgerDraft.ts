import type { CategoryId } from '../../../../model/categories';
import { DAY_MS, getStartOfDay, type IsoDate } from '../../../../model/dates';
import type { Account } from '../../../../model/records/account';
import type { Direction, Transaction } from '../../../../model/records/transaction';
import type { DerivationContext } from '../deriveTransaction';

/** No duplicate and no other leg of a transaction is further away than this. */
export const NEARBY_DAYS = 10;

/** `foreign` stands for any amount in a foreign currency. */
export type AmountKey = number | 'foreign';

export interface LedgerChanges {
  accounts: Account[];
  /** All accounts as they were after each change to one, oldest first. */
  accountHistory: (readonly Account[])[];
  inserted: Transaction[];
  updated: Transaction[];
  removedIds: string[];
}

/** Buckets are wide enough that the dates near any date fall in at most two of them. */
function getDateBucket(date: IsoDate, offsetDays = 0): number {
  return Math.floor((getStartOfDay(date) / DAY_MS + offsetDays) / (2 * NEARBY_DAYS));
}

function listIndexKeys(transaction: Transaction): string[] {
  const { direction, sources, date, sourceDate } = transaction;
  const keys = [`${direction} ${transaction.amount ?? 'foreign'} ${getDateBucket(date)}`];
  if (direction === 'debit') keys.push(`merchant ${transaction.merchant}`);
  if (transaction.linkedId !== null) keys.push(`link ${transaction.linkedId}`);
  for (const { id, ref, amount, foreign } of sources) {
    if (id !== transaction.id) keys.push(`source ${id}`);
    if (ref !== null && direction === 'debit') keys.push(`ref ${ref}`);
    if (foreign) keys.push(`${direction} foreign ${getDateBucket(sourceDate ?? date)}`);
    if (sourceDate && amount) keys.push(`${direction} ${amount} ${getDateBucket(sourceDate)}`);
  }
  return keys;
}

/**
 * A loaded part of the ledger and the changes planned for it, in memory. A `list` method may
 * return more than was asked for, so each rule applies its own conditions to the result.
 */
export class LedgerDraft implements DerivationContext {
  accounts: readonly Account[];
  private readonly accountHistory: (readonly Account[])[] = [];
  private readonly stored = new Map<string, Transaction>();
  private readonly current = new Map<string, Transaction>();
  private readonly idsByKey = new Map<string, Set<string>>();

  constructor(
    private readonly storedAccounts: readonly Account[],
    readonly learnedCategories: ReadonlyMap<string, CategoryId>,
  ) {
    this.accounts = storedAccounts;
  }

  addStored(transactions: readonly Transaction[]): void {
    for (const transaction of transactions) {
      if (this.stored.has(transaction.id)) continue;
      this.stored.set(transaction.id, transaction);
      this.putTransaction(transaction);
    }
  }

  putTransaction(transaction: Transaction): void {
    this.current.set(transaction.id, transaction);
    for (const key of listIndexKeys(transaction)) {
      this.idsByKey.set(key, (this.idsByKey.get(key) ?? new Set<string>()).add(transaction.id));
    }
  }

  removeTransaction(id: string): void {
    this.current.delete(id);
  }

  putAccount(account: Account): void {
    this.accounts = this.findAccount(account.id)
      ? this.accounts.map((other) => (other.id === account.id ? account : other))
      : [...this.accounts, account];
    this.accountHistory.push(this.accounts);
  }

  findAccount(id: string): Account | undefined {
    return this.accounts.find((account) => account.id === id);
  }

  findTransaction(id: string | null): Transaction | undefined {
    return id === null ? undefined : this.current.get(id);
  }

  getTransaction(id: string | null): Transaction {
    const transaction = this.findTransaction(id);
    if (!transaction) throw new Error(`transaction ${String(id)} is not in the draft`);
    return transaction;
  }

  listAll(): Transaction[] {
    return [...this.current.values()];
  }

  /** The transactions as they were loaded. */
  listStored(ids: readonly string[]): Transaction[] {
    return ids.flatMap((id) => this.stored.get(id) ?? []);
  }

  findBySource(sourceId: string): Transaction | undefined {
    return this.current.get(sourceId) ?? this.listByKeys([`source ${sourceId}`])[0];
  }

  listNearby(direction: Direction, amounts: readonly AmountKey[], date: IsoDate): Transaction[] {
    const bucket = getDateBucket(date, -NEARBY_DAYS);
    return this.listByKeys(
      amounts.flatMap((amount) => [
        `${direction} ${amount} ${bucket}`,
        `${direction} ${amount} ${bucket + 1}`,
      ]),
    );
  }

  listDebits(field: 'ref' | 'merchant', value: string): Transaction[] {
    return this.listByKeys([`${field} ${value}`]);
  }

  listLinkedTo(id: string): Transaction[] {
    return this.listByKeys([`link ${id}`]).filter(({ linkedId }) => linkedId === id);
  }

  getChanges(): LedgerChanges {
    const changed = this.listAll().filter(
      (transaction) => transaction !== this.stored.get(transaction.id),
    );
    return {
      accounts: this.accounts.filter((account) => !this.storedAccounts.includes(account)),
      accountHistory: this.accountHistory,
      inserted: changed.filter(({ id }) => !this.stored.has(id)),
      updated: changed.filter(({ id }) => this.stored.has(id)),
      removedIds: [...this.stored.keys()].filter((id) => !this.current.has(id)),
    };
  }

  private listByKeys(keys: readonly string[]): Transaction[] {
    const transactions = new Set<Transaction>();
    for (const key of keys) {
      this.idsByKey.get(key)?.forEach((id) => {
        const transaction = this.current.get(id);
        if (transaction) transactions.add(transaction);
      });
    }
    return [...transactions];
  }
}
