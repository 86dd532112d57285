import type { Token } from '../tokens/token';

/**
 * How the message introduces a name. A `line` is a name on a line of its own, and a `bare` name has
 * nothing to show that it is one.
 */
export type PartyRole =
  'at' | 'to' | 'from' | 'by' | 'for' | 'on' | 'label' | 'narration' | 'line' | 'bare';

export interface Party {
  role: PartyRole;
  /** As written. */
  name: string;
  first: Token;
  last: Token;
}
