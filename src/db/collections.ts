import { scope, type Type } from 'arktype';
import { memoize } from 'es-toolkit';

import { accountSchema } from '../model/records/account';
import { billSchema } from '../model/records/bill';
import { billPeriodSchema } from '../model/records/billPeriod';
import { cardSchema } from '../model/records/card';
import { feeFlagSchema } from '../model/records/feeFlag';
import { merchantRuleSchema } from '../model/records/merchantRule';
import { noticeSchema } from '../model/records/notice';
import { pointsLotSchema } from '../model/records/pointsLot';
import { rewardRuleSchema } from '../model/records/rewardRule';
import { statementImportSchema } from '../model/records/statementImport';
import { transactionSchema } from '../model/records/transaction';
import { settingsSchema } from '../model/settings/settings';

/** The validator of each collection's records. RxDB's free edition allows 13 collections. */
export const RECORD_SCHEMAS = {
  accounts: accountSchema,
  transactions: transactionSchema,
  notices: noticeSchema,
  merchants: merchantRuleSchema,
  imports: statementImportSchema,
  cards: cardSchema,
  rewardRules: rewardRuleSchema,
  pointsLots: pointsLotSchema,
  bills: billSchema,
  billPeriods: billPeriodSchema,
  feeFlags: feeFlagSchema,
  settings: settingsSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends CollectionName> = (typeof RECORD_SCHEMAS)[Name]['infer'];

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

const MIN_RECORD_COUNT_TO_COMPILE = 100;

const compileSchema = memoize((schema: Type<{ id: string }>) =>
  scope({}, { jitless: false }).type(schema),
);

/** A compiled validator is three times as fast, but repays its compilation only in bulk work. */
export function getRecordSchema(name: CollectionName, recordCount: number): Type<{ id: string }> {
  const schema = RECORD_SCHEMAS[name];
  return recordCount >= MIN_RECORD_COUNT_TO_COMPILE ? compileSchema(schema) : schema;
}
