import type { Meal } from '@gut-diary/core/diary/records/meal';
import { recentMeals, usualMeals, type UsualMeal } from '@gut-diary/core/diary/usualMeals';
import type { Moment } from '@gut-diary/core/time/moment';
import { useEffect, useMemo, useState } from 'react';
import { useDiary, useProfile } from '@/state/diary';

/** The user's own meals, the likeliest for that time first. */
export function useUsualMeals({ at, offset }: Moment): UsualMeal[] {
  const [diary, { favourites }] = [useDiary(), useProfile()];
  const [recent, setRecent] = useState<Meal[]>([]);
  // Read once: a list that changed with each tap would move from under the thumb. Without it, meals can be typed.
  useEffect(() => void diary.read((reader) => recentMeals(reader, Date.now())).then(setRecent, () => {}), [diary]);
  return useMemo(() => usualMeals(recent, favourites, { at, offset }), [recent, favourites, at, offset]);
}
