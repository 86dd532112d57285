import { formatCount } from '../../../model/money';
import type { Expression } from './evaluateExpression';
import { roundFraction, type Fraction } from './fraction';

const DISPLAY_DECIMAL_COUNT = 6;

export function formatFraction(fraction: Fraction): string {
  const scaled = roundFraction(fraction, DISPLAY_DECIMAL_COUNT);
  const digits = String(scaled < 0n ? -scaled : scaled).padStart(DISPLAY_DECIMAL_COUNT + 1, '0');
  const integerPart = formatCount(BigInt(digits.slice(0, -DISPLAY_DECIMAL_COUNT)));
  const decimalPart = `.${digits.slice(-DISPLAY_DECIMAL_COUNT)}`.replace(/\.?0*$/, '');
  return `${scaled < 0n ? '−' : ''}${integerPart}${decimalPart}`;
}

/** "1,200 + 18%" */
export function formatExpression({ text, previousResult }: Expression): string {
  const formattedText = text
    .replace(
      /(\d+)(\.?\d*)/g,
      (_, integerPart: string, decimalPart: string) =>
        formatCount(Number(integerPart)) + decimalPart,
    )
    .replace(/[+−×÷]/g, ' $& ');
  return (previousResult ? formatFraction(previousResult) : '') + formattedText;
}
