import { DAY_MS, hourOfDay, type Moment } from '../time/moment';
import { wordsKey, type Favourite, type Meal } from './records/meal';
import type { Reader } from './store/reader';

/** About three months of meals. A number, so that a long diary costs no more, and a break in it forgets nothing. */
const MEALS_READ = 400;

/** A meal counts half as much for each of these days, and as much again for this far round the clock. */
const HALF = { days: 14, hours: 1.5 };

export interface UsualMeal extends Pick<Meal, 'words' | 'isOneFood'> {
  key: string;
  isFavourite: boolean;
}

/** The latest first. */
export const recentMeals = (reader: Reader, now: number): Promise<Meal[]> =>
  reader.where<Meal>(`type = 'meal' AND at <= ? ORDER BY at DESC LIMIT ?`, [now + DAY_MS, MEALS_READ]);

function weightOf(meal: Meal, hour: number, latest: number): number {
  const apart = Math.abs(hourOfDay(meal) - hour);
  return 0.5 ** ((latest - meal.at) / DAY_MS / HALF.days + Math.min(apart, 24 - apart) / HALF.hours);
}

/** Each of the meals and favourites once, in its latest words, with the likeliest for that time of day first. */
export function usualMeals(recent: readonly Meal[], favourites: readonly Favourite[], moment: Moment): UsualMeal[] {
  const [hour, latest] = [hourOfDay(moment), recent[0]?.at ?? 0];
  const starred = new Set(favourites.map(({ words }) => wordsKey(words)));
  const found = new Map<string, UsualMeal & { weight: number }>();
  for (const meal of [...recent, ...favourites]) {
    const { words, isOneFood } = meal;
    const key = wordsKey(words);
    const usual = found.get(key) ?? { key, words, isOneFood, isFavourite: starred.has(key), weight: 0 };
    if (meal.type === 'meal') usual.weight += weightOf(meal, hour, latest);
    found.set(key, usual);
  }
  return [...found.values()].sort((a, b) => b.weight - a.weight);
}
