import { range } from 'es-toolkit';

import { toPaise, type Paise } from '../../model/money';

const MAX_INTERVAL_COUNT = 4;
const MIN_STEP_PAISE = 100;
const STEP_MULTIPLES = [1, 2, 5];

const COMPACT_UNITS = [
  { suffix: 'Cr', rupees: 1_00_00_000 },
  { suffix: 'L', rupees: 1_00_000 },
  { suffix: 'K', rupees: 1_000 },
];

export interface AmountScale {
  /** Round amounts, ascending from zero. */
  ticks: Paise[];
  /** The height of `amount` in the plot, from 0 to 1. */
  getFraction: (amount: number) => number;
}

export function createAmountScale(amounts: readonly number[]): AmountScale {
  const maxAmount = Math.max(MIN_STEP_PAISE, ...amounts);
  const minStep = Math.max(MIN_STEP_PAISE, maxAmount / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * (STEP_MULTIPLES.find((multiple) => multiple * magnitude >= minStep) ?? 10);
  const intervalCount = Math.ceil(maxAmount / step);
  return {
    ticks: range(intervalCount + 1).map((index) => toPaise(index * step)),
    getFraction: (amount) => Math.max(0, amount) / (intervalCount * step),
  };
}

/** "950", "8.5K", "42K", "1.2L" or "3Cr" rupees, for the labels of a chart. */
export function formatCompactAmount(amount: Paise): string {
  const magnitude = Math.round(Math.abs(amount) / 100);
  const rounded = magnitude < 1_000 ? magnitude : Number(magnitude.toPrecision(2));
  const unit = COMPACT_UNITS.find(({ rupees }) => rounded >= rupees) ?? { suffix: '', rupees: 1 };
  return `${amount < 0 ? '−' : ''}${rounded / unit.rupees}${unit.suffix}`;
}

export function toPercentLength(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}
