import { UserError } from '../../model/userError';

/** Only a UserError's message is written for the user; any other error gets `fallback`. */
export function getUserMessage(
  error: unknown,
  fallback = 'That did not work. Please try again.',
): string {
  return error instanceof UserError ? error.message : fallback;
}
