import { mealsReader, type Kitchen, type ReadMeal } from '@gut-diary/core/diary/mealContents';
import { withMealIntakes } from '@gut-diary/core/diary/mealIntakes';
import {
  keepReadings,
  keptReader,
  kitchenKey,
  READINGS_KEY,
  type RecentReadings,
} from '@gut-diary/core/diary/recentReadings';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import type * as Catalogue from '@gut-diary/core/food/knowledge';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { useDiary, useOwnDiary } from './diary';
import { useLocal } from './query';

export type Knowledge = typeof Catalogue;

/** The food catalogue, or null until something has loaded it. */
export const useKnowledge = create<Knowledge | null>(() => null);

/** The app's one way to the catalogue. In a browser it can fail, as any download can. */
export async function loadKnowledge(): Promise<Knowledge> {
  const knowledge = await import('@gut-diary/core/food/knowledge');
  useKnowledge.setState(knowledge, true);
  return knowledge;
}

let latest: { key: string; read: ReadMeal } | undefined;

/** A reader remembers what it has read, so one is kept for as long as it is right. */
export function readerFor({ mealReader }: Knowledge, kitchen: Kitchen): ReadMeal {
  const key = kitchenKey(kitchen);
  if (latest?.key !== key) latest = { key, read: mealsReader(mealReader, kitchen) };
  return latest.read;
}

const noMeals: ReadMeal = () => {
  throw new Error('The reader was asked for where there was no meal');
};

/** For work that needs every meal read. Without one, the catalogue is not loaded. Await it outside `diary.read`. */
export const loadMealReader = async (slice: Kitchen & Pick<DiarySlice, 'meals'>): Promise<ReadMeal> =>
  slice.meals.length ? readerFor(await loadKnowledge(), slice) : noMeals;

/**
 * The slice with the intakes that its meals imply. Recent meals need no catalogue. Any other has it loaded, and its
 * intakes follow a moment later.
 */
export function useWithMeals(slice: DiarySlice | undefined): DiarySlice | undefined {
  const knowledge = useKnowledge((loaded) => (slice?.meals.length ? loaded : null));
  const { data: kept, failed } = useLocal<RecentReadings>(useDiary(), READINGS_KEY);
  const [whole, isUnread] = useMemo(() => {
    if (!slice?.meals.length) return [slice, false];
    if (knowledge) return [withMealIntakes(slice, readerFor(knowledge, slice)), false];
    if (kept === undefined && !failed) return [undefined, false];
    const read = keptReader(kept ?? null, slice);
    return [withMealIntakes(slice, read), !slice.meals.every(read)];
  }, [slice, knowledge, kept, failed]);
  // A failure is tried again with the next slice.
  useEffect(() => void (isUnread && loadKnowledge().catch(() => undefined)), [isUnread, slice]);
  return whole;
}

/** Once the catalogue is loaded, keeps what recent meals hold ready for the next launch. */
export function MealService(): null {
  const [diary, knowledge] = [useOwnDiary(), useKnowledge()];
  useEffect(() => {
    if (!knowledge) return;
    // Without it, the next launch only has to load the catalogue.
    const keep = () =>
      keepReadings(diary, (kitchen) => readerFor(knowledge, kitchen), Date.now()).catch(() => undefined);
    void keep();
    return diary.subscribe(({ records }) => void (records && keep()));
  }, [diary, knowledge]);
  return null;
}
