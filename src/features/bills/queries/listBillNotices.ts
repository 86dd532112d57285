import { memoize } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { getStartOfDay, toLedgerDate, type IsoDate } from '../../../model/dates';
import type { NoticeOfKind } from '../../../model/records/notice';
import { identifyMerchant } from '../../merchants/rules/identifyMerchant';
import type { BillNotice } from '../rules/billFacts';
import { getDefaultHistoryStart, getSearchStart } from '../rules/lookback';

/** Receipts are payments, so they are read for the whole history. */
export async function listBillNotices(reader: Reader, today: IsoDate): Promise<BillNotice[]> {
  const notices = (await reader.selectRecords(
    'notices',
    `WHERE kind IN ('bill', 'billPaid', 'mandate') AND observedAt >= IIF(kind = 'billPaid', ?, ?)
     ORDER BY observedAt`,
    [getStartOfDay(getDefaultHistoryStart(today)), getStartOfDay(getSearchStart(today))],
  )) as NoticeOfKind<BillNotice['kind']>[];
  const getMerchant = memoize(identifyMerchant);
  return notices.map((notice) => {
    const { id, kind, amount, dueDate, accountId } = notice;
    const isMandate = notice.kind === 'mandate';
    const { name, key } = getMerchant(isMandate ? (notice.merchant ?? '') : notice.provider);
    return {
      id,
      kind,
      amount,
      dueDate,
      accountId,
      receivedOn: toLedgerDate(notice.observedAt),
      merchant: name,
      merchantKey: key,
      consumerNo: isMandate ? null : notice.consumerNo,
    };
  });
}
