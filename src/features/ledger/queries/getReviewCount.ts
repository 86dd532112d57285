import type { Reader } from '../../../db/reader';
import { translateFilter } from './translateFilter';

export async function getReviewCount(reader: Reader): Promise<number> {
  const { sql, params } = translateFilter({ status: 'pending' });
  const [row] = await reader.selectRows<{ count: number }>(
    `SELECT count(*) AS count ${sql}`,
    params,
  );
  return row?.count ?? 0;
}
