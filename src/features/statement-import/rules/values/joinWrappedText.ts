// Banks cut a delimited narration such as UPI/123/NAME at a fixed width, even inside a word.
const ENDS_IN_DELIMITED_TOKEN = /[^\s][-/@*][^\s]*$/;

/** Joins two lines of one cell. */
export function joinWrappedText(upperText: string, lowerText: string): string {
  const isCutInsideToken = ENDS_IN_DELIMITED_TOKEN.test(upperText);
  return [upperText, lowerText].join(isCutInsideToken ? '' : ' ').trim();
}
