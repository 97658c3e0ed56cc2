import type { DiarySlice } from '../../diary/slice';
import type * as Knowledge from '../../food/knowledge';

/** What is known of foods. It is large, so it is loaded on demand and passed in. */
export type Catalogue = typeof Knowledge;

/** A diary of chips alone needs none. */
export const catalogueFor = async ({ meals }: Pick<DiarySlice, 'meals'>): Promise<Catalogue | undefined> =>
  meals.length ? import('../../food/knowledge') : undefined;
