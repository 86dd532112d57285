export const OPENING_BALANCE_ROW =
  /^\W*(?:(?:opening|previous|beginning|starting)(?: statement)? bal(?:ance)?\b|(?:bal(?:ance)?\.? )?(?:b\/f\b|bf$|brought (?:forward|fwd))|balance forward)/i;

/** A total or a balance that a bank prints as a row, with or without a date. */
export const SUMMARY_ROW =
  /^\W*(?:(?:closing|ending|available|(?:net|total) outstanding) bal(?:ance)?\b|balance as (?:at|o[fn])\b|(?:bal(?:ance)?\.? )?(?:c\/f\b|carried (?:forward|fwd))|(?:grand |sub ?|page |transaction )?totals?\W*$|total (?:of|for|amount|purchases?|payments?|debits?|credits?|\w+ outstanding)\b)/i;

/** Marks a line with no date as a total or a heading. With a date, these words may name a shop. */
export const SUMMARY_WORDS =
  /\b(?:(?:sub)?totals?|sum|summary|balances?|bal|outstanding|dues?|limit|spends|purchases|payments|debits|credits|withdrawals|deposits|transactions|count)\b/i;

/** A tax or fee that a card issuer prints with no date, under the row that caused it. */
export const CHARGE_WORDS = /\b(?:[ics]?gst|tax|mark-?up|fee|surcharge)\b/i;

/** A heading or a footer inside a table, which is no part of the description above it. */
export const TABLE_HEADING =
  /\b(?:transactions|card (?:no|number)\b.*\d{4}|end of (?:the )?statement|page(?: no)?\W+\d+|legends?|(?:computer|system|automatically)[- ]generated)\b|^(?:payments|purchases)\b.*\b(?:credits|debits|charges)$|^[\d ]{4,7}[x* ]{6,12}\d{4}$/i;

/** Matches a whole heading that lists only `nouns`, such as "Payments and other credits". */
function createSectionPattern(nouns: string): RegExp {
  const item = String.raw`(?:(?:your|new|other|retail|domestic|international) )?(?:${nouns})`;
  return new RegExp(String.raw`^${item}(?:(?: ?[,&/] ?|,? and )${item}){0,4}:?$`, 'i');
}

export const CREDIT_SECTION_HEADING = createSectionPattern(
  '(?:re)?payments(?: received)?|payment details|credits|refunds|reversals|cashbacks?',
);
export const DEBIT_SECTION_HEADING = createSectionPattern(
  'purchases|spends|debits|charges|fees|emis|instal+ments|cash (?:advances|transactions)',
);

/** An offer that an issuer prints in or beside a description. */
export const EMI_OFFER = /^EMI$| ?\(Pay in EMIs\)/;

/** Lines under the payee in a payment app's statement. */
export const REFERENCE_LINE =
  /^(?:utr|upi ref|(?:upi )?(?:transaction|txn) id)(?: no)?[\s.:]+(\w+)$/i;
export const PAYING_ACCOUNT_LINE = /^(?:paid (?:by|to)|debited from|credited to) .*\d\d$/i;

export const NOTE_LINE = /^(?:note|comment|tag|upi id|vpa|a\/c no) ?:/i;

export const END_OF_TABLE =
  /\bend of (?:the )?statement\b|^(?:most important )?terms (?:and|&) conditions\W*$/i;

/** Introduces a worked example, whose rows look like transactions. */
export const EXAMPLE_HEADING =
  /\b(?:illustrat(?:ion|ive|ed)|(?:for|an|following) example|sample (?:transaction|statement|calculation))|^example\b/i;

/** A payment app starts each description with the direction. */
export const CREDIT_PREFIX = /^(?:money )?received\b/i;
export const DEBIT_PREFIX = /^(?:money )?(?:paid|sent)\b/i;

export const CREDIT_WORDS =
  /\b(?:received|recd|refund\w*|reversal|reversed|waiver|cash ?back|salary|credited|thank you|(?:cc|card|bbps) payment|repayments?|interest (?:paid|credit)|credit interest|int\.pd|dividend|(?:cash|cheque) deposit)\b|^by\b|[/ -]cr[/-]/i;

export const DEBIT_WORDS =
  /^(?:transfer(?:red)? to|payment to|to)\b|\b(?:purchase|pos|atm|wdl|withdrawal|debited|fees?|charges?|[ics]?gst|recharged?)\b|[/ -]dr[/-]/i;

/** The status of a payment that moved no money. */
export const UNSUCCESSFUL_STATUS = /fail|declin|cancel|reject|expire|pending|unsuccess/i;
