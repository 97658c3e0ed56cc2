// Home shows the chips that recent meals hold, and launch must not load the catalogue. So the device keeps them.
import { digest } from '../hash';
import { usersLanguage } from '../text/i18n';
import { DAY_MS } from '../time/moment';
import { ownFoodsIn, type Kitchen, type MealWords, type ReadMeal } from './mealContents';
import type { HeldChips, ReadChips } from './mealIntakes';
import type { Meal } from './records/meal';
import type { Diary } from './store/diary';

export const READINGS_KEY = 'mealReadings.1';

/** As far back as the slices of Home and the log sheet reach. */
const KEPT_DAYS = 10;

/** Under digests, so that it holds no meal's words. */
export interface RecentReadings {
  kitchen: string;
  meals: Partial<Record<string, HeldChips>>;
}

/** Changes whenever the same words might be read otherwise. */
export const kitchenKey = ({ chips, corrections }: Kitchen): string =>
  digest(
    JSON.stringify([
      usersLanguage(),
      ownFoodsIn(chips),
      corrections.map(({ dish, foodId, holds, from }) => [dish, foodId, holds, from]),
    ]),
  );

const mealKey = ({ words, at, asOf, isOneFood }: MealWords) => digest(`${asOf ?? at} ${isOneFood} ${words}`);

export function keptReader(kept: RecentReadings | null, kitchen: Kitchen): ReadChips {
  const meals = kept && kept.kitchen === kitchenKey(kitchen) ? kept.meals : {};
  return (meal) => meals[mealKey(meal)];
}

/** Reads the recent meals afresh, and stores the result if it has changed. */
export async function keepReadings(diary: Diary, readerFor: (kitchen: Kitchen) => ReadMeal, now: number) {
  const [meals, profile, kept] = await diary.read(
    async (reader) =>
      [
        await reader.where<Meal>(`type = 'meal' AND at >= ? ORDER BY at`, [now - KEPT_DAYS * DAY_MS]),
        await reader.profile(),
        await reader.local<RecentReadings>(READINGS_KEY),
      ] as const,
  );
  const read = readerFor(profile);
  const entries = meals.map((meal) => {
    const { chips, ownChips } = read(meal);
    return [mealKey(meal), { chips, ownChips }] as const;
  });
  const readings = entries.length ? { kitchen: kitchenKey(profile), meals: Object.fromEntries(entries) } : null;
  if (JSON.stringify(readings) !== JSON.stringify(kept))
    await diary.write((writer) => writer.setLocal(READINGS_KEY, readings));
}
