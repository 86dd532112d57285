import { groupBy, orderBy } from 'es-toolkit';

import { addDays, type IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import { findProvider } from '../../merchants/rules/providers';
import { draftBillFromSeries, type BillDraft } from './billDraft';
import type { Payment } from './billFacts';
import { isBillerHidden } from './receipts';
import { MONTHLY } from './schedule';
import { findSeries } from './series';

/** Long enough to hold the last payment of a quarterly bill. */
const RADAR_DAYS = 100;

export type RadarPayment = Payment & { amount: Paise };

/** One provider's recent payments that match no bill. */
export interface RadarEntry {
  latest: RadarPayment;
  /** Oldest first. */
  payments: RadarPayment[];
  draft: BillDraft;
}

function isUtilityPayment(payment: Payment): payment is RadarPayment {
  const isUtility =
    payment.category === 'utilities' || findProvider(payment.merchantKey) !== undefined;
  return isUtility && payment.amount !== null;
}

function draftBill(latest: RadarPayment, history: RadarPayment[], today: IsoDate): BillDraft {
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
    unmatchedPayments.filter(isUtilityPayment),
    ({ merchantKey }) => merchantKey,
  );
  const entries = Object.values(histories).flatMap((history) => {
    const payments = history.filter(({ id, date }) => date >= start && !dismissedIds.includes(id));
    const latest = payments.at(-1);
    return latest ? { latest, payments, draft: draftBill(latest, history, today) } : [];
  });
  return orderBy(entries, [({ latest }) => latest.date], ['desc']);
}
