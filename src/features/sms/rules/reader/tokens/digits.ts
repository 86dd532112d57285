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

/** The length of the run of digits at `start`. */
export function countDigits(text: string, start: number): number {
  let end = start;
  for (; end < text.length; end++) {
    const digit = text.charCodeAt(end) - DIGIT_ZERO;
    if (digit < 0 || digit > 9) break;
  }
  return end - start;
}

/** The value of each run of digits: "18-05-26" gives 18, 5 and 26. */
export function listIntegers(text: string): number[] {
  const integers: number[] = [];
  let value: number | null = null;
  for (let index = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - DIGIT_ZERO;
    if (digit >= 0 && digit <= 9) {
      value = (value ?? 0) * 10 + digit;
    } else if (value !== null) {
      integers.push(value);
      value = null;
    }
  }
  if (value !== null) integers.push(value);
  return integers;
}
