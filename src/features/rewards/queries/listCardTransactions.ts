import type { Reader } from '../../../db/reader';
import type { DateRange } from '../../../model/dates';
import type { Channel } from '../../../model/records/transaction';
import { inferChannel } from '../rules/merchantDefaults';
import type { CardTransaction } from '../rules/purchase';

type TransactionRow = Omit<CardTransaction, 'channel' | 'isAbroad'> & { channel: Channel | null };

/**
 * A card's purchases and their refunds, oldest first. The purchases of a day come before its
 * refunds, since a statement row has no time of day.
 */
export async function listCardTransactions(
  reader: Reader,
  cardId: string,
  range: DateRange,
): Promise<CardTransaction[]> {
  const params = [cardId, range.start, range.end];
  const rows = await reader.selectRows<TransactionRow>(
    `SELECT id, kind, date, occurredAt, category, merchant, channel, linkedId,
       amount - coalesce(includedSurcharge, 0) AS amount
     FROM transactions INDEXED BY transactions_byAccount
     WHERE accountId = ? AND date BETWEEN ? AND ? AND kind IN ('purchase', 'refund')
       AND status != 'discarded' AND chargeType IS NULL AND amount IS NOT NULL
     ORDER BY date, kind, occurredAt, id`,
    params,
  );
  // Every foreign transaction has a `sourceDate`, and few others do.
  const foreignRows = await reader.selectRows<{ id: string }>(
    `SELECT id FROM transactions INDEXED BY transactions_withSourceDate
     WHERE accountId = ? AND date BETWEEN ? AND ? AND sourceDate IS NOT NULL
       AND json_type(data, '$.foreign') = 'object'`,
    params,
  );
  const foreignIds = new Set(foreignRows.map(({ id }) => id));
  // Copying each row would take longer than calculating its reward.
  return rows.map((row) =>
    Object.assign(row, {
      channel: inferChannel(row.channel, row.merchant, row.category),
      isAbroad: foreignIds.has(row.id),
    }),
  );
}
