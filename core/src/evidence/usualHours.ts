import type { Component } from '../food/components';
import type { Hours } from './model/delays';

/** The hours between which studies put the peak of each food's symptoms. */
const USUAL_HOURS: Partial<Record<string, Hours>> = {
  coffee: [0.5, 2],
  lactose: [1, 8],
  sugar: [1, 8],
  fried: [0.5, 4],
  spicy: [1, 24],
  fodmaps: [3, 24],
  // The small sugars draw in water at once. The long chains have to reach the colon and ferment.
  fructose: [1, 8],
  sorbitol: [1, 8],
  mannitol: [1, 8],
  fructans: [3, 24],
  gos: [3, 24],
  gluten: [3, 24],
  alcohol: [4, 36],
} satisfies Record<Component | 'fodmaps', Hours>;

export const usualHoursOf = (foodId: string, digestionHours: number): Hours =>
  (Object.hasOwn(USUAL_HOURS, foodId) && USUAL_HOURS[foodId]) || [1, Math.max(24, digestionHours)];
