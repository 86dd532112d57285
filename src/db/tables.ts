import type { CollectionName } from './collections';
import type { IndexDefinitions } from './storage/tableLayout';

export interface TableDefinition {
  /** The fields that queries filter, sort or sum by. Each is an SQL column of the same name. */
  columns: Record<string, 'string' | 'number'>;
  indexes: IndexDefinitions;
}

/** For a small collection that is read whole or by id. */
const UNINDEXED: TableDefinition = { columns: {}, indexes: {} };

// A record is several times larger than an index entry, and each page read is decrypted. Indexes
// therefore end in the columns that sums and searches read, which then load no record.
const ORDER_COLUMNS = ['date', 'occurredAt', 'id'];
const SPEND_COLUMNS = ['status', 'kind', 'amount'];
const SEARCH_COLUMNS = ['merchant', 'description', 'note', 'ref'];

export const TABLES: Record<CollectionName, TableDefinition> = {
  transactions: {
    columns: {
      accountId: 'string',
      amount: 'number',
      category: 'string',
      channel: 'string',
      chargeType: 'string',
      date: 'string',
      description: 'string',
      direction: 'string',
      includedSurcharge: 'number',
      kind: 'string',
      linkedId: 'string',
      merchant: 'string',
      note: 'string',
      occurredAt: 'number',
      providerId: 'string',
      ref: 'string',
      reportedBalance: 'number',
      sourceDate: 'string',
      status: 'string',
    },
    indexes: {
      byDate: {
        columns: [
          ...ORDER_COLUMNS,
          ...SPEND_COLUMNS,
          'accountId',
          'category',
          'direction',
          ...SEARCH_COLUMNS,
        ],
      },
      byAccount: {
        columns: [
          'accountId',
          ...ORDER_COLUMNS,
          ...SPEND_COLUMNS,
          'category',
          'channel',
          'direction',
          'merchant',
          'reportedBalance',
          'linkedId',
          'chargeType',
          'includedSurcharge',
        ],
      },
      byCategory: { columns: ['category', ...ORDER_COLUMNS, ...SPEND_COLUMNS, 'accountId'] },
      byMerchant: {
        columns: [
          'merchant',
          ...ORDER_COLUMNS,
          ...SPEND_COLUMNS,
          'accountId',
          'direction',
          'category',
        ],
      },
      byKind: { columns: ['kind', ...ORDER_COLUMNS, 'status', 'amount', 'accountId'] },
      byStatus: {
        columns: ['status', ...ORDER_COLUMNS, 'kind', 'amount', 'accountId', 'category'],
        where: "status = 'pending' OR status = 'discarded'",
      },
      byProvider: { columns: ['providerId', 'date'], where: 'providerId IS NOT NULL' },
      byLink: { columns: ['linkedId'], where: 'linkedId IS NOT NULL' },
      bySourceDate: { columns: ['sourceDate'], where: 'sourceDate IS NOT NULL' },
      withBalance: { columns: ['accountId', 'date'], where: 'reportedBalance IS NOT NULL' },
      withSourceDate: { columns: ['accountId', 'date'], where: 'sourceDate IS NOT NULL' },
      withSurcharge: { columns: ['date'], where: 'includedSurcharge IS NOT NULL' },
    },
  },
  notices: {
    columns: { kind: 'string', accountId: 'string', observedAt: 'number', importId: 'string' },
    indexes: { byKind: { columns: ['kind', 'accountId', 'observedAt'] } },
  },
  accounts: UNINDEXED,
  merchants: UNINDEXED,
  imports: UNINDEXED,
  cards: UNINDEXED,
  rewardRules: { columns: { cardId: 'string' }, indexes: {} },
  pointsLots: { columns: { cardId: 'string' }, indexes: {} },
  bills: UNINDEXED,
  billPeriods: { columns: { billId: 'string' }, indexes: { byBill: { columns: ['billId'] } } },
  feeFlags: UNINDEXED,
  settings: UNINDEXED,
};
