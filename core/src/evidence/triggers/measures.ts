import { bandOf } from '../../diary/bristol';
import { countUpTo } from '../../diary/foods';
import type { GutEvent } from '../../diary/records/event';
import { HOUR_MS } from '../../time/moment';
import type { Outcome, OutcomeName } from './outcomes';
import type { Measure } from './result';
import { isAbnormal, observed } from './score';
import type { Study } from './study';

/** One chance for a symptom to show, and whether it did. */
export interface Observation {
  at: number;
  hit: boolean;
  /** The chips active then, where it is an entry. */
  foods: string[];
}

/** The plain counts that stand beside the model's verdict, so that anyone can check them against the diary. */
export function observationsOf(study: Study, outcomes: Outcome[], measure: Measure): Observation[] {
  const entries = (test: (event: GutEvent) => boolean, kind?: GutEvent['kind']) =>
    observed(study.entries)
      .filter(({ event }) => !kind || event.kind === kind)
      .map(({ event, foods }) => ({ at: event.at, hit: test(event), foods }));
  const stools = (test: (bristol: number) => boolean) => entries(({ bristol }) => test(bristol ?? 4), 'bowel');
  const stretches = (name: OutcomeName, least: number) => {
    const { timeline, values = [] } = outcomes.find((outcome) => outcome.name === name) ?? {};
    return (timeline?.points ?? []).map(({ time }, row) => ({
      at: time * HOUR_MS,
      hit: (values[row] ?? 0) >= least,
      foods: [],
    }));
  };
  const measures: Record<Measure, () => Observation[]> = {
    looser: () => stools((bristol) => bandOf(bristol) === 'loose'),
    veryLoose: () => stools((bristol) => bristol >= 6),
    harder: () => stools((bristol) => bandOf(bristol) === 'hard'),
    pain: () => entries(({ pain }) => pain, 'bowel'),
    urgency: () => entries(({ urgency }) => urgency, 'bowel'),
    gas: () => entries(({ gasIntensity }) => (gasIntensity ?? 0) >= 2),
    abnormal: () => entries(isAbnormal),
    moreStools: () => stretches('stoolRate', 1),
    bloating: () => stretches('dailyBloating', 2),
  };
  return measures[measure]();
}

/** Whether any of the meals, which are in time order, was eaten between so many hours before `at`. */
export const follows = (meals: readonly { at: number }[], at: number, fromHours: number, toHours: number): boolean =>
  countUpTo(meals, at - fromHours * HOUR_MS) > countUpTo(meals, at - toHours * HOUR_MS);
