import type { CategoryId } from '../../../../model/categories';
import type { IsoDate } from '../../../../model/dates';
import type { Account } from '../../../../model/records/account';
import type { Direction, Transaction } from '../../../../model/records/transaction';
import type { DerivationContext } from '../deriveTransaction';
import { sortAccounts } from '../sortAccounts';
import {
  NEARBY_WINDOW,
  REFUND_WINDOWS,
  TransactionIndex,
  type LookupKey,
} from './transactionIndex';

export interface LedgerChanges {
  accounts: Account[];
  /** All accounts as they were after each change to one, oldest first. */
  accountHistory: (readonly Account[])[];
  /** The accounts whose assumed type was corrected. */
  retypedAccountIds: string[];
  inserted: Transaction[];
  updated: Transaction[];
  removedIds: string[];
}

const OPPOSITE_DIRECTIONS = { debit: 'credit', credit: 'debit' } as const;

/**
 * A loaded part of the ledger and the changes planned for it, in memory. A `list` method may
 * return more than was asked for, so each rule applies its own conditions to the result.
 */
export class LedgerDraft implements DerivationContext {
  accounts: readonly Account[];
  private readonly accountHistory: (readonly Account[])[] = [];
  private readonly retypedAccountIds = new Set<string>();
  private readonly stored = new Map<string, Transaction>();
  private readonly current = new Map<string, Transaction>();
  private readonly index = new TransactionIndex();

  constructor(
    readonly storedAccounts: readonly Account[],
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
    this.index.addTransaction(transaction);
  }

  removeTransaction(id: string): void {
    this.current.delete(id);
  }

  putAccount(account: Account): void {
    const previous = this.findAccount(account.id);
    if (previous && previous.type !== account.type) this.retypedAccountIds.add(account.id);
    this.accounts = sortAccounts([...this.accounts.filter(({ id }) => id !== account.id), account]);
    this.accountHistory.push(this.accounts);
  }

  findAccount(id: string): Account | undefined {
    return this.accounts.find((account) => account.id === id);
  }

  getAccount(id: string): Account {
    const account = this.findAccount(id);
    if (!account) throw new Error(`account ${id} is not in the draft`);
    return account;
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

  /** The transaction as it was loaded. */
  findStored(id: string): Transaction | undefined {
    return this.stored.get(id);
  }

  findBySource(sourceId: string): Transaction | undefined {
    return this.current.get(sourceId) ?? this.listByIds(this.index.bySource.get(sourceId))[0];
  }

  listNearby(direction: Direction, keys: readonly LookupKey[], date: IsoDate): Transaction[] {
    return this.listByIds(this.index[direction].byKey.findIds(keys, date, NEARBY_WINDOW));
  }

  listOppositeByAmount({ direction, amount, date }: Transaction): Transaction[] {
    const nearby = this.listNearby(OPPOSITE_DIRECTIONS[direction], [amount ?? 'foreign'], date);
    return nearby.filter((other) => other.amount === amount);
  }

  listOppositeByMerchant({ direction, merchant, date }: Transaction): Transaction[] {
    const { byMerchant } = this.index[OPPOSITE_DIRECTIONS[direction]];
    const ids = byMerchant.findIds([merchant], date, REFUND_WINDOWS[direction]);
    return this.listByIds(ids).filter((other) => other.merchant === merchant);
  }

  listOppositeByReference({ direction, ref }: Transaction): Transaction[] {
    if (ref === null) return [];
    const { byReference } = this.index[OPPOSITE_DIRECTIONS[direction]];
    return this.listByIds(byReference.get(ref)).filter((other) => other.ref === ref);
  }

  listLinkedTo(id: string): Transaction[] {
    return this.listByIds(this.index.byLink.get(id)).filter(({ linkedId }) => linkedId === id);
  }

  getChanges(): LedgerChanges {
    const changed = this.listAll().filter(
      (transaction) => transaction !== this.stored.get(transaction.id),
    );
    return {
      accounts: this.accounts.filter((account) => !this.storedAccounts.includes(account)),
      accountHistory: this.accountHistory,
      retypedAccountIds: [...this.retypedAccountIds],
      inserted: changed.filter(({ id }) => !this.stored.has(id)),
      updated: changed.filter(({ id }) => this.stored.has(id)),
      removedIds: [...this.stored.keys()].filter((id) => !this.current.has(id)),
    };
  }

  private listByIds(ids: ReadonlySet<string> | undefined): Transaction[] {
    const transactions: Transaction[] = [];
    ids?.forEach((id) => {
      const transaction = this.current.get(id);
      if (transaction) transactions.push(transaction);
    });
    return transactions;
  }
}
