import { formatDate, formatDayAndMonth } from '../../../model/dateFormats';
import { addDays } from '../../../model/dates';
import type { LoungeRegion } from '../../../model/records/lounge';
import { formatDateRange, formatRequiredSpend } from './cardText';
import type { LoungeAccess } from './lounges';

export const REGION_NAMES: Record<LoungeRegion, string> = {
  domestic: 'Domestic',
  international: 'International',
};

export function describeVisitCount({ quota, usedCount, quotaRange }: LoungeAccess): string {
  if (quota.visitCount === 'unlimited') return `${usedCount} used, unlimited`;
  return `${usedCount} of ${quota.visitCount} used, resets ${formatDate(addDays(quotaRange.end, 1))}`;
}

/** The sentences about the spend condition. Empty for a quota with none. */
export function describeUnlock({ quota, currentUnlock, upcomingUnlock }: LoungeAccess): string {
  if (!currentUnlock || !upcomingUnlock) return '';
  const sentences: string[] = [];
  if (
    currentUnlock.remainingSpend > 0 &&
    currentUnlock.spendRange.end < upcomingUnlock.spendRange.end
  ) {
    const shortfall = formatRequiredSpend(currentUnlock.remainingSpend);
    sentences.push(
      `Spend from ${formatDateRange(currentUnlock.spendRange)} was ${shortfall} short.`,
    );
  }
  const { remainingSpend, spendRange, accessRange } = upcomingUnlock;
  sentences.push(
    remainingSpend > 0
      ? `${formatRequiredSpend(remainingSpend)} more by ${formatDayAndMonth(spendRange.end)} unlocks ${formatDateRange(accessRange)}.`
      : `${formatDateRange(accessRange)} is unlocked.`,
  );
  if (quota.unlock?.isVoucher) sentences.push('Claim the voucher from the bank before you go.');
  return sentences.join(' ');
}
