import type { TransactionAlert } from '../../../../model/alert';
import {
  DAY_MS,
  getStartOfDay,
  HOUR_MS,
  MINUTE_MS,
  toLedgerDate,
  type Instant,
  type IsoDate,
} from '../../../../model/dates';
import type { AlertSource } from '../../../../model/records/transaction';
import { getAlertId, type CapturedAlert } from '../capturedAlert';
import { normalizeReference } from '../references';

function parseTimeOfDay(time: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * 1000;
}

/** The instant nearest to `receivedAt` that agrees with the stated date and time. */
export function estimateInstant(
  receivedAt: Instant,
  date: IsoDate | null,
  time: string | null = null,
): Instant {
  if (date === null) return receivedAt;
  const earliest = getStartOfDay(date) + (time === null ? 0 : parseTimeOfDay(time));
  if (time?.length === 'HH:MM:SS'.length) return earliest;
  const latest = earliest + (time === null ? DAY_MS : MINUTE_MS) - 1;
  return Math.min(Math.max(receivedAt, earliest), latest);
}

export function createAlertSource(
  captured: CapturedAlert,
  alert: TransactionAlert,
): Omit<AlertSource, 'accountIds'> {
  const { sender, digest, receivedAt } = captured;
  return {
    type: 'alert',
    id: getAlertId(captured),
    amount: alert.amount,
    foreign: alert.foreign,
    date: alert.statedDate ?? toLedgerDate(receivedAt),
    occurredAt: estimateInstant(receivedAt, alert.statedDate, alert.statedTime),
    description: [alert.merchant, alert.consumerNo].filter(Boolean).join(' '),
    ref: normalizeReference(alert.ref),
    balance: alert.balance,
    kind: alert.statedKind,
    sender,
    digest,
    receivedAt,
    isDateStated: alert.statedDate !== null,
    statedTime: alert.statedTime,
    accountDigits: alert.account.digits,
    counterpartyDigits: alert.counterpartyDigits,
    availableLimit: alert.availableLimit,
    chargeType: alert.chargeType,
    channel: alert.channel,
  };
}
