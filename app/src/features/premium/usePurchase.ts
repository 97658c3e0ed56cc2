import type { EntitlementProvider, Outcome } from '@gut-diary/core/premium/provider';
import { t } from '@lingui/core/macro';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { showToast } from '@/platform/toast';
import { useOwnDiary } from '@/state/diary';
import { providerFor, usePremiumUntil } from '@/state/entitlement';
import { isApple } from './words';

const problems = (): Partial<Record<Outcome, string>> => ({
  nothingFound: t`No subscription was found to restore.`,
  unreachable: isApple
    ? t`Could not reach the App Store. Check your connection, then try again.`
    : t`Could not reach Google Play. Check your connection, then try again.`,
  notAllowed: isApple
    ? t`Purchases are not available on this device. Check that you are signed in to the App Store.`
    : t`Purchases are not available on this device. Check that you are signed in to Google Play.`,
  failed: t`That did not go through. Try again, or use Restore if you have already paid.`,
});

/** The store's actions, with the sentence for the last one that came to nothing. */
export function usePurchase() {
  const ownDiary = useOwnDiary();
  const [problem, setProblem] = useState<string>();
  // The sentence is out of date once the user has been elsewhere, or Premium has come or gone.
  const situation = [useIsFocused(), usePremiumUntil() === null].join();
  const [lastSituation, setLastSituation] = useState(situation);
  if (situation !== lastSituation) {
    setLastSituation(situation);
    setProblem(undefined);
  }
  const action = (ask: (provider: EntitlementProvider) => Promise<Outcome | void>) => async () => {
    setProblem(undefined);
    const outcome = await providerFor(ownDiary)
      .then(ask)
      .catch(() => 'failed' as const);
    if (outcome === 'subscribed') showToast(t`Premium is on`);
    else if (outcome) setProblem(problems()[outcome]);
  };
  return {
    problem,
    purchase: action((provider) => provider.purchase()),
    restore: action((provider) => provider.restore()),
    manage: action((provider) => provider.manage()),
  };
}

/** Asks the store for its price while the screen is in front. Someone who has paid already is recognised as well. */
export function usePrice() {
  const ownDiary = useOwnDiary();
  const isFocused = useIsFocused();
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ attempt: number; price?: string | null; failed?: boolean }>();
  useEffect(() => {
    if (!isFocused) return;
    providerFor(ownDiary)
      .then((provider) => provider.refresh().then(() => provider.price()))
      .then(
        (price) => setAnswer({ attempt, price }),
        () => setAnswer({ attempt, failed: true }),
      );
  }, [ownDiary, isFocused, attempt]);
  return { ...(answer?.attempt === attempt && answer), retry: () => setAttempt(attempt + 1) };
}
