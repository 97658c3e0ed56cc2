import type { ReadMeal } from '../../diary/mealContents';
import type { Meal } from '../../diary/records/meal';
import { ownWord } from '../../food/meal';
import { partsOf, type Job } from '../../job';
import type { Entry } from './reading';
import { plain } from './table';

/** Reading every different meal of ten years would take as long as the import. */
const MOST_READ = 1000;

const STEP = { entries: 2000, meals: 20 };

export interface UnknownFood {
  words: string;
  times: number;
}

/** What the catalogue does not know among the commonest meals, the most frequent first. */
export function* unknownFoods(entries: readonly Entry[], readMeal: ReadMeal): Job<UnknownFood[]> {
  const meals = new Map<string, { meal: Meal; times: number }>();
  for (const [part] of partsOf(entries, STEP.entries)) {
    yield 0;
    for (const [meal] of part)
      if (meal.type === 'meal') meals.set(meal.words, { meal, times: (meals.get(meal.words)?.times ?? 0) + 1 });
  }
  const byTimes = (a: { times: number }, b: { times: number }) => b.times - a.times;
  const found = new Map<string, UnknownFood>();
  for (const [part, progress] of partsOf([...meals.values()].sort(byTimes).slice(0, MOST_READ), STEP.meals)) {
    yield progress;
    for (const { meal, times } of part) {
      const { items, unknown } = readMeal(meal);
      const isKnown = items.some(({ dish }) => !ownWord(dish));
      // Beside a known food, an unknown word is most often its brand.
      const alone = unknown.filter(({ isAlone }) => isAlone && !meal.isOneFood);
      for (const { words } of isKnown ? alone : [meal]) {
        const earlier = found.get(plain(words));
        found.set(plain(words), { words: earlier?.words ?? words, times: (earlier?.times ?? 0) + times });
      }
    }
  }
  return [...found.values()].sort(byTimes);
}
