import type { DateRange, IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import type { Transaction } from '../../../model/records/transaction';
import type { StatementNotice } from '../../cards/rules/inferCycle';
import type { ResolvedCard } from '../../cards/rules/resolveCard';
import type { WaiverProgress } from '../../cards/rules/waiver';

export type AuditRow = Transaction & { amount: Paise };

/** What the audit reads of one card. Each list of rows is oldest first. */
export interface AuditInput {
  card: ResolvedCard;
  range: DateRange;
  /** The issuer's charges, and unnamed debits that equal the annual fee. */
  charges: readonly AuditRow[];
  /** The credits that may reverse a charge. */
  credits: readonly AuditRow[];
  /** Fuel purchases, and the purchases that may have caused a markup. */
  purchases: readonly AuditRow[];
  /** The next three are empty unless `charges` has a late fee or interest. */
  payments: readonly AuditRow[];
  /** The dates of cash advances and EMI instalments. */
  borrowingDates: readonly IsoDate[];
  statementNotices: readonly StatementNotice[];
  importedPeriods: readonly DateRange[];
  /** By the id of an annual fee: the waiver progress of the card year before it. */
  waiversByChargeId: ReadonlyMap<string, WaiverProgress>;
  /** The ids of the findings for which the user drafted or sent an email. */
  claimedIds: ReadonlySet<string>;
}

export type FindingKind =
  'fuelSurcharge' | 'dccMarkup' | 'forexMarkup' | 'annualFee' | 'lateFee' | 'interest';

/** `owed` breaks the card's terms, `query` needs the issuer's proof, `disclosed` is a known cost. */
export type Outcome = 'owed' | 'query' | 'disclosed';

/** Selects the request and the citations of the email. */
export type Ground =
  | 'billingError'
  | 'unconfirmed'
  | 'undisclosed'
  | 'unexpectedRenewal'
  | 'excessRate'
  | 'freeCard'
  | 'waiverEarned'
  | 'paidOnTime'
  | 'goodwill';

export interface Verdict {
  outcome: Outcome;
  ground: Ground;
  /** Sentences with no "you" or "I", since both the screen and the email show them. */
  reason: string;
  /** The last date on which the issuer may still credit the charge without being asked. */
  watchUntil?: IsoDate;
  /** What the user can supply to make the verdict certain. */
  missingInput?: 'statement' | 'anniversary';
}

export interface Finding extends Verdict {
  id: string;
  kind: FindingKind;
  /** Without GST. */
  amount: Paise;
  gst: Paise;
  /** The row that holds the charge. For a surcharge inside a fill, the purchase itself. */
  charge: AuditRow;
  purchase: AuditRow | null;
  /** The GST rows and credits that belong to `charge`. */
  relatedRows: AuditRow[];
  creditedAmount: Paise;
  /** The date of the credit that completed its reversal. */
  reversedOn: IsoDate | null;
}

export function getFindingId(prefix: FindingKind | 'fuelRemainder', charge: AuditRow): string {
  return `${prefix}:${charge.id}`;
}

export function createDisclosedVerdict(reason: string): Verdict {
  return { outcome: 'disclosed', ground: 'goodwill', reason };
}
