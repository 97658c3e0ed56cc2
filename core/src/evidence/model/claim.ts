import type { Job } from '../../job';
import { dot, dotSparse, sumOf, type Sparse, type Vector } from '../stats/vectors';
import { unexplainedBy, type Baseline, type Effect } from './baseline';
import { boutsOf } from './bouts';
import { delayChances, DELAYS, loadOn, type Delay, type Hours, type Intake } from './delays';
import type { Timeline } from './series';
import { logSum, weigh, type Hypothesis, type Signal } from './weigh';

/** Something that may be a trigger. */
export interface Suspect {
  /** In time order. */
  intakes: Intake[];
  /** When a reaction to it usually peaks. */
  usualHours: Hours;
  /** Its intakes are known only from what was ticked on entries. */
  isRecalled: boolean;
  /** The odds on it beforehand, beside those on the other suspects. 1 unless given. */
  weight?: number;
}

const NOTHING: Sparse = { places: [], values: [] };

/** Ticks exist only where there are entries, so they would always seem to bring entries on. */
export const canShow = ({ isRecalled }: Suspect, { kind }: Timeline): boolean => !isRecalled || kind === 'entries';

/** For each sign, how strongly the suspect would be acting at each of its points. */
export function loadsOf(suspect: Suspect, delay: Delay, baselines: Baseline[]): Sparse[] {
  const loads = new Map<Timeline, Sparse>();
  return baselines.map(({ series: { timeline } }) => {
    if (!loads.has(timeline) && canShow(suspect, timeline))
      loads.set(timeline, loadOn(timeline, suspect.intakes, delay));
    return loads.get(timeline) ?? NOTHING;
  });
}

/** A suspect acting with one delay. Its information is small for a food eaten at the same hour every day. */
export interface Exposure extends Omit<Signal, 'lean'> {
  delay: Delay;
  /** How probable this delay is for the suspect, before the diary is read. */
  chance: number;
  loads: Sparse[];
}

export function* exposuresOf(suspect: Suspect, baselines: Baseline[], delays = DELAYS): Job<Exposure[]> {
  const exposures: Exposure[] = [];
  for (const [index, chance] of delayChances(suspect.usualHours).entries()) {
    yield index / DELAYS.length;
    const delay = DELAYS[index] as Delay;
    if (!delays.includes(delay)) continue;
    const loads = loadsOf(suspect, delay, baselines);
    const measures = baselines.map(({ adjustment }, sign) => adjustment.measure(loads[sign] as Sparse));
    const [information, skews] = [measures.map((each) => each.information), measures.map((each) => each.skew)];
    exposures.push({ delay, chance, loads, information, skew: dot(skews, information) / sumOf(information) || 0 });
  }
  return exposures;
}

/** What is left for a food to explain, and the reactions by which it might. */
export interface Symptoms {
  unexplained: Vector[];
  hypotheses: Hypothesis[];
}

/** Returns the way to find what the effects of some foods leave. */
export function symptomsOf(baselines: Baseline[]): (effects: Effect[]) => Job<Symptoms> {
  const hypothesesFor = boutsOf(baselines);
  return function* (effects) {
    yield 0;
    const unexplained = unexplainedBy(baselines, effects);
    yield 0.5;
    return { unexplained, hypotheses: hypothesesFor(unexplained) };
  };
}

/** What followed a suspect, and how well it explains that. */
export interface Claim {
  /** The logarithm of its Bayes factor, over all delays and reactions. */
  logFactor: number;
  /** Each with its probability if there is a reaction, the most probable first. */
  delays: (Exposure & Signal & { share: number })[];
}

export const leanOf = (loads: Sparse[], { unexplained }: Symptoms): number[] =>
  loads.map((load, sign) => dotSparse(load, unexplained[sign] as Vector));

export function claimOf(exposures: Exposure[], symptoms: Symptoms): Claim {
  const signals = exposures.map((exposure) => ({ ...exposure, lean: leanOf(exposure.loads, symptoms) }));
  const logs = signals.map((signal) => Math.log(signal.chance) + weigh(signal, symptoms.hypotheses));
  const logFactor = logSum(logs);
  const delays = signals.map((signal, index) => ({ ...signal, share: Math.exp((logs[index] ?? 0) - logFactor) }));
  return { logFactor, delays: delays.sort((a, b) => b.share - a.share) };
}
