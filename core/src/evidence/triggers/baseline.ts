import { stage, type Job } from '../../job';
import { regress, residuals, type Regression } from '../stats/regression';
import { add, zeros, type Vector } from '../stats/vectors';
import { confoundersOf } from './confounders';
import type { Intake } from './delays';
import type { Outcome } from './outcomes';
import type { Study } from './study';

/** How one outcome behaves for this person, with no food to blame. */
export interface Baseline extends Regression {
  outcome: Outcome;
  dayCount: number;
}

/** What one or more foods add to each outcome, at each of its points. */
export type Effect = Vector[];

export function* baselinesOf(study: Study, outcomes: Outcome[], meals: Intake[]): Job<Baseline[]> {
  const designFor = confoundersOf(study, meals);
  const baselines: Baseline[] = [];
  for (const [index, outcome] of outcomes.entries()) {
    const [from, to] = [index / outcomes.length, (index + 1) / outcomes.length];
    const design = yield* stage(from, from, designFor(outcome));
    // Stool form and whole days follow a flare more closely than rates and single pains do.
    const usualDrift = outcome.name === 'form' || outcome.name.startsWith('daily') ? 0.6 : 0.3;
    const regression = yield* stage(from, to, regress({ design, scale: outcome.scale, usualDrift }));
    baselines.push({ ...regression, outcome, dayCount: design.dayCount });
  }
  return baselines;
}

export const sumOf = (baselines: Baseline[], effects: Effect[]): Effect =>
  baselines.map(({ target }, outcome) => {
    const total = zeros(target.length);
    for (const effect of effects) add(total, effect[outcome] ?? []);
    return total;
  });

/** For each outcome, the symptoms that neither its baseline nor these effects explain. */
export function* unexplainedBy(baselines: Baseline[], effects: Effect[]): Job<Vector[]> {
  const total = sumOf(baselines, effects);
  const left: Vector[] = [];
  for (const [outcome, baseline] of baselines.entries()) {
    yield outcome / baselines.length;
    left.push(residuals(baseline, total[outcome] as Vector));
  }
  return left;
}
