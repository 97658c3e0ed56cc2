import { useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useIsSample } from '@/state/diary';
import { useSubscription } from '@/state/entitlement';
import { Paywall } from './Paywall';

/** Shows its children to those who may use the feature, and the paywall to others. */
export function Premium({ feature, children }: { feature: 'report' | 'groups'; children: ReactNode }) {
  const isSample = useIsSample();
  const subscription = useSubscription();
  // The segments are those of the screen in front, which this one is when it is first drawn.
  const [isTab] = useState((useSegments() as string[])[0] === '(tabs)');
  if (isSample) return children;
  if (!subscription) return null;
  return 'premiumUntil' in subscription ? children : <Paywall feature={feature} tab={isTab} />;
}
