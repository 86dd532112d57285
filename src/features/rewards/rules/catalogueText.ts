import { formatCount, formatRupees } from '../../../model/money';
import type { LoungeQuota } from '../../../model/records/lounge';
import type { CatalogueEntry } from '../data/catalogueEntry';
import { PERIOD_PHRASES } from './rewardText';

/** "₹1,000 a year, waived at ₹1,00,000" */
export function describeFee({ annualFee, waiverSpendTarget }: CatalogueEntry): string {
  if (annualFee === 0) return 'No annual fee';
  const fee = `₹${formatCount(annualFee)} a year`;
  return waiverSpendTarget ? `${fee}, waived at ₹${formatCount(waiverSpendTarget)}` : fee;
}

/** "3 a quarter, after ₹60,000 of spend" */
export function describeLounge({ visitCount, period, unlock }: LoungeQuota): string {
  const visits =
    visitCount === 'unlimited' ? 'Unlimited' : `${visitCount} ${PERIOD_PHRASES[period]}`;
  return unlock ? `${visits}, after ${formatRupees(unlock.minimumSpend)} of spend` : visits;
}
