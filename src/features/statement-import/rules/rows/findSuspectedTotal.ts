import { CHARGE_WORDS } from '../../data/wording';
import type { Entry } from './entry';

/** A file with more undated rows than this share prints each date only once. */
const MAX_UNDATED_SHARE = 0.25;

/** Returns the description of an entry that lacks a date where nearly all others have one. */
export function findSuspectedTotal(entries: readonly Entry[]): string | null {
  const undated = entries.filter(
    ({ hasOwnDate, details }) => !hasOwnDate && !CHARGE_WORDS.test(details.description),
  );
  if (undated.length > entries.length * MAX_UNDATED_SHARE) return null;
  return undated[0]?.details.description ?? null;
}
