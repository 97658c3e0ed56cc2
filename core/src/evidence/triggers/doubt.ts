import { chipName, type Chip } from '../../diary/records/chip';
import { countUpTo } from '../../diary/foods';
import { HOUR_MS } from '../../time/moment';
import { isTimed, loggedWhenEaten } from './intakes';
import type { Doubt, Evidence } from './result';
import type { Study } from './study';

const ALMOST_ALWAYS = 0.85;
const FEW_DAYS = 6;

/** The main reason why the diary cannot say more about a food, if there is one. */
export function doubtAbout(study: Study, chip: Chip, evidence: Evidence): Doubt | null {
  if (evidence === 'unlikely') return null;
  const other = constantCompanion(study, chip);
  // A likely food has stood out from a companion that is often eaten without it.
  if (other && (evidence !== 'likely' || isInseparable(study, chip)))
    return { kind: 'eatenTogether', other: chipName(other) };

  const used = study.days.filter((day) => day.used);
  const times = used.filter(({ consumptions }) => consumptions.some(({ chipId }) => chipId === chip.id)).length;
  if (evidence !== 'likely' && times >= ALMOST_ALWAYS * used.length) return { kind: 'eatenDaily' };
  if (!isTimed(study, chip.id)) return { kind: 'onlyRecalled' };
  return times < FEW_DAYS ? { kind: 'fewTimes', times } : null;
}

/** Whether the food is one of a pair that are each almost always eaten with the other. */
export function isInseparable(study: Study, chip: Chip): boolean {
  const other = constantCompanion(study, chip);
  return other !== undefined && constantCompanion(study, other) === chip;
}

/** Another food that is almost always eaten within an hour of this one. */
function constantCompanion(study: Study, chip: Chip): Chip | undefined {
  const { consumptions, chips } = study.slice;
  const all = study.byChip.get(chip.id) ?? [];
  const own = isTimed(study, chip.id) ? loggedWhenEaten(all) : all;
  const together = new Map<string | null, number>();
  for (const { at } of own) {
    const meal = consumptions.slice(countUpTo(consumptions, at - HOUR_MS), countUpTo(consumptions, at + HOUR_MS));
    for (const id of new Set(meal.map(({ chipId }) => chipId))) together.set(id, (together.get(id) ?? 0) + 1);
  }
  if (own.length < 3) return undefined;
  return chips.find(({ id }) => id !== chip.id && (together.get(id) ?? 0) >= ALMOST_ALWAYS * own.length);
}
