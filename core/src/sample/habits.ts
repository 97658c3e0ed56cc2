import { t } from '@lingui/core/macro';
import type { BuiltInChipId } from '../diary/records/chip';
import type { Draft } from '../diary/records/types';

interface Habit {
  hour: number;
  chance: number;
  foods: BuiltInChipId[];
  /** Meals that hold just those foods, in every language. With none, the foods are tapped. */
  words: string[];
  /** It takes the place of a plain meal. */
  isMain?: boolean;
}

export const usualHabits = (): Habit[] => [
  { hour: 7.4, chance: 0.6, foods: ['coffee'], words: [] },
  {
    hour: 7.8,
    chance: 0.16,
    foods: ['gluten', 'lactose'],
    words: [t`Weetabix with milk`, t`Toast and a yoghurt`],
    isMain: true,
  },
  {
    hour: 12.6,
    chance: 0.35,
    foods: ['gluten'],
    words: [t`Ham sandwich`, t`Chicken wrap`, t`Tuna sandwich and an orange`],
    isMain: true,
  },
  { hour: 12.8, chance: 0.2, foods: ['fodmaps'], words: [t`Lentil soup`, t`Hummus and carrots`], isMain: true },
  { hour: 13.5, chance: 0.16, foods: ['coffee', 'lactose'], words: [t`Latte`, t`Flat white`] },
  { hour: 15.5, chance: 0.3, foods: ['sugar'], words: [t`Dark chocolate`, t`Cola`] },
  {
    hour: 16,
    chance: 0.14,
    foods: ['lactose'],
    words: [t`Yoghurt with strawberries`, t`Cottage cheese on rice cakes`],
  },
  {
    hour: 19,
    chance: 0.2,
    foods: ['spicy', 'fodmaps'],
    words: [t`Chicken curry and rice`, t`Chilli con carne`],
    isMain: true,
  },
  { hour: 19.2, chance: 0.18, foods: ['fried'], words: [t`Steak and fries`], isMain: true },
  { hour: 20.5, chance: 0.16, foods: ['alcohol'], words: [t`Glass of red wine`] },
];

/** They switch nothing on. */
export const plainMeals = (): Omit<Habit, 'chance'>[] => [
  { hour: 7.75, foods: [], words: [t`Porridge made with water, and a banana`, t`Boiled eggs`] },
  { hour: 12.75, foods: [], words: [t`Baked potato with tuna`, t`Sushi`] },
  { hour: 19, foods: [], words: [t`Salmon, potatoes and green beans`, t`Chicken and rice`, t`Omelette with spinach`] },
];

export const TEST_PORTIONS = [8, 13].map((hour): Habit => ({ hour, chance: 1, foods: ['lactose'], words: [] }));

/** The chips that a record of the sample switches on, without the catalogue. */
export function foodsIn(draft: Draft): string[] {
  if (draft.type === 'meal') return usualHabits().find(({ words }) => words.includes(draft.words))?.foods ?? [];
  return draft.type === 'consumption' && draft.chipId ? [draft.chipId] : [];
}
