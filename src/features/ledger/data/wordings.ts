import type { BuiltInCategoryId } from '../../../model/categories';
import type { ChargeType, Direction, TransactionKind } from '../../../model/records/transaction';

interface Wording {
  pattern: RegExp;
  kind: TransactionKind;
  /** Absent when the wording applies to both. */
  direction?: Direction;
  /** Absent when the wording applies to cards and to other accounts. */
  isCard?: boolean;
  /** Replaces the merchant's name, for a description that names no party. */
  label?: string;
}

const CHARGE_QUALIFIER =
  'rev|rvsl|reversal|refund|waiver|waived|of|for|on|to|by|dr|cr|debit|credit|card|dc|cc|atm|' +
  'primary|add|addon|supplementary|first|1st|year|fee|fees|charges?|chrg|chg|billed|retail|[\\d.]+';

/** A bank names its own charge first. "Green Valley School annual fee" is a purchase. */
function matchLeading(phrases: string): RegExp {
  return new RegExp(`^\\W*(?:(?:${CHARGE_QUALIFIER})[^\\w.]+){0,5}(?:${phrases})(?![a-z])`, 'i');
}

const CHARGE = '(?:fees?|charges?|chrgs?|chgs?)';

/** In order of precedence. A debit is a fee, and a credit is its reversal. */
export const CHARGE_WORDINGS: readonly (readonly [ChargeType, RegExp])[] = [
  [
    'gst',
    matchLeading(
      '(?:[ics]|ut)?gst(?!\\W*(?:payment|pmt|challan|cpin|portal|road))|goods (?:&|and) services? tax',
    ),
  ],
  [
    'fuelSurcharge',
    /\b(?:fuel|petrol?)\W+(?:\w+ )?(?:surch|cashback rebate)|\bsurcharge (?:waiver|(?:on|for) (?:fuel|petrol))/i,
  ],
  ['dccMarkup', /\bdcc\W+(?:mark|trans|txn|fee|charge|rev)|dynamic currency conv/i],
  [
    'forexMarkup',
    new RegExp(
      `\\bmark.?up\\W+(?:${CHARGE}|db|assess)|\\b(?:fcy|forex|forgn|foreign|cross.currency|intl)\\b.{0,30}\\b(?:mark.?up|${CHARGE})\\b`,
      'i',
    ),
  ],
  [
    'emiInterest',
    /\bemi\W+int\b|\b(?:smart)?emi\b.{1,40}\binterest\b(?!\W*free)|\binterest (?:on emi|amount amorti)|\binstall?ment interest/i,
  ],
  [
    'annualFee',
    matchLeading(`(?:annual|renewal|joining|membership) (?:membership |card )?${CHARGE}`),
  ],
  ['lateFee', matchLeading(`late (?:payment|pymt|${CHARGE})`)],
  [
    'interest',
    matchLeading(
      `fin(?:ance)? ${CHARGE}|interest (?:${CHARGE}|charged|debit(?:ed)?)|(?:debit|purchase|cash) interest|int\\.coll`,
    ),
  ],
  [
    'other',
    matchLeading(
      `fee on \\w+ (?:transactions?|txns?)|${CHARGE} (?:reversal|reversed|waiver|waived)|` +
        '(?:(?:sms|alerts?|instaalert|imps|neft|rtgs|n?ach|ecs|chq|cheque|book|return|rtn|bounce|atm|wdl|' +
        'cash|advance|over ?limit|processing|procng|emi|service|maintenance|annual|consolidated|dcard|' +
        'redemption|rewards?|replacement|rent(?:al)?|transaction|txn|non|min|bal(?:ance)?|[aqm]{2}b|card)\\W*){1,4}' +
        CHARGE,
    ),
  ],
];

export const CHARGE_LABELS: Record<
  ChargeType,
  { label: string; creditLabel?: string; category?: BuiltInCategoryId }
> = {
  fuelSurcharge: {
    label: 'Fuel surcharge',
    creditLabel: 'Fuel surcharge waiver',
    category: 'fuel',
  },
  dccMarkup: { label: 'Currency conversion markup' },
  forexMarkup: { label: 'Forex markup' },
  annualFee: { label: 'Annual fee' },
  lateFee: { label: 'Late fee' },
  interest: { label: 'Interest charge' },
  emiInterest: { label: 'EMI interest', category: 'loans' },
  gst: { label: 'GST' },
  other: { label: 'Bank charge' },
};

export const REVERSAL_WORDING = /\b(?:reversal|reversed|rvsl)\b/i;

