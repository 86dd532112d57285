const DIGIT_ZERO = '0'.charCodeAt(0);

/** The integer that the digits of `text` spell. Other characters are skipped: "1,250" is 1250. */
export function parseDigits(text: string): number {
  let value = 0;
  for (let index = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - DIGIT_ZERO;
    if (digit >= 0 && digit <= 9) value = value * 10 + digit;
  }
  return value;
}
