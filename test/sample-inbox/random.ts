import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export function createRandom(seed: number) {
  const generator = mersenne(seed);
  /** Both bounds are inclusive. */
  const pickInteger = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
    pickBoolean: (probability: number) => uniformFloat64(generator) < probability,
    pickDigits: (digitCount: number) =>
      String(pickInteger(10 ** (digitCount - 1), 10 ** digitCount - 1)),
    /** Log-uniform, since small purchases are more common than large ones. */
    pickPrice: (min: number, max: number) => min * (max / min) ** uniformFloat64(generator),
  };
}

export type Random = ReturnType<typeof createRandom>;
