import { isBuiltIn, type BuiltInChipId } from '../diary/records/chip';
import type { Hours } from './model/delays';

/** The hours between which studies put the peak of each food's symptoms. */
const USUAL_HOURS: Record<BuiltInChipId, Hours> = {
  coffee: [0.5, 2],
  lactose: [1, 8],
  sugar: [1, 8],
  fried: [0.5, 4],
  spicy: [1, 24],
  fodmaps: [3, 24],
  gluten: [3, 24],
  alcohol: [4, 36],
};

export const usualHoursOf = (chipId: string, digestionHours: number): Hours =>
  isBuiltIn(chipId) ? USUAL_HOURS[chipId] : [1, Math.max(24, digestionHours)];
