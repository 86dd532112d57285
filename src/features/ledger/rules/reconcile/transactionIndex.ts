import { DAY_MS, getStartOfDay, type IsoDate } from '../../../../model/dates';
import type { Direction, Transaction } from '../../../../model/records/transaction';

/** No duplicate and no other leg of a transaction is further away than this. */
export const NEARBY_DAYS = 10;

/** `foreign` stands for any amount in a foreign currency. */
export type AmountKey = number | 'foreign';

type IdsByKey<Key> = Map<Key, Set<string>>;

const BUCKET_DAYS = 5;

function getDateBucket(date: IsoDate, offsetDays = 0): number {
  return Math.floor((getStartOfDay(date) / DAY_MS + offsetDays) / BUCKET_DAYS);
}

function addId<Key>(index: IdsByKey<Key>, key: Key | null, id: string): void {
  if (key !== null) index.set(key, (index.get(key) ?? new Set<string>()).add(id));
}

/** Finds transaction ids in memory. It never removes an entry, so a result may be out of date. */
export class TransactionIndex {
  readonly bySource: IdsByKey<string> = new Map();
  readonly byLink: IdsByKey<string> = new Map();
  readonly debitsBy = {
    ref: new Map() as IdsByKey<string>,
    merchant: new Map() as IdsByKey<string>,
  };
  private readonly byAmount: Record<Direction, Map<AmountKey, IdsByKey<number>>> = {
    debit: new Map(),
    credit: new Map(),
  };

  addTransaction(transaction: Transaction): void {
    const { id, sourceDate } = transaction;
    this.addAmount(transaction, transaction.amount ?? 'foreign', transaction.date);
    addId(this.byLink, transaction.linkedId, id);
    if (transaction.direction === 'debit') {
      addId(this.debitsBy.merchant, transaction.merchant, id);
      addId(this.debitsBy.ref, transaction.ref, id);
    }
    for (const source of transaction.sources) {
      if (source.id !== id) addId(this.bySource, source.id, id);
      if (sourceDate && source.foreign) this.addAmount(transaction, 'foreign', sourceDate);
      if (sourceDate && source.amount) this.addAmount(transaction, source.amount, sourceDate);
    }
  }

  findNearbyIds(direction: Direction, amounts: readonly AmountKey[], date: IsoDate): Set<string> {
    const ids = new Set<string>();
    for (const amount of amounts) {
      const buckets = this.byAmount[direction].get(amount);
      if (!buckets) continue;
      const lastBucket = getDateBucket(date, NEARBY_DAYS);
      for (let bucket = getDateBucket(date, -NEARBY_DAYS); bucket <= lastBucket; bucket += 1) {
        buckets.get(bucket)?.forEach((id) => ids.add(id));
      }
    }
    return ids;
  }

  private addAmount({ id, direction }: Transaction, amount: AmountKey, date: IsoDate): void {
    const buckets = this.byAmount[direction].get(amount) ?? new Map<number, Set<string>>();
    this.byAmount[direction].set(amount, buckets);
    addId(buckets, getDateBucket(date), id);
  }
}
