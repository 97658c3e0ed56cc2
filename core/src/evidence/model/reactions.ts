import { sparse, sumOf, type Sparse } from '../stats/vectors';
import type { Part, Sign } from './series';

/** One way in which a gut can react. */
export interface Reaction {
  /** How common it is among reactions. */
  chance: number;
  /** The signs that it moves, by their place among those given, and how far. */
  shifts: Sparse;
  /** The shifts are multiplied by about `usual`, give or take `range`. At 1, a stool moves one type at the peak. */
  strength: { usual: number; range: number };
}

type Degrees = [degree: number, chance: number][];

/** Below zero is harder and rarer. A food that only ever helps is no trigger, so gas and pain only rise. */
const STOOL: Degrees = [
  [1, 0.45],
  [0.5, 0.2],
  [0, 0.2],
  [-1, 0.15],
];
const GAS: Degrees = [
  [1, 0.35],
  [0.5, 0.3],
  [0, 0.35],
];
const PAIN: Degrees = [
  [1, 0.25],
  [0.5, 0.5],
  [0, 0.25],
];

const MIXES = STOOL.flatMap(([stool, a]) =>
  GAS.flatMap(([gas, b]) => PAIN.map(([pain, c]) => ({ parts: { stool, gas, pain }, chance: a * b * c }))),
).filter(({ parts: { stool, gas, pain } }) => Math.max(Math.abs(stool), gas, pain) === 1);

/** Going more often and in a hurry, with stools as usual: what coffee does to some. */
const URGE = { parts: { urge: 1 }, chance: 0.02 };

const shiftOf = (sign: Sign, parts: Partial<Record<Part, number>>) =>
  sumOf(Object.entries(parts).map(([part, degree]) => degree * (sign.with?.[part as Part] ?? 0)));

/** Most reactions move several signs a little. Any sign may also move alone, and a lot, whatever the others do. */
export function reactionsOf(signs: Sign[]): Reaction[] {
  const mixed = [...MIXES, URGE].map(({ parts, chance }) => ({
    chance,
    shifts: sparse(signs.map((sign) => shiftOf(sign, parts))),
    strength: { usual: 1.13, range: 0.44 },
  }));
  const alone = signs.flatMap((sign, place) =>
    (sign.fall ? [1, -1] : [1]).map((direction) => ({
      chance: 0.01,
      shifts: { places: [place], values: [direction] },
      strength: { usual: 2, range: 1.2 },
    })),
  );
  const total = sumOf([...mixed, ...alone].map(({ chance }) => chance));
  return [...mixed, ...alone].map((reaction) => ({ ...reaction, chance: reaction.chance / total }));
}
