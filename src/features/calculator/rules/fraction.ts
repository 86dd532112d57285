/** An exact rational number. The denominator is positive. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

function createFraction(numerator: bigint, denominator: bigint): Fraction {
  return denominator < 0n
    ? { numerator: -numerator, denominator: -denominator }
    : { numerator, denominator };
}

/** `text` holds digits and at most one decimal point. */
export function parseFraction(text: string): Fraction {
  const [integerDigits = '', decimalDigits = ''] = text.split('.');
  return createFraction(BigInt(integerDigits + decimalDigits), getPowerOfTen(decimalDigits.length));
}

export function addFractions(left: Fraction, right: Fraction): Fraction {
  return createFraction(
    left.numerator * right.denominator + right.numerator * left.denominator,
    left.denominator * right.denominator,
  );
}

export function subtractFractions(left: Fraction, right: Fraction): Fraction {
  return addFractions(left, createFraction(-right.numerator, right.denominator));
}

export function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return createFraction(left.numerator * right.numerator, left.denominator * right.denominator);
}

/** Returns null when `right` is zero. */
export function divideFractions(left: Fraction, right: Fraction): Fraction | null {
  if (right.numerator === 0n) return null;
  return createFraction(left.numerator * right.denominator, left.denominator * right.numerator);
}

/** Returns the fraction times 10^`decimalCount`, rounded half away from zero. */
export function roundFraction({ numerator, denominator }: Fraction, decimalCount: number): bigint {
  const half = numerator < 0n ? -denominator : denominator;
  return (2n * numerator * getPowerOfTen(decimalCount) + half) / (2n * denominator);
}

function getPowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}
