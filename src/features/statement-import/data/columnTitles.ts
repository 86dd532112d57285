import type { ColumnRole } from '../../../model/settings/importSettings';

export interface TitleRule {
  /** Matches a title that is reduced to lower-case words. */
  pattern: RegExp;
  role: ColumnRole;
  /** Of several columns with one role, the lowest rank keeps it. */
  rank: number;
}

const DEBIT = String.raw`\b(debit(s|ed)?|dr|withdr\w*|(paid|money|amount) out|outflow|spent)\b`;
const CREDIT = String.raw`\b(credit(s|ed)?|cr|deposit\w*|(paid|money) in|inflow|received|receipts)\b`;

/** The first rule that matches a title applies. */
export const TITLE_RULES: readonly TitleRule[] = (
  [
    [
      /\b(due|limit|count|opening|previous|statement (date|period)|(start|end|from|to) date)\b/,
      'ignored',
      0,
    ],
    [/\b(val(ue)?|effective|settle\w*) ?(date?|dt)\b/, 'date', 3],
    [/\b(post\w*|book\w*|entry|process\w*) (date|dt|on)\b/, 'date', 2],
    [/\b(trans?|transaction|txn|trxn|purchase) (date|dt)\b|\bdate of t/, 'date', 0],
    [/\b(dated?|dt|datetime|timestamp)\b|^(when|day)$/, 'date', 1],
    [
      /\b(points?|rewards?|\w*coins?|cash ?back|branch|category|time|(fee|tax|gst) (amount|amt))\b/,
      'ignored',
      0,
    ],
    [/^(s[rl]?|ser(ial)?) ?(no|num(ber)?)?$/, 'ignored', 0],
    [/\bstatus\b/, 'status', 0],
    [/\b(balance|bal)\b/, 'balance', 0],
    [/\b(utr|rrn|upi ref\w*)\b/, 'reference', 0],
    [/\b(narrati(on|ve)s?|descriptions?|desc|particulars?)\b/, 'description', 0],
    [/\b(ref(erence)?|refno|ch(e)?q\w*|check|instr\w* (id|no|number))\b/, 'reference', 1],
    [/\b(trans?|transaction|txn) (id|no|number)\b/, 'reference', 2],
    [/\binstrument$|^(your )?account( no| number)?$/, 'account', 0],
    [/^(other|extended|additional) /, 'description', 4],
    [/\bdetails?\b/, 'description', 1],
    [/\b(merchant|payee|beneficiary|paid to|destination)\b/, 'description', 2],
    [/\bremarks?\b|^(transactions?|activity)$/, 'description', 3],
    [/^(notes?|memo|comments?|name)$/, 'description', 4],
    [/\b(intl|international|foreign|forex|fx|fcy|original|source|usd)\b/, 'foreign', 0],
    [new RegExp(`^(?=.*${DEBIT})(?=.*${CREDIT})`), 'amount', 2],
    [new RegExp(`${DEBIT}(?! card)|^(out|spends?)( rs| inr)?$`), 'debit', 0],
    [new RegExp(`${CREDIT}(?! card)|^in$`), 'credit', 0],
    [
      /^(?=.*\b(amounts?|amt)\b)(?=.*\b(inr|rs|bill\w*|local|settle\w*|converted)\b)(?!.*\b(sign|type)\b)/,
      'amount',
      0,
    ],
    [/\b(amounts?|amt)\b(?! (sign|type))|^(inr|rs|rupees|(transaction|txn) value)$/, 'amount', 1],
  ] as const
).map(([pattern, role, rank]) => ({ pattern, role, rank }));

/** Titles of tables that have dates and amounts but no transactions: loans, deposits, mandates, tax. */
export const OTHER_TABLE_TITLE =
  /\b(tenure|tenor|instal+ments?|loan|maturity|principal|frequency|interest rate|rate of interest|emi (amount|(start|end) date)|(of|balance|pending|remaining) emis|taxable|tds)\b/;
