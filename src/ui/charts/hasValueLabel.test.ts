import { expect, test } from 'vitest';

import { hasValueLabel } from './hasValueLabel';

test.each([
  ['the tallest of adjacent highlighted bars', [5, 9, 7], [0, 1, 2], [1]],
  ['the first of equal highlighted bars', [9, 9, 9], [0, 1, 2], [0]],
  ['a highlighted bar beside a taller plain one', [5, 9], [0], [0]],
])('labels %s', (_description, values, highlightedIndexes, expectedIndexes) => {
  const bars = values.map((value, index) => ({
    value,
    isHighlighted: highlightedIndexes.includes(index),
  }));
  expect([...bars.keys()].filter((index) => hasValueLabel(bars, index))).toEqual(expectedIndexes);
});
