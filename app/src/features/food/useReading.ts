import { correctionFrom } from '@gut-diary/core/diary/edits/meals';
import { mealsReader } from '@gut-diary/core/diary/mealContents';
import { namesIn } from '@gut-diary/core/evidence/foods/names';
import { understood } from '@gut-diary/core/food/understood';
import { currentVoice } from '@gut-diary/core/text/i18n';
import { useMemo } from 'react';
import { useProfile } from '@/state/diary';
import { useKnowledge } from '@/state/meals';
import type { MealForm } from './useMealForm';

export type Reading = NonNullable<ReturnType<typeof useReading>>;

/** What the words are taken to hold, with the fixes that are not saved yet. Null until the catalogue is there. */
export function useReading({ words, isOneFood, asOf, fixes, isTooLong }: MealForm) {
  const [knowledge, profile] = [useKnowledge(), useProfile()];
  const hasWords = words.trim() !== '' && !isTooLong;
  const readers = useMemo(() => {
    if (!knowledge || !hasWords) return null;
    const unsaved = fixes.map((fix) => correctionFrom(fix, Number.MAX_SAFE_INTEGER));
    return {
      corrected: mealsReader(knowledge.mealReader, { ...profile, corrections: [...profile.corrections, ...unsaved] }),
      plain: mealsReader(knowledge.mealReader, { ...profile, corrections: [] }),
    };
  }, [knowledge, hasWords, profile, fixes]);
  if (!knowledge || !readers) return null;

  const meal = { words, isOneFood, at: asOf };
  const contents = readers.corrected(meal);
  return {
    contents,
    ingredients: understood(contents, readers.plain(meal)),
    /** Those of dishes that the words still name. */
    fixes: fixes.filter(({ dish }) => contents.items.some((item) => item.dish === dish || item.foods.includes(dish))),
    nameOf: namesIn(profile.chips, knowledge),
    search: (query: string) => knowledge.searchFoods(query, currentVoice().language),
  };
}
