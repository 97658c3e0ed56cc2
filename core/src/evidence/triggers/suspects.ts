import type { Chip } from '../../diary/records/chip';
import { stage, type Job } from '../../job';
import { sparse, type Sparse } from '../stats/vectors';
import type { Baseline } from './baseline';
import { delayChances, DELAYS, loadOn } from './delays';
import { isTimed, timedIntakes } from './intakes';
import type { Timeline } from './outcomes';
import type { Study } from './study';
import { intakesFromTicks } from './ticks';

/** A food acting with one delay. */
export interface Exposure {
  delay: number;
  /** How probable this delay is for the food, before the diary is read. */
  chance: number;
  /** For each outcome, how strongly the food would be acting at each of its points. */
  columns: Sparse[];
  /** For each outcome, how much the diary could reveal: little for a food eaten at the same hour every day. */
  information: number[];
}

export interface Suspect {
  /** Scales the odds that it is a trigger. */
  trust: number;
  exposures: Exposure[];
}

/** Helpings add up, as far as this many. */
const FULL_LOAD = 2;

/** Memory favours bad events in ways that cannot all be allowed for, so ticks alone need more evidence. */
const TRUST_IN_TICKS = 0.6;

const NOTHING: Sparse = { places: [], values: [] };

export function* suspectsOf(study: Study, chips: Chip[], baselines: Baseline[], unlogged: number[]): Job<Suspect[]> {
  const suspects: Suspect[] = [];
  for (const chip of chips) {
    const progress = suspects.length / chips.length;
    yield progress;
    const timed = isTimed(study, chip.id);
    const intakes = timed
      ? timedIntakes(study, study.byChip.get(chip.id) ?? [], unlogged)
      : yield* stage(progress, progress, intakesFromTicks(study, chip));
    const exposures: Exposure[] = [];
    for (const [index, chance] of delayChances(chip).entries()) {
      const delay = DELAYS[index] ?? 0;
      const made = new Map<Timeline, Sparse>();
      const columnOn = (timeline: Timeline) =>
        // Ticks exist only where there are events, so they would always seem to bring events on.
        !timed && timeline.width ? NOTHING : sparse(loadOn(timeline, intakes, delay), FULL_LOAD);
      const exposure: Exposure = { delay, chance, columns: [], information: [] };
      for (const { outcome, adjustment } of baselines) {
        yield (suspects.length + index / DELAYS.length) / chips.length;
        const column = made.get(outcome.timeline) ?? columnOn(outcome.timeline);
        made.set(outcome.timeline, column);
        exposure.columns.push(column);
        exposure.information.push(adjustment.information(column));
      }
      exposures.push(exposure);
    }
    suspects.push({ trust: timed ? 1 : TRUST_IN_TICKS, exposures });
  }
  return suspects;
}
