import type { Job } from '../../job';
import { addAt, sparse, sumOf, zeros, type Sparse, type Vector } from '../stats/vectors';
import type { Baseline } from './baseline';
import { canShow, leanOf, loadsOf, type Suspect, type Symptoms } from './claim';
import { delayChances, DELAYS, type Delay } from './delays';
import { logSum, weigh } from './weigh';

/** The full model is given this many suspects, times the days of the diary: 12 at a year. */
const SUSPECT_DAYS = 12 * 365;
const MOST_SUSPECTS = 22;

/** Smaller amounts would cost time and change no place in the order. */
const SLIGHT = 0.15;

/** The full model tries the likeliest delays that have this share between them, and no more than this many. */
const [NEARLY_ALL, MOST_DELAYS] = [0.98, 5];

const daysOf = (baselines: Baseline[]) =>
  1 + Math.max(0, ...baselines.map(({ series }) => series.timeline.points.at(-1)?.day ?? 0));

/** How many suspects the full model has time for. */
export const roomFor = (baselines: Baseline[]): number =>
  Math.min(MOST_SUSPECTS, Math.floor(SUSPECT_DAYS / daysOf(baselines)));

export interface Rough {
  suspect: Suspect;
  logFactor: number;
  /** Those worth trying in full. */
  delays: Delay[];
}

/**
 * A rough Bayes factor for each suspect, the most promising first. What followed each meal is worked out once and
 * shared by all that it held, so a suspect costs only a sum.
 */
export function* roughly(suspects: Suspect[], baselines: Baseline[], symptoms: Symptoms): Job<Rough[]> {
  const days = daysOf(baselines);
  const known = new Map<number, Sparse>();
  /** The lean of one portion, for each delay and within that each sign. */
  function followed(time: number): Sparse {
    const halfHour = Math.round(2 * time) / 2;
    const seen = known.get(halfHour);
    if (seen) return seen;
    const meal: Suspect = { intakes: [{ time: halfHour, amount: 1 }], usualHours: [0, 0], isRecalled: false };
    const leans = sparse(DELAYS.flatMap((delay) => leanOf(loadsOf(meal, delay, baselines), symptoms)));
    known.set(halfHour, leans);
    return leans;
  }

  const factors: Rough[] = [];
  for (const suspect of suspects) {
    const [lean, information] = [zeros(DELAYS.length * baselines.length), zeros(DELAYS.length * baselines.length)];
    const habitAt = habitOf(suspect, days);
    for (const [index, { time, amount }] of suspect.intakes.entries()) {
      if (index % 40 === 0) yield factors.length / suspects.length;
      if (amount >= SLIGHT) addMeal(lean, information, followed(time), amount, 1 - habitAt(time));
    }
    const part = (all: Vector, delay: number) =>
      baselines.map(
        ({ series }, sign) => (canShow(suspect, series.timeline) && all[delay * baselines.length + sign]) || 0,
      );
    const logs = delayChances(suspect.usualHours).map((chance, delay) => {
      const signal = { lean: part(lean, delay), information: part(information, delay), skew: 0 };
      return Math.log(chance) + weigh(signal, symptoms.hypotheses);
    });
    const logFactor = logSum(logs);
    let covered = 0;
    const likeliest = DELAYS.map((delay, index) => ({ delay, share: Math.exp((logs[index] ?? 0) - logFactor) }))
      .sort((a, b) => b.share - a.share)
      .filter(({ share }, rank) => rank < MOST_DELAYS && ((covered += share) - share < NEARLY_ALL || rank < 3));
    factors.push({ suspect, logFactor, delays: likeliest.map(({ delay }) => delay) });
  }
  const promise = ({ suspect: { weight = 1 }, logFactor }: Rough) => logFactor + Math.log(weight);
  return factors.sort((a, b) => promise(b) - promise(a));
}

/** The squares of what followed stand in for the information, as far as the meal broke with habit. */
function addMeal(lean: Vector, information: Vector, { places, values }: Sparse, amount: number, novelty: number): void {
  for (let i = places.length; i--;) {
    const place = places[i] as number;
    const part = amount * (values[i] as number);
    lean[place] = (lean[place] as number) + part;
    information[place] = (information[place] as number) + novelty * part * part;
  }
}

/** Returns the share of days on which the suspect is had within about an hour of a time. */
function habitOf({ intakes }: Suspect, days: number): (time: number) => number {
  const hourOf = (time: number) => Math.floor(((time % 24) + 24) % 24);
  const byHour = zeros(24);
  for (const { time, amount } of intakes) addAt(byHour, hourOf(time), Math.min(1, amount) / days);
  const near = byHour.map((_, hour) => sumOf([-1, 0, 1].map((step) => byHour[hourOf(hour + step)] ?? 0)));
  return (time) => Math.min(0.9, near[hourOf(time)] ?? 0);
}
