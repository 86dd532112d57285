import { groupBy, orderBy } from 'es-toolkit';

import { addDays, type IsoDate } from '../../../model/dates';
import { findProvider } from '../../merchants/rules/providers';
import { draftBillFromSeries, type BillDraft } from './billDraft';
import { hasRupeeAmount, type Payment, type RupeePayment } from './billFacts';
import { isBillerHidden } from './receipts';
import { MONTHLY } from './schedule';
import { findSeries } from './series';

/** Long enough to hold the last payment of a quarterly bill. */
const RADAR_DAYS = 100;

/** One provider's recent payments that match no bill. */
export interface RadarEntry {
  latest: RupeePayment;
  /** Oldest first. */
  payments: RupeePayment[];
  draft: BillDraft;
}

function isUtilityPayment({ category, merchantKey }: Payment): boolean {
  return category === 'utilities' || findProvider(merchantKey) !== undefined;
}

function draftBill(latest: RupeePayment, history: RupeePayment[], today: IsoDate): BillDraft {
  const series = findSeries(history).find(({ payments }) => payments.at(-1) === latest);
  return {
    ...draftBillFromSeries(latest, series ?? { cadence: MONTHLY, payments: [latest] }, today),
    provider: isBillerHidden(latest) ? '' : latest.merchant,
    consumerNo: latest.receipt?.consumerNo ?? '',
  };
}

/** The provider that was paid last comes first. */
export function buildRadar(
  unmatchedPayments: readonly Payment[],
  dismissedIds: readonly string[],
  today: IsoDate,
): RadarEntry[] {
  const start = addDays(today, -RADAR_DAYS);
  const histories = groupBy(
    unmatchedPayments.filter(isUtilityPayment).filter(hasRupeeAmount),
    ({ merchantKey }) => merchantKey,
  );
  const entries = Object.values(histories).flatMap((history) => {
    const payments = history.filter(({ id, date }) => date >= start && !dismissedIds.includes(id));
    const latest = payments.at(-1);
    return latest ? { latest, payments, draft: draftBill(latest, history, today) } : [];
  });
  return orderBy(entries, [({ latest }) => latest.date], ['desc']);
}
