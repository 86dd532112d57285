import { sum } from 'es-toolkit';

/**
 * Returns the index of the slice in the direction of `offset` from the donut's centre. Slices run
 * clockwise from the top, and y grows downwards.
 */
export function findSliceIndex(
  values: readonly number[],
  offset: { x: number; y: number },
): number {
  const turnFraction = (Math.atan2(offset.x, -offset.y) / (2 * Math.PI) + 1) % 1;
  const position = turnFraction * sum(values);
  return values.findIndex((_, index) => position < sum(values.slice(0, index + 1)));
}