export const ATM_WORDING =
  /^(?:to\W+)?(?:atm|atw|nwd|eaw|atl|nfs|cwdr)(?![a-z])|\b(?:atm|cash)\W*(?:wdl|withdrawal)\b|^cash advance/i;

/** In order of precedence, after the charges. */
export const KIND_WORDINGS: readonly Wording[] = [
  {
    pattern:
      /\bemi\W+(?:prin|conversion rev)|\b(?:smart)?emi\b.{1,40}\bprincipal\b|\bprincipal\b.{1,40}\bemi\b|\b(?:fp|flexipay|encash) emi\b|\bemi\W+\d+ ?(?:\/|of) ?\d|\bprincipal amount|\binstall?ment principal/i,
    kind: 'emiPrincipal',
    isCard: true,
    label: 'EMI principal',
  },
  {
    pattern: /\b(?:smart)?emi\b|\bflexipay\b|\binstall?ments?\b/i,
    kind: 'emiPrincipal',
    direction: 'credit',
    isCard: true,
    label: 'Converted to EMI',
  },
  {
    pattern: /\bcash ?back\b|\b(?:rewards?|points?) redemption|\bpay with points/i,
    kind: 'cashback',
    direction: 'credit',
    label: 'Cashback',
  },
  {
    pattern: /\bcash ?back\W+(?:reversal|reversed|debit)|\breversal of cash ?back/i,
    kind: 'cashback',
    direction: 'debit',
    label: 'Cashback',
  },
  {
    pattern:
      /\b(?:payment|autodebit|autopay) (?:reversal|reversed|returned|dishonou?red)|\b(?:reversal|return) of (?:payment|autodebit|autopay)/i,
    kind: 'cardPayment',
    direction: 'debit',
    isCard: true,
    label: 'Card payment',
  },
  {
    pattern: /^(?=.*\b(?:rev|rvsl|return)).*\b(?:credit ?card|cc) ?(?:pay|bill|autopay)/i,
    kind: 'cardPayment',
    direction: 'credit',
    isCard: false,
  },
  { pattern: /\b(?:tax|itd?) ?refund/i, kind: 'income', direction: 'credit', isCard: false },
  {
    pattern: /\b(?:refund(?:ed)?|reversal|reversed|rev|rvsl|chargeback|upiret)\b/i,
    kind: 'refund',
    direction: 'credit',
  },
  {
    pattern:
      /\b(?:payment(?! (?:solutions?|services?|gateway))|pymt|paymt|pmt|bbps|neft|imps|rtgs|n?ach|net ?banking|auto ?(?:debit|pay)|cheque|thank you|(?:funds?|tele|online) (?:transfer|trf)|cred|cheq|billdesk)\b/i,
    kind: 'cardPayment',
    direction: 'credit',
    isCard: true,
    label: 'Card payment',
  },
  {
    pattern:
      /credit ?ca?rd|\bcrd\W?pmnt|\b(?:amex|axis|hdfc|icici|kotak|rbl|bank) card pay|\bcc ?(?:pay|bill|autopay|[\dx]{12})|\bcard (?:bill|dues)|billpay.{0,20}\dx{4}|\b(?:sbi ?cards?|bobcards?|onecard|american express)\b/i,
    kind: 'cardPayment',
    direction: 'debit',
    isCard: false,
  },
  {
    pattern: /\bint\.? ?pd\b|^(?:by |credit |sb |savings |monthly |quarterly )*int(?:erest)?\b/i,
    kind: 'income',
    direction: 'credit',
    isCard: false,
    label: 'Interest earned',
  },
  {
    pattern: /\b(?:salary|payroll|pension|dividend|interest)\b/i,
    kind: 'income',
    direction: 'credit',
    isCard: false,
  },
  {
    // "Sip n Bite" is a cafe, so SIP counts only as a whole field or before a banking word.
    pattern:
      /(?:^|[/*:-]|\bmf )\s*sip\s*(?:$|[/*:\d-]|inst|debit|payment)|\bmutual ?fund|\b(?:fixed|recurring|term) deposit|\b(?:rd|fd)\W+(?:inst|booked|through|clos|prem|matur|\d)|\bppf\b|\b(?:auto ?)?sweep\W*(?:in|out|trf|to|from)\b/i,
    kind: 'investment',
    isCard: false,
  },
  {
    pattern: /\bself transfer\b|\b(?:to|from) (?:self|own a(?:ccount|\/c))\b/i,
    kind: 'transfer',
    isCard: false,
  },
];
