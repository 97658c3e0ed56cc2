import type { OutcomeName } from './outcomes';

/** One way in which a gut can react, and how common it is among reactions. */
export interface Reaction {
  chance: number;
  /** Grades move in standard deviations of their noise, and rates by the logarithm of a factor. */
  shifts: Partial<Record<OutcomeName, number>>;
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

const mixes = STOOL.flatMap(([stool, a]) =>
  GAS.flatMap(([gas, b]) => PAIN.map(([pain, c]) => ({ stool, gas, pain, chance: a * b * c }))),
).filter(({ stool, gas, pain }) => Math.max(Math.abs(stool), gas, pain) === 1);

const total = mixes.reduce((sum, { chance }) => sum + chance, 0);

/** Going more often and in a hurry, with stools as usual: what coffee does to some. */
const URGE: Reaction = { chance: 0.03, shifts: { stoolRate: 0.6, urgency: 0.6 } };

export const REACTIONS: Reaction[] = [
  ...mixes.map(({ stool, gas, pain, chance }) => ({
    chance: (chance / total) * (1 - URGE.chance),
    shifts: {
      form: stool,
      stoolRate: 0.3 * stool,
      gasIntensity: 0.7 * gas,
      gasRate: 0.6 * gas,
      dailyBloating: gas,
      pain: 0.7 * pain,
      dailyPain: pain,
    },
  })),
  URGE,
];

/** From mild to severe, all equally probable. At 1, a stool moves about one Bristol type at the peak. */
export const STRENGTHS = [0.55, 0.85, 1.25, 1.8];
