import { sortBy, uniqBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { SqlValue } from '../../../device/sqlite';
import { addDays, type DateRange } from '../../../model/dates';
import { addGst } from '../../../model/gst';
import type { Card } from '../../../model/records/card';
import { MAX_MARKUP_DELAY_DAYS, USUAL_MARKUP_PERCENTS } from '../rules/markups';
import type { AuditRow } from '../rules/finding';

interface AuditScope {
  cards: readonly Card[];
  range: DateRange;
}

interface RowQuery {
  index: string;
  condition: string;
  params?: SqlValue[];
}

/** The transactions of `scope` that meet `condition`, oldest first. */
export async function selectAuditRows(
  reader: Reader,
  { cards, range }: AuditScope,
  { index, condition, params = [] }: RowQuery,
): Promise<AuditRow[]> {
  const rows = await reader.selectRecords(
    'transactions',
    `INDEXED BY transactions_${index}
     WHERE date BETWEEN ? AND ? AND accountId IN (SELECT value FROM json_each(?))
       AND status != 'discarded' AND ${condition}
     ORDER BY date, occurredAt, id`,
    [range.start, range.end, JSON.stringify(cards.map(({ id }) => id)), ...params],
  );
  return rows.filter((row): row is AuditRow => row.amount !== null);
}

function mergeRows(...lists: AuditRow[][]): AuditRow[] {
  return sortBy(
    uniqBy(lists.flat(), ({ id }) => id),
    ['date'],
  );
}

export async function listCharges(reader: Reader, scope: AuditScope): Promise<AuditRow[]> {
  const feeKeys = scope.cards.flatMap(({ id, annualFee }) =>
    annualFee
      ? [
          [id, annualFee],
          [id, addGst(annualFee)],
        ]
      : [],
  );
  return mergeRows(
    await selectAuditRows(reader, scope, { index: 'byKind', condition: "kind = 'fee'" }),
    await selectAuditRows(reader, scope, {
      index: 'byMerchant',
      condition: `merchant = '' AND kind = 'purchase'
        AND (accountId, amount) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))
        AND description = '' AND channel IS NULL AND category = 'other'`,
      params: [JSON.stringify(feeKeys)],
    }),
  );
}

/** A refund that is linked to a row outside `charges` came from a merchant. */
export function listCredits(
  reader: Reader,
  scope: AuditScope,
  charges: readonly AuditRow[],
): Promise<AuditRow[]> {
  return selectAuditRows(reader, scope, {
    index: 'byKind',
    condition: `kind = 'refund' AND (chargeType IS NOT NULL OR linkedId IS NULL
      OR linkedId IN (SELECT value FROM json_each(?)))`,
    params: [JSON.stringify(charges.map(({ id }) => id))],
  });
}

/** The purchases just before each markup whose amounts are in the range of the usual rates. */
async function listMarkupCandidates(reader: Reader, charges: readonly AuditRow[]) {
  const searches = charges
    .filter(({ chargeType }) => chargeType === 'dccMarkup' || chargeType === 'forexMarkup')
    .map(({ accountId, date, amount }) => ({
      accountId,
      start: addDays(date, -MAX_MARKUP_DELAY_DAYS),
      end: date,
      min: ((amount - 2) * 100) / Math.max(...USUAL_MARKUP_PERCENTS),
      max: ((amount + 2) * 100) / Math.min(...USUAL_MARKUP_PERCENTS),
    }));
  const rows = await reader.selectRecords(
    'transactions',
    `WHERE rowid IN (
       SELECT purchase.rowid
       FROM json_each(?) CROSS JOIN transactions AS purchase INDEXED BY transactions_byAccount
       WHERE accountId = value ->> 'accountId'
         AND date BETWEEN value ->> 'start' AND value ->> 'end'
         AND kind = 'purchase' AND status != 'discarded'
         AND amount BETWEEN value ->> 'min' AND value ->> 'max')`,
    [JSON.stringify(searches)],
  );
  return rows as AuditRow[];
}

export async function listPurchases(
  reader: Reader,
  scope: AuditScope,
  charges: readonly AuditRow[],
): Promise<AuditRow[]> {
  return mergeRows(
    await selectAuditRows(reader, scope, {
      index: 'byCategory',
      condition: "category = 'fuel' AND kind = 'purchase'",
    }),
    await selectAuditRows(reader, scope, {
      index: 'withSurcharge',
      condition: 'includedSurcharge IS NOT NULL',
    }),
    await listMarkupCandidates(reader, charges),
  );
}
