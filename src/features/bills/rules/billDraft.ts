import type { CategoryId } from '../../../model/categories';
import { getDayOfMonth, type IsoDate } from '../../../model/dates';
import type { Bill, BillType, Schedule } from '../../../model/records/bill';
import { identifyMerchant } from '../../merchants/rules/identifyMerchant';
import { findProvider } from '../../merchants/rules/providers';
import { BILL_TYPES } from '../data/billTypes';
import type { BillNotice, DatedAmount } from './billFacts';
import { getNoticeDueDate } from './dueNotices';
import { DEFAULT_TOLERANCE_PCT } from './expectedAmount';
import {
  addIntervals,
  createMonthlySchedule,
  createSchedule,
  getIntervalDays,
  isMonthly,
  MONTHLY,
  type Cadence,
} from './schedule';
import type { Series } from './series';

const DUE_DAY_SAMPLE_SIZE = 6;
/** A later day than this is the end of the month before, not a later payment. */
const MAX_DUE_DAY_SPREAD = 14;

const TYPE_PATTERNS: readonly (readonly [BillType, RegExp])[] = [
  ['broadband', /broadband|fib(?:er|re)|xstream|wi-?fi/i],
  ['electricity', /electric|bijli|vidyut|\bpower\b/i],
  ['water', /\b(?:water|jal)\b/i],
  ['gas', /\bgas\b/i],
  ['rent', /\b(?:rent|maintenance|society)\b/i],
];

/** The fields of a bill that the user enters. */
export type BillDraft = Omit<
  Bill,
  'id' | 'active' | 'amountEditedOn' | 'earlierAmounts' | 'rejectedPaymentIds'
>;

export interface SamplePayment extends DatedAmount {
  merchant: string;
  category: CategoryId;
  accountId: string | null;
  text?: string;
}

/** Null when `provider` says nothing about the type. */
export function inferBillType(provider: string, text = ''): BillType | null {
  const { providerId, category, channel } = identifyMerchant(provider);
  const statedType = TYPE_PATTERNS.find(([, pattern]) => pattern.test(`${provider} ${text}`))?.[0];
  const isOnlineService =
    channel === 'online' && (category === 'entertainment' || category === 'other');
  return statedType ?? findProvider(providerId)?.type ?? (isOnlineService ? 'subscription' : null);
}

/** The latest recent pay day, so that paying on any of the usual days is never late. */
function inferDueDay(latest: DatedAmount, payments: readonly DatedAmount[]): number {
  const latestDay = getDayOfMonth(latest.date);
  const days = payments.slice(-DUE_DAY_SAMPLE_SIZE).map(({ date }) => getDayOfMonth(date));
  return Math.max(...days.filter((day) => day <= latestDay + MAX_DUE_DAY_SPREAD));
}

function inferSchedule(
  latest: DatedAmount,
  { cadence, payments }: Series<DatedAmount>,
  today: IsoDate,
): Schedule {
  const dueDay = inferDueDay(latest, payments);
  if (isMonthly(cadence)) return createMonthlySchedule(dueDay, today);
  const base = createSchedule(cadence, latest.date);
  const schedule = base.unit === 'month' ? { ...base, dueDay } : base;
  return { ...schedule, firstDueDate: addIntervals(schedule, latest.date, 1) };
}

/** A meter is read by the month, even when two of its payments were 28 days apart. */
function toMonthCadence(cadence: Cadence): Cadence {
  return {
    unit: 'month',
    interval: Math.round(getIntervalDays(cadence) / getIntervalDays(MONTHLY)),
  };
}

/** `latest` is the last payment of `series`. */
export function draftBillFromSeries(
  latest: SamplePayment,
  series: Series<DatedAmount>,
  today: IsoDate,
): BillDraft {
  const type =
    inferBillType(latest.merchant, latest.text) ?? (latest.category === 'rent' ? 'rent' : 'other');
  const isMetered = BILL_TYPES[type].pricing === 'metered';
  const cadence = isMetered ? toMonthCadence(series.cadence) : series.cadence;
  return {
    provider: latest.merchant,
    nickname: '',
    consumerNo: '',
    type,
    schedule: inferSchedule(latest, { ...series, cadence }, today),
    expectedAmount: latest.amount,
    tolerancePct: DEFAULT_TOLERANCE_PCT,
    accountId: latest.accountId,
  };
}

export function draftBillFromNotice(notice: BillNotice): BillDraft {
  return {
    provider: notice.merchant,
    nickname: '',
    consumerNo: notice.consumerNo ?? '',
    type: inferBillType(notice.merchant) ?? (notice.kind === 'mandate' ? 'subscription' : 'other'),
    schedule: createSchedule(MONTHLY, getNoticeDueDate(notice)),
    expectedAmount: notice.amount,
    tolerancePct: DEFAULT_TOLERANCE_PCT,
    accountId: notice.accountId,
  };
}
