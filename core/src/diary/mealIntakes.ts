// A meal switches on the chips that it holds. Its intakes are derived on reading, so they follow every edit of the
// meal, every correction of a dish, and a better catalogue.
import type { MealContents } from '../food/meal';
import { activeChips } from './foods';
import { hoursAt, type Chip } from './records/chip';
import type { Consumption } from './records/consumption';
import type { Meal } from './records/meal';
import type { DiarySlice } from './slice';

export type HeldChips = Pick<MealContents, 'chips' | 'ownChips'>;

/** A `ReadMeal` will do. Undefined for a meal that cannot be read yet. */
export type ReadChips = (meal: Meal) => HeldChips | undefined;

export function chipsHeld(held: HeldChips | undefined, chips: readonly Chip[]): Chip[] {
  const ids: string[] = held ? [...held.chips, ...held.ownChips] : [];
  return chips.filter(({ id }) => ids.includes(id));
}

const intakeOf = ({ id, at, offset, recalled, approximate, stops }: Meal, chip: Chip): Consumption => ({
  type: 'consumption',
  id: `${id}|${chip.id}`,
  chipId: chip.id,
  at,
  offset,
  hours: hoursAt(chip, at),
  stoppedAt: stops?.[chip.id] ?? null,
  recalled,
  approximate,
  words: '',
  inMeal: id,
});

/** The slice with the intakes that its meals imply among its consumptions, each marked with `inMeal`. */
export function withMealIntakes<Slice extends Pick<DiarySlice, 'meals' | 'consumptions' | 'chips'>>(
  slice: Slice,
  read: ReadChips,
): Slice {
  const implied = slice.meals.flatMap((meal) => chipsHeld(read(meal), slice.chips).map((chip) => intakeOf(meal, chip)));
  if (!implied.length) return slice;
  // Without a time, a tick says no more than a meal that is still active: see `withTickedIntakes`.
  const isExplained = ({ id, at, chipId, tickedOn, approximate }: Consumption) =>
    approximate && id === `${tickedOn}|${chipId}` && activeChips(implied, at).has(chipId ?? '');
  const others = slice.consumptions.filter((food: Consumption) => !food.inMeal && !isExplained(food));
  return { ...slice, consumptions: others.concat(implied).sort((a, b) => a.at - b.at) };
}
