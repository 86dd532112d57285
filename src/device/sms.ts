import type { Instant } from '../model/dates';
import type { SmsMessage } from '../model/smsMessage';

export interface InboxQuery {
  /** The inclusive bounds of `receivedAt`. */
  since: Instant;
  until: Instant;
  /** The `nextCursor` of the previous page, or null for the first page. */
  cursor: string | null;
  /** The number of inbox rows to examine. A page holds only those from allowed senders. */
  limit: number;
}

export interface InboxPage {
  /** Oldest first. May be empty before the last page. */
  messages: SmsMessage[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export interface Sms {
  /** False on iOS, which gives apps no access to messages. */
  isSupported: boolean;
  /** Persists the upper-case sender headers whose messages may reach JavaScript. */
  setAllowedHeaders: (headers: readonly string[]) => Promise<void>;
  queryInbox: (query: InboxQuery) => Promise<InboxPage>;
}
