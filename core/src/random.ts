import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** The same draws for the same seed on every device. Not for secrets. */
export function seededRandom(seed: number) {
  const generator = mersenne(seed);
  const unit = () => uniformFloat64(generator);
  return {
    unit,
    chance: (probability: number) => unit() < probability,
    between: (low: number, high: number) => low + (high - low) * unit(),
    normal: () => Math.sqrt(-2 * Math.log(1 - unit())) * Math.cos(2 * Math.PI * unit()),
    pick: <T>(items: readonly T[]) => items[Math.floor(unit() * items.length)] as T,
  };
}

export type Random = ReturnType<typeof seededRandom>;
