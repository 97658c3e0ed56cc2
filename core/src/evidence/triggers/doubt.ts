import { chipName, type Chip } from '../../diary/records/chip';
import { countUpTo } from '../../diary/foods';
import { HOUR_MS, hourOfDay } from '../../time/moment';
import { zeros } from '../stats/vectors';
import { whenOf } from '../study';
import { asMeals, isTimed, loggedWhenEaten } from './intakes';
import { ENTRIES_NEEDED, type Doubt, type Evidence } from './result';
import type { FoodStudy } from './entries';

const ALMOST_ALWAYS = 0.85;
const FEW_DAYS = 6;

/** The main reason why the diary cannot say more about a food, if there is one. */
export function doubtAbout(study: FoodStudy, chip: Chip, evidence: Evidence): Doubt | null {
  if (evidence === 'unlikely') return null;
  const other = constantCompanion(study, chip);
  // A likely food has stood out from a companion that is often eaten without it.
  if (other && (evidence !== 'likely' || isInseparable(study, chip)))
    return { kind: 'eatenTogether', other: chipName(other) };

  if (evidence !== 'likely' && isEatenDaily(study, chip)) return { kind: 'eatenDaily' };
  if (!isTimed(study, chip.id)) return { kind: 'onlyRecalled' };
  const times = daysWith(study, chip);
  return times < FEW_DAYS ? { kind: 'fewTimes', times } : null;
}

const daysWith = (study: FoodStudy, { id }: Chip) =>
  new Set(
    study.byChip
      .get(id)
      ?.map((food) => whenOf(study, food).day)
      .filter((day) => study.days[day]?.used),
  ).size;

export const isEatenDaily = (study: FoodStudy, chip: Chip): boolean =>
  daysWith(study, chip) >= ALMOST_ALWAYS * study.days.filter(({ used }) => used).length;

/** Whether it is eaten daily at set hours, with too few meals missed or moved to tell it from the time of day. */
export function isByTheClock(study: FoodStudy, chip: Chip): boolean {
  if (!isTimed(study, chip.id) || !isEatenDaily(study, chip)) return false;
  const hours = asMeals(loggedWhenEaten(study.byChip.get(chip.id))).map((meal) => Math.round(hourOfDay(meal)) % 24);
  const days = study.days.filter(({ used }) => used).length;
  const near = zeros(24).map((_, hour) => hours.filter((other) => (other - hour + 26) % 24 <= 4).length);
  return hours.filter((hour) => (near[hour] ?? 0) <= days - ENTRIES_NEEDED).length < ENTRIES_NEEDED;
}

/** Whether the food is one of a pair that are each almost always eaten with the other. */
export function isInseparable(study: FoodStudy, chip: Chip): boolean {
  const other = constantCompanion(study, chip);
  return other !== undefined && constantCompanion(study, other) === chip;
}

/** Another food that is almost always eaten within an hour of this one. */
function constantCompanion(study: FoodStudy, chip: Chip): Chip | undefined {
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
