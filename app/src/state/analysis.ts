import { chipName } from '@gut-diary/core/diary/records/chip';
import type { Analysis, RatedFood } from '@gut-diary/core/evidence/triggers/result';
import { addDays } from '@gut-diary/core/time/day';
import { useMemo } from 'react';
import { useToday } from './clock';
import { useDiary, useProfile } from './diary';
import { useInsightsAccess } from './entitlement';
import { useLocal, type Query } from './query';

export const ANALYSIS_KEY = 'analysis.1';

/** Raised when the model or the shape of its result changes. A result of another version is simply computed again. */
export const ANALYSIS_VERSION = 2;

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

/** Only Insights computes a result, so an older one may no longer be what the diary shows. */
const FRESH_DAYS = 28;

/** The foods that a recent result rates as likely, the strongest first. Empty while Insights is locked. */
export function useLikelyTriggers(): RatedFood[] {
  const { data } = useStoredAnalysis();
  const { allowed } = useInsightsAccess();
  const { chips, settings } = useProfile();
  const oldest = addDays(useToday(), -FRESH_DAYS);
  return useMemo(
    () =>
      (allowed && data && data.analysis.range.to >= oldest ? data.analysis.triggers : []).flatMap((trigger) => {
        // The result may be older than a renamed chip or a new diagnosis.
        const chip = chips.find(({ id, mergedInto }) => id === trigger.chipId && !mergedInto);
        const neverRated = trigger.chipId === 'gluten' && settings.diagnoses.includes('coeliac');
        return chip && trigger.evidence === 'likely' && !neverRated ? [{ ...trigger, food: chipName(chip) }] : [];
      }),
    [allowed, data, chips, settings, oldest],
  );
}
