export interface InsightsAccess {
  /** Results may be shown: premium, a running trial, or the sample diary. */
  allowed: boolean;
  trial: { status: 'unused' } | { status: 'running'; endsAt: number } | { status: 'over' };
  isPremium: boolean;
  startTrial(): Promise<void>;
}

export function useInsightsAccess(): InsightsAccess {
  return { allowed: true, trial: { status: 'unused' }, isPremium: false, startTrial: async () => undefined };
}

/** When the subscription ends, or null without one. */
export const usePremiumUntil = (): number | null => null;
