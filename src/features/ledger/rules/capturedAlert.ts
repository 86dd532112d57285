import type { Alert } from '../../../model/alert';
import type { Instant } from '../../../model/dates';

/** Identifies one delivery of one message. */
export interface AlertKey {
  digest: string;
  receivedAt: Instant;
}

/** A parsed message from a live SMS, the inbox scan or a paste. */
export interface CapturedAlert extends AlertKey {
  alert: Alert;
  sender: string;
}

export interface AlertOutcome {
  /** `merged` joined another source's transaction. `duplicate` was recorded before. */
  result: 'created' | 'merged' | 'duplicate' | 'notice';
  /** Null for an alert that is no transaction. */
  transactionId: string | null;
}

/** The id of the source or notice that stores an alert. Ids sort by arrival, so inserts append. */
export function getAlertId({ digest, receivedAt }: AlertKey): string {
  return `${receivedAt.toString(36)}-${digest}`;
}
