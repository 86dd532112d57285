import type { Reader } from '../../../db/reader';
import type { Account } from '../../../model/records/account';
import { findBalanceGaps, type BalanceGap } from '../rules/balance';
import { listBalanceEntries } from './listBalanceEntries';

const GAP_LOOKBACK_DAYS = 90;

/**
 * The recent gaps that a statement could fill, oldest first. Cash has no statement, and a card's
 * available limit also moves with holds and limit changes.
 */
export async function listBalanceGaps(reader: Reader, account: Account): Promise<BalanceGap[]> {
  if (account.type === 'cash' || account.type === 'card') return [];
  return findBalanceGaps(await listBalanceEntries(reader, account, GAP_LOOKBACK_DAYS));
}
