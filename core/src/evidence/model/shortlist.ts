import type { Job } from '../../job';
import { addAt, sumOf, zeros, type Vector } from '../stats/vectors';
import type { Baseline } from './baseline';
import { canShow, leanOf, loadsOf, type Suspect, type Symptoms } from './claim';
import { delayChances, DELAYS } from './delays';
import { logSum, weigh } from './weigh';

/** The full model is given this many suspects, times the days of the diary: 12 at a year and 73 at two months. */
const SUSPECT_DAYS = 12 * 365;

/** Smaller amounts would cost time and change no place in the order. */
const SLIGHT = 0.15;

/**
 * Where there are too many suspects for the full model, gives a rough log Bayes factor to all but the most promising.
 * What followed each meal is worked out once and shared by all that it held, so a suspect costs only a sum.
 */
export function* setAside(suspects: Suspect[], baselines: Baseline[], symptoms: Symptoms): Job<Map<Suspect, number>> {
  const days = 1 + Math.max(0, ...baselines.map(({ series }) => series.timeline.points.at(-1)?.day ?? 0));
  const room = Math.floor(SUSPECT_DAYS / days);
  if (suspects.length <= room) return new Map();

  const known = new Map<number, number[]>();
  /** The lean of one portion, for each delay and within that each sign. */
  function followed(time: number): number[] {
    const halfHour = Math.round(2 * time) / 2;
    const meal: Suspect = { intakes: [{ time: halfHour, amount: 1 }], usualHours: [0, 0], isRecalled: false };
    const leans = known.get(halfHour) ?? DELAYS.flatMap((delay) => leanOf(loadsOf(meal, delay, baselines), symptoms));
    known.set(halfHour, leans);
    return leans;
  }

  const factors: [Suspect, number][] = [];
  for (const suspect of suspects) {
    const [lean, information] = [zeros(DELAYS.length * baselines.length), zeros(DELAYS.length * baselines.length)];
    const habitAt = habitOf(suspect, days);
    for (const [index, { time, amount }] of suspect.intakes.entries()) {
      if (index % 100 === 0) yield factors.length / suspects.length;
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
    factors.push([suspect, logSum(logs)]);
  }
  const promise = ([{ weight = 1 }, logFactor]: [Suspect, number]) => logFactor + Math.log(weight);
  return new Map(factors.sort((a, b) => promise(b) - promise(a)).slice(room));
}

/** The squares of what followed stand in for the information, as far as the meal broke with habit. */
function addMeal(lean: Vector, information: Vector, followed: number[], amount: number, novelty: number): void {
  for (let i = followed.length; i--;) {
    if (!followed[i]) continue;
    const part = amount * (followed[i] as number);
    lean[i] = (lean[i] as number) + part;
    information[i] = (information[i] as number) + novelty * part * part;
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
