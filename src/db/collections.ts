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
