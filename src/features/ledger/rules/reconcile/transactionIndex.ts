import { DAY_MS, type IsoDate } from '../../../../model/dates';
import type { Direction, Transaction } from '../../../../model/records/transaction';

/** No duplicate and no other leg of a transaction is further away than this. */
export const NEARBY_DAYS = 13;
export const REFUND_WINDOW_DAYS = 120;

/** An amount, or a class of transactions whose amounts can differ between sources. */
export type LookupKey = number | 'foreign' | 'charge' | 'row';

export interface DateWindow {
  daysBefore: number;
  daysAfter: number;
}

export const NEARBY_WINDOW: DateWindow = { daysBefore: NEARBY_DAYS, daysAfter: NEARBY_DAYS };

/** Where the refunds of a debit, and the debit of a refund, can be dated. */
export const REFUND_WINDOWS: Record<Direction, DateWindow> = {
  debit: { daysBefore: NEARBY_DAYS, daysAfter: REFUND_WINDOW_DAYS },
  credit: { daysBefore: REFUND_WINDOW_DAYS, daysAfter: NEARBY_DAYS },
};

type IdsByKey<Key> = Map<Key, Set<string>>;

const BUCKET_DAYS = 10;

function getDateBucket(date: IsoDate, offsetDays = 0): number {
  return Math.floor((Date.parse(date) / DAY_MS + offsetDays) / BUCKET_DAYS);
}

function addId<Key>(index: IdsByKey<Key>, key: Key | null, id: string): void {
  if (key !== null) index.set(key, (index.get(key) ?? new Set<string>()).add(id));
}

class DatedIndex<Key> {
  private readonly bucketsByKey = new Map<Key, IdsByKey<number>>();

  addId(key: Key, date: IsoDate, id: string): void {
    const buckets = this.bucketsByKey.get(key) ?? new Map<number, Set<string>>();
    this.bucketsByKey.set(key, buckets);
    addId(buckets, getDateBucket(date), id);
  }

  findIds(keys: readonly Key[], date: IsoDate, { daysBefore, daysAfter }: DateWindow): Set<string> {
    const ids = new Set<string>();
    for (const key of keys) {
      const buckets = this.bucketsByKey.get(key);
      if (!buckets) continue;
      const lastBucket = getDateBucket(date, daysAfter);
      for (let bucket = getDateBucket(date, -daysBefore); bucket <= lastBucket; bucket += 1) {
        buckets.get(bucket)?.forEach((id) => ids.add(id));
      }
    }
    return ids;
  }
}

function createDirectionIndexes() {
  return {
    byKey: new DatedIndex<LookupKey>(),
    byMerchant: new DatedIndex<string>(),
    byReference: new Map<string, Set<string>>(),
  };
}

/** Finds transaction ids in memory. It never removes an entry, so a result may be out of date. */
export class TransactionIndex {
  readonly bySource: IdsByKey<string> = new Map();
  readonly byLink: IdsByKey<string> = new Map();
  readonly debit = createDirectionIndexes();
  readonly credit = createDirectionIndexes();

  addTransaction(transaction: Transaction): void {
    const { id, date, sourceDate, merchant } = transaction;
    const { byKey, byMerchant, byReference } = this[transaction.direction];
    byKey.addId(transaction.amount ?? 'foreign', date, id);
    if (transaction.chargeType) byKey.addId('charge', sourceDate ?? date, id);
    if (merchant) byMerchant.addId(merchant, date, id);
    addId(byReference, transaction.ref, id);
    addId(this.byLink, transaction.linkedId, id);
    for (const source of transaction.sources) {
      if (source.id !== id) addId(this.bySource, source.id, id);
      if (source.type === 'row') byKey.addId('row', source.date, id);
      if (sourceDate && source.foreign) byKey.addId('foreign', sourceDate, id);
      if (sourceDate && source.amount) byKey.addId(source.amount, sourceDate, id);
    }
  }
}
