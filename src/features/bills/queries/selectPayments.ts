import { memoize } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { SqlValue } from '../../../device/sqlite';
import { toMerchantKey } from '../../merchants/rules/words';
import type { Payment } from '../rules/billFacts';

type PaymentRow = Omit<Payment, 'merchantKey' | 'receipt'> & { providerId: string | null };

/** A statement that selects the `rowid` of transactions. */
export interface RowIdQuery {
  sql: string;
  params: readonly SqlValue[];
}

/** An SQL condition on the alias `debit`: it is neither discarded nor refunded in full. */
export const IS_VALID_DEBIT = `debit.status != 'discarded' AND COALESCE(debit.amount, 1) > (
  SELECT TOTAL(credit.amount) FROM transactions AS credit INDEXED BY transactions_byLink
  WHERE credit.linkedId = debit.id AND credit.direction = 'credit' AND credit.status != 'discarded'
)`;

/** The transactions that any of `queries` selects and that can pay a bill, oldest first. */
export async function selectPayments(
  reader: Reader,
  queries: readonly RowIdQuery[],
): Promise<Payment[]> {
  const rows = await reader.selectRows<PaymentRow>(
    `SELECT id, date, amount, merchant, providerId, category, accountId,
       description || ' ' || note AS text
     FROM transactions AS debit NOT INDEXED
     WHERE rowid IN (${queries.map(({ sql }) => sql).join(' UNION ALL ')})
       AND direction = 'debit' AND kind IN ('purchase', 'investment') AND ${IS_VALID_DEBIT}
     ORDER BY date, occurredAt, id`,
    queries.flatMap(({ params }) => params),
  );
  const getMerchantKey = memoize(toMerchantKey);
  return rows.map(({ providerId, ...row }) => ({
    ...row,
    merchantKey: providerId ?? getMerchantKey(row.merchant),
    receipt: null,
  }));
}
