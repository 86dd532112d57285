import { groupBy, orderBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { DateRange } from '../../../model/dates';
import type { ChargeType } from '../../../model/records/transaction';
import { CHARGE_LABELS } from '../../ledger/data/wordings';
import { translateFilter } from '../../ledger/queries/translateFilter';
import { sumSpend, type SpendItem } from '../../ledger/rules/spend';

/** The fees of every account less their reversals, by type, largest first. */
export async function listFeeTotals(reader: Reader, dateRange: DateRange) {
  const { sql, params } = translateFilter({ kinds: ['fee', 'refund'] });
  const rows = await reader.selectRows<SpendItem & { chargeType: ChargeType | null }>(
    `SELECT chargeType, kind, sum(amount) AS amount
     ${sql} AND date BETWEEN ? AND ? AND (kind = 'fee' OR chargeType IS NOT NULL)
     GROUP BY chargeType, kind`,
    [...params, dateRange.start, dateRange.end],
  );
  const totals = Object.entries(
    groupBy(rows, ({ chargeType }) => CHARGE_LABELS[chargeType ?? 'other'].label),
  )
    .map(([label, items]) => ({ label, amount: sumSpend(items) }))
    // A waiver of a surcharge that was inside a purchase has no fee row to offset.
    .filter(({ amount }) => amount > 0);
  return orderBy(totals, ['amount'], ['desc']);
}
