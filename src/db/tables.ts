import type { CollectionName } from './collections';

export interface TableDefinition {
  /** The fields that queries filter, sort or sum by. Each is an SQL column of the same name. */
  columns: Record<string, 'string' | 'number'>;
  indexes: string[][];
}

/** For a small collection that is read whole or by id. */
const UNINDEXED: TableDefinition = { columns: {}, indexes: [] };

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
      status: 'string',
    },
    indexes: [
      ['date', 'occurredAt', 'id'],
      ['accountId', 'date'],
      ['status', 'date'],
      ['kind', 'date'],
      ['category', 'date'],
    ],
  },
  notices: {
    columns: { kind: 'string', accountId: 'string', observedAt: 'number', importId: 'string' },
    indexes: [['kind', 'accountId', 'observedAt']],
  },
  accounts: UNINDEXED,
  merchants: UNINDEXED,
  imports: UNINDEXED,
  cards: UNINDEXED,
  rewardRules: { columns: { cardId: 'string' }, indexes: [] },
  pointsLots: { columns: { cardId: 'string' }, indexes: [] },
  bills: UNINDEXED,
  billPeriods: { columns: { billId: 'string' }, indexes: [['billId']] },
  feeFlags: UNINDEXED,
  settings: UNINDEXED,
};
