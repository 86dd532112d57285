import {
  addFractions,
  divideFractions,
  multiplyFractions,
  parseFraction,
  subtractFractions,
  type Fraction,
} from './fraction';

export interface Expression {
  /** The keys typed so far, such as "1200+18%". */
  text: string;
  /** The exact result of the last "=". When it is set, it is the operand before `text`. */
  previousResult: Fraction | null;
}

const ONE = parseFraction('1');
const ONE_PERCENT = parseFraction('0.01');

const SIGNED_TERM = /[+−]?[^+−]+/g;
const FACTOR = /([×÷]?)([\d.]+)(%?)/g;
const PERCENT_CHANGE = /^[+−][\d.]+%$/;

function multiplyFactors(initialValue: Fraction, term: string): Fraction | null {
  let product = initialValue;
  for (const [, operator, digits = '', percentSign] of term.matchAll(FACTOR)) {
    const factor = multiplyFractions(parseFraction(digits), percentSign ? ONE_PERCENT : ONE);
    const result =
      operator === '÷' ? divideFractions(product, factor) : multiplyFractions(product, factor);
    if (!result) return null;
    product = result;
  }
  return product;
}

/** Returns null for a division by zero. A trailing operator is ignored. */
export function evaluateExpression({ text, previousResult }: Expression): Fraction | null {
  // The leading 1 is a first factor, which `previousResult` then multiplies.
  const [firstTerm = '0', ...laterTerms] =
    (previousResult ? `1${text}` : text).match(SIGNED_TERM) ?? [];
  let total = multiplyFactors(previousResult ?? ONE, firstTerm);
  for (const term of laterTerms) {
    if (!total) return null;
    // As on a desk calculator, 200 + 18% adds 18% of 200.
    const value = multiplyFactors(PERCENT_CHANGE.test(term) ? total : ONE, term);
    if (!value) return null;
    total = term.startsWith('−') ? subtractFractions(total, value) : addFractions(total, value);
  }
  return total;
}
