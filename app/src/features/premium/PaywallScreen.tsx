import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { usePremiumUntil } from '@/state/entitlement';
import { goBack } from '@/ui/navigation';
import { Paywall } from './Paywall';

/** The paywall as a page of its own, which leads back to where the user was once they have Premium. */
export function PaywallScreen() {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  const isPremium = usePremiumUntil() !== null;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isPremium && isFocused) goBack();
  }, [isPremium, isFocused]);
  return <Paywall feature={feature} onSample={goBack} />;
}
