import { formatDate, formatMonth } from '../../../model/dateFormats';
import { getMonth } from '../../../model/dates';
import { formatRupees, formatWholeRupees } from '../../../model/money';
import type { Bill } from '../../../model/records/bill';
import type { ResolvedPeriod } from './resolveBill';
import type { Cadence } from './schedule';

/** "Home · BESCOM", "BESCOM 4417" or "BESCOM": enough to tell two meters apart. */
export function formatBillName({ nickname, provider, consumerNo }: Bill): string {
  return nickname ? `${nickname} · ${provider}` : `${provider} ${consumerNo.slice(-4)}`.trim();
}

export function formatCadence({ unit, interval }: Cadence): string {
  if (unit === 'month' && interval === 12) return 'Every year';
  return interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`;
}

export function formatPeriodName({ schedule }: Bill, { dueDate }: ResolvedPeriod): string {
  return schedule.unit === 'month' ? formatMonth(getMonth(dueDate)) : formatDate(dueDate);
}

export function formatPeriodAmount({ amount, isEstimate }: ResolvedPeriod): string {
  return isEstimate ? `about ${formatWholeRupees(amount)}` : formatRupees(amount);
}
