// Every pattern is sticky and reads lower-case text. A repetition that can fail is bounded, so
// that the time stays linear in the length of a message.
import { MONTH_PATTERN } from '../../../../../model/data/monthNames';

function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(alternatives.join('|'), 'y');
}

/** The offset after the match of `pattern` at `start`, or 0 when it does not match there. */
export function matchAt(pattern: RegExp, text: string, start: number): number {
  pattern.lastIndex = start;
  return pattern.test(text) ? pattern.lastIndex : 0;
}

/** Also matches "a/c", "s/o", "you've", a currency symbol and a word in another script. */
export const WORD = createPattern(
  /a\/c(?:ct?)?|[om]\/s\b|w\/d\b|[cdsw]\/o\b|o\.t\.p\b/.source,
  // A label joined to its narration: "InfoACH*".
  /info(?=[a-z]{3,4}\*|neft|rtgs|imps|upi)/.source,
  /[a-z\u00c0-\u1fff]+(?:'[a-z]{1,2}\b|[$¥])?/.source,
  /[₹$€£¥]/.source,
);
export const ALPHANUMERIC = /[a-z\d]+/y;
export const HANDLE =
  /(?!(?:rs|inr)\.\d)[a-z\d][\w.-]{0,63}@(?:[a-z][a-z\d]*(?:\.(?:com|co|in|ifsc|npci)\b)*)?/y;
export const LINK =
  /(?:(?:https?:\/\/|www\.)[\w.-]{0,80}\w|(?:[\w-]{1,30}\.){1,3}(?:com|in|io|ly|co|me|gl)\/)[^\s.,]*/y;

export const NUMBER = /(?:\d{1,4}(?:,\d{2,3}){0,4},\d{3}(?!\d)|\d+)(?:\.\d{1,3}(?!\d))?/y;

/** What follows a currency: ".500", ":893", " 4,000", " Cr. 779.00", ".-,884.10", " .50". */
export const AMOUNT_AFTER_CURRENCY = createPattern(
  /[\s.:=)]{0,4}(?:(?:\$|dr|cr)[ .:]{0,4})?(?:- ?)?,?/.source + NUMBER.source,
);

/** "xx1234", "4093xxxx2601", "** 31303", "xxxx-xxxx-1234", "...6827", "xxxxx35xx". */
export const MASK = createPattern(
  /(?:\d{1,10}|\d{4}[ -](?:\d\d)?(?=[x*]{2,4}[ -][x*])|\d{3}-\d{3})?[x*]{2,20}(?:[ -][x*]{2,6}){0,3}[ -]?\d{1,10}(?:x{2,8}\b)?/
    .source,
  /\d{0,6}[x*]\d{2,10}(?!\d)/.source,
  /\.{2,6}\d{3,6}(?![\d,]|\.\d)/.source,
);

const DAY = /\d\d?(?:st|nd|rd|th)?/.source;
// After a space, two digits may be the hour: "22-mar 19:19".
const YEAR = /(?:(?:[-/.]|,? ?)20\d\d(?!\d)|(?:[-/]|,? ?')?\d\d(?!\d)|,? ?\d\d(?![:.]?\d| ?[ap]m))/
  .source;

export const DATE = createPattern(
  /20\d\d[-/:.]\d\d?[-/:.]\d\d?(?:t(?=\d))?/.source,
  /\d\d?[-/.]\d\d?[-/.](?:20\d\d|\d\d(?!\d))/.source,
  `${DAY}[-/. ]?${MONTH_PATTERN}${YEAR}?`,
);
export const MONTH_FIRST_DATE = createPattern(`${MONTH_PATTERN}[ -]${DAY}(?![\\d:a-z])${YEAR}?`);
/** A date only after "on" or "by". */
export const SHORT_DATE = /\d\d?[-/]\d\d?(?![\d/])/y;

export const TIME = /\d\d?:\d\d(?::\d\d(?:\.\d{1,6})?)?(?: ?[ap]m\b)?(?: ist\b)?/y;
/** A time only after "at" or a date. */
export const DOTTED_TIME = /\d\d?\.\d\d(?:\.\d\d(?!\d)(?: ?[ap]m\b)?| ?[ap]m\b)/y;
