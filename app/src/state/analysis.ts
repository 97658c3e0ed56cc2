import { namesIn, needsCatalogue, type NameOf } from '@gut-diary/core/evidence/foods/names';
import type { Analysis, NamedFood } from '@gut-diary/core/evidence/triggers/result';
import { addDays } from '@gut-diary/core/time/day';
import { useEffect, useMemo, useState } from 'react';
import { useToday } from './clock';
import { useDiary, useProfile } from './diary';
import { useInsightsAccess } from './entitlement';
import { loadKnowledge, useKnowledge, type Knowledge } from './meals';
import { useLocal, type Query } from './query';

export const ANALYSIS_KEY = 'analysis.1';

/** Raised when the model or the shape of its result changes. A result of another version is simply computed again. */
export const ANALYSIS_VERSION = 3;

export interface StoredAnalysis {
  version: number;
  analysis: Analysis;
  computedAt: number;
  /** Tells whether the diary has changed since. */
  fingerprint: string;
}

/** The last result for the diary on screen, or null before the first. */
export function useStoredAnalysis(): Query<StoredAnalysis | null> {
  const query = useLocal<StoredAnalysis>(useDiary(), ANALYSIS_KEY);
  return query.data && query.data.version !== ANALYSIS_VERSION ? { ...query, data: null } : query;
}

/** The food catalogue, which is loaded once it is needed. Null while it is not. */
export function useCatalogue(isNeeded: boolean): Query<Knowledge | null> {
  const knowledge = useKnowledge();
  const [failed, setFailed] = useState(false);
  const isMissing = isNeeded && !knowledge;
  useEffect(() => {
    if (isMissing && !failed) loadKnowledge().catch(() => setFailed(true));
  }, [isMissing, failed]);
  return { data: isMissing ? undefined : knowledge, failed: isMissing && failed, retry: () => setFailed(false) };
}

/** Results hold ids. Those of ingredients need the catalogue for their names. */
export function useFoodNames(hasIngredients: boolean): Query<NameOf> {
  const { chips } = useProfile();
  const { data: catalogue, ...query } = useCatalogue(hasIngredients);
  const data = useMemo(() => (catalogue === undefined ? undefined : namesIn(chips, catalogue)), [chips, catalogue]);
  return { ...query, data };
}

/** Only Insights computes a result, so an older one may no longer be what the diary shows. */
const FRESH_DAYS = 28;

/** The foods that a recent result rates as likely, the strongest first. Empty while Insights is locked. */
export function useLikelyTriggers(): NamedFood[] {
  const { data } = useStoredAnalysis();
  const { allowed } = useInsightsAccess();
  const { chips, settings } = useProfile();
  const oldest = addDays(useToday(), -FRESH_DAYS);
  const likely = useMemo(
    () =>
      (allowed && data && data.analysis.range.to >= oldest ? data.analysis.triggers : []).filter(
        // The result may be older than a merged chip or a new diagnosis.
        ({ foodId, parts, evidence }) =>
          evidence === 'likely' &&
          !chips.some(({ id, mergedInto }) => id === foodId && mergedInto) &&
          !(parts.includes('gluten') && settings.diagnoses.includes('coeliac')),
      ),
    [allowed, data, chips, settings, oldest],
  );
  const nameOf = useFoodNames(likely.some(({ foodId }) => needsCatalogue(foodId, chips))).data;
  return useMemo(
    () => (nameOf ? likely.map((trigger) => ({ ...trigger, food: nameOf(trigger.foodId) })) : []),
    [likely, nameOf],
  );
}
