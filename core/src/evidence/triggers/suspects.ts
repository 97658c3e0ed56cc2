import type { Chip } from '../../diary/records/chip';
import type { Sides } from '../counts/link';
import type { When } from '../counts/observations';
import type { Suspect } from '../model/claim';
import { hasClockTimes, whenOf } from '../study';
import { usualHoursOf } from '../usualHours';
import type { FoodStudy } from './entries';
import { asMeals, isTimed, loggedWhenEaten, timedIntakes } from './intakes';
import { intakesFromTicks } from './ticks';

/** A chip as the model sees it. `unlogged` is each day's chance that food was eaten and not logged. */
export function suspectOf(study: FoodStudy, chip: Chip, unlogged: number[]): Suspect {
  const isRecalled = !isTimed(study, chip.id);
  return {
    intakes: isRecalled
      ? intakesFromTicks(study, chip)
      : timedIntakes(study, study.byChip.get(chip.id) ?? [], unlogged),
    usualHours: usualHoursOf(chip.id, chip.digestionHours),
    isRecalled,
  };
}

export const mealsOf = (study: FoodStudy, chipId: string): When[] =>
  asMeals(loggedWhenEaten(study.byChip.get(chipId))).map((meal) => whenOf(study, meal));

export const sidesOf = (study: FoodStudy, chipId: string): Sides =>
  isTimed(study, chipId)
    ? { meals: mealsOf(study, chipId), hasClockTimes: hasClockTimes(study) }
    : { ticked: new Set(study.entries.flatMap(({ event, foods }) => (foods.includes(chipId) ? event.id : []))) };
