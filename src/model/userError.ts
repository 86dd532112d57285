/** An expected failure. Screens show `message` as it is, so write it in the user's words. */
export class UserError extends Error {
  override name = 'UserError';
}
