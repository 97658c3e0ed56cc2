import type { FoodTest } from '@gut-diary/core/diary/records/foodTest';

export const LIST_PATH = '/food-test';
export const NEW_PATH = '/food-test/new';

export const PROGRAMME_PATH = '/programme';

export const pathOf = ({ id }: FoodTest): string => `${LIST_PATH}/${encodeURIComponent(id)}`;

/** The test whose result was last opened on this device, so that Home stops announcing it. */
export const SEEN_KEY = 'foodTest.seen';
