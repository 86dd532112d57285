import type { Reader } from '../../../db/reader';
import { getSettings } from '../../../db/settings';
import { addMonthsToDate, type IsoDate } from '../../../model/dates';
import { getFeatureAccess } from '../../pro/getFeatureAccess';
import { detectRecurringPayments, type Purchase, type RecurringPayment } from '../rules/recurring';
import { getBillsState } from './getBillsState';
import { IS_VALID_DEBIT } from './selectPayments';

/** Long enough to hold two payments of a yearly plan. */
const HISTORY_MONTH_COUNT = 25;
/** A merchant that is paid more often than three monthly bills would be is a habit. */
const MAX_PAYMENT_COUNT = 3.5 * HISTORY_MONTH_COUNT;

function listCandidatePurchases(reader: Reader, start: IsoDate): Promise<Purchase[]> {
  return reader.selectRows<Purchase>(
    `SELECT id, date, amount, merchant, category, accountId
     FROM transactions AS debit INDEXED BY transactions_byDate
     WHERE date >= ? AND kind = 'purchase' AND amount > 0 AND merchant IN (
       SELECT merchant FROM transactions INDEXED BY transactions_byDate
       WHERE date >= ? AND kind = 'purchase' AND merchant != ''
       GROUP BY merchant HAVING COUNT(*) BETWEEN 2 AND ?
     ) AND ${IS_VALID_DEBIT}
     ORDER BY date`,
    [start, start, MAX_PAYMENT_COUNT],
  );
}

/** The recurring payments that are not bills yet. Null without Pro. */
export async function listRecurringPayments(
  reader: Reader,
  today: IsoDate,
): Promise<RecurringPayment[] | null> {
  if (!(await getFeatureAccess(reader)).recurringDetection) return null;
  const { dismissedIds } = await getSettings(reader, 'bills');
  const { bills } = await getBillsState(reader, today);
  const matchedIds = new Set(
    bills.flatMap(({ periods }) => periods.map(({ payment }) => payment?.id)),
  );
  const purchases = await listCandidatePurchases(
    reader,
    addMonthsToDate(today, -HISTORY_MONTH_COUNT),
  );
  return detectRecurringPayments(purchases, today).filter(
    ({ id, latest }) => !matchedIds.has(latest.id) && !dismissedIds.includes(id),
  );
}
