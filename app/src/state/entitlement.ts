import { SUBSCRIPTION_KEYS, type EntitlementProvider } from '@gut-diary/core/premium/provider';
import { premiumUntil, subscriptionAt, type Subscription } from '@gut-diary/core/premium/subscription';
import {
  noteTrialClock,
  startTrial,
  TRIAL_KEY,
  trialAt,
  type StoredTrial,
  type Trial,
} from '@gut-diary/core/premium/trial';
import type { Diary } from '@gut-diary/core/diary/store/diary';
import { HOUR_MS } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { create } from 'zustand';
import { loadProvider, seller } from '@/platform/seller';
import { showErrorToast } from '@/platform/toast';
import { onForeground, useNow } from './clock';
import { useIsSample, useOwnDiary } from './diary';

const SUBSCRIPTION_KEY = SUBSCRIPTION_KEYS[seller];

const useStored = create<{ known: boolean; subscription: Subscription | null; trial: StoredTrial | null }>(() => ({
  known: false,
  subscription: null,
  trial: null,
}));

const providers = new WeakMap<Diary, Promise<EntitlementProvider>>();

export function providerFor(ownDiary: Diary): Promise<EntitlementProvider> {
  const provider = providers.get(ownDiary) ?? loadProvider(ownDiary);
  providers.set(ownDiary, provider);
  return provider;
}

/** Follows the stored state, and checks it at each launch and return if the store was ever used. Returns the way to stop. */
export function followEntitlement(ownDiary: Diary): () => void {
  const read = () =>
    ownDiary
      .read(async (reader) => ({
        subscription: await reader.local<Subscription>(SUBSCRIPTION_KEY),
        trial: await reader.local<StoredTrial>(TRIAL_KEY),
      }))
      .then(
        (stored) => useStored.setState({ ...stored, known: true }),
        () => useStored.setState({ known: true }),
      );
  const check = async () => {
    await read();
    if (useStored.getState().subscription) await (await providerFor(ownDiary)).refresh();
  };
  void check();
  const stops = [
    onForeground(() => void check()),
    ownDiary.subscribe(
      ({ localKeys }) => localKeys.some((key) => key === SUBSCRIPTION_KEY || key === TRIAL_KEY) && void read(),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Keeps the trial's own count of time, at launch and in each hour of use. */
export function useTrialClock(ownDiary: Diary): void {
  const isStarted = useStored(({ trial }) => trial !== null);
  const hour = Math.floor(useNow() / HOUR_MS);
  useEffect(() => {
    // After a failure, the next hour does as well.
    if (isStarted) ownDiary.write((writer) => noteTrialClock(writer, Date.now())).catch(() => undefined);
  }, [ownDiary, isStarted, hour]);
}

/** Undefined for the moment that it takes to read it. */
export function useSubscription(): Subscription | undefined {
  const { known, subscription } = useStored();
  const now = useNow();
  return known ? subscriptionAt(subscription, now) : undefined;
}

/** When the subscription ends, or null without one. The sample diary has no bearing on it. */
export const usePremiumUntil = (): number | null => premiumUntil(useStored().subscription, useNow());

export interface InsightsAccess {
  /** Results may be shown: premium, a running trial, or the sample diary. */
  allowed: boolean;
  trial: Trial;
  isPremium: boolean;
  /** Does nothing in the sample diary. A failure is shown to the user. */
  startTrial(): Promise<void>;
}

export function useInsightsAccess(): InsightsAccess {
  const ownDiary = useOwnDiary();
  const isSample = useIsSample();
  const isPremium = usePremiumUntil() !== null;
  const trial = trialAt(useStored().trial, useNow());
  return {
    allowed: isSample || isPremium || trial.status === 'running',
    trial,
    isPremium,
    async startTrial() {
      if (isSample) return;
      await ownDiary
        .write((writer) => startTrial(writer, Date.now()))
        .catch(() => showErrorToast(t`Not saved. Check that there is free storage, then try again.`));
    },
  };
}
