import { expect, test } from 'vitest';

import { findSliceIndex } from './findSliceIndex';

test.each([
  ['top', { x: 0, y: -10 }, 0],
  ['lower right', { x: 10, y: 10 }, 0],
  ['lower left', { x: -10, y: 10 }, 1],
  ['upper left', { x: -1, y: -10 }, 2],
])('finds the slice at the %s', (_direction, offset, expectedIndex) => {
  expect(findSliceIndex([50, 25, 25], offset)).toBe(expectedIndex);
});
