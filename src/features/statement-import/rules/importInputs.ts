import { type } from 'arktype';

import { optionalDigitsInput } from '../../../model/inputs';
import type { ColumnRole } from '../../../model/settings/importSettings';
import { isAmountRole } from './table/column';

// A password is used as typed, spaces included.
export const passwordFormSchema = type({
  password: type('string').narrow(
    (text, context) => text !== '' || context.reject({ message: 'Enter the password' }),
  ),
});

export const newAccountFormSchema = type({
  type: "'bank' | 'card'",
  issuerId: 'string',
  digits: optionalDigitsInput,
});

/** Returns what is wrong with the roles that the user chose, in their words, or null. */
export function findMappingError(roles: readonly ColumnRole[]): string | null {
  if (!roles.includes('date')) return 'Choose the column that has the date.';
  if (!roles.some(isAmountRole)) return 'Choose the column that has the amount.';
  const uniqueRoles = roles.filter((role) => role !== 'ignored' && role !== 'description');
  return new Set(uniqueRoles).size < uniqueRoles.length
    ? 'Two columns have the same meaning. Change one.'
    : null;
}
