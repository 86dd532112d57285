import { sortBy } from 'es-toolkit';

import type { Account } from '../../../model/records/account';

/** Oldest first. An ambiguous alert is booked on the first account that fits. */
export function sortAccounts(accounts: readonly Account[]): Account[] {
  return sortBy(accounts, ['createdAt', 'name', 'type']);
}
