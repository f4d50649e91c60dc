import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** Both bounds are inclusive. */
  nextInteger: (min: number, max: number) => number;
  /** max is exclusive. */
  nextNumber: (min: number, max: number) => number;
  nextBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** A deterministic generator for demo data, benchmarks and simulations. */
export function createSeededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const nextInteger = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    nextInteger,
    nextNumber: (min, max) => min + uniformFloat64(generator) * (max - min),
    nextBoolean: (probability) => nextInteger(0, 999_999) < probability * 1_000_000,
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
