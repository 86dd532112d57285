import { isEqual } from 'es-toolkit';

import { DAY_MS, MINUTE_MS } from '../../../../model/dates';
import type { AlertSource } from '../../../../model/records/transaction';
import { isDifferentMerchant } from '../../../merchants/rules/isSameMerchant';
import { isWithinDays } from './comparisons';

const DUPLICATE_WINDOW_DAYS = 3;
const REDELIVERY_WINDOW_MS = 30 * MINUTE_MS;
const UNDATED_WINDOW_MS = DAY_MS;

/** From the strongest evidence to the weakest. */
const MATCH_TYPES = ['sameReference', 'sameText', 'different', 'otherWording'] as const;

function isStatedDifferently<Value>(first: Value | null, second: Value | null): boolean {
  return first !== null && second !== null && first !== second;
}

function isSameMoney(first: AlertSource, second: AlertSource): boolean {
  if (first.foreign && second.foreign) return isEqual(first.foreign, second.foreign);
  return first.amount === second.amount;
}

/** 10:15 agrees with 10:15:42. */
function isDifferentTime(first: string | null, second: string | null): boolean {
  return (
    first !== null && second !== null && !first.startsWith(second) && !second.startsWith(first)
  );
}

function hasConflict(first: AlertSource, second: AlertSource): boolean {
  return (
    isStatedDifferently(first.ref, second.ref) ||
    isStatedDifferently(first.balance, second.balance) ||
    isStatedDifferently(first.availableLimit, second.availableLimit) ||
    (first.isDateStated && second.isDateStated && first.date !== second.date) ||
    isDifferentTime(first.statedTime, second.statedTime) ||
    isDifferentMerchant(first.description, second.description)
  );
}

function compareAlerts(first: AlertSource, second: AlertSource): (typeof MATCH_TYPES)[number] {
  if (
    !isSameMoney(first, second) ||
    !isWithinDays(first.date, second.date, DUPLICATE_WINDOW_DAYS)
  ) {
    return 'different';
  }
  if (first.ref !== null && first.ref === second.ref) return 'sameReference';
  if (hasConflict(first, second)) return 'different';

  const intervalMs = Math.abs(first.receivedAt - second.receivedAt);
  if (first.digest === second.digest) {
    const isUniqueText = (first.statedTime ?? first.balance ?? first.availableLimit) !== null;
    return isUniqueText || intervalMs <= REDELIVERY_WINDOW_MS ? 'sameText' : 'different';
  }
  const isSameDate = (first.isDateStated && second.isDateStated) || intervalMs <= UNDATED_WINDOW_MS;
  return isSameDate ? 'otherWording' : 'different';
}

/** How well `alert` fits the alerts of one transaction: lower is better, and null is no match. */
export function rankAlertMatch(alert: AlertSource, others: readonly AlertSource[]): number | null {
  const rank = Math.min(...others.map((other) => MATCH_TYPES.indexOf(compareAlerts(alert, other))));
  return MATCH_TYPES[rank] === 'different' ? null : rank;
}
