/** What this device last learnt of the subscription. It never syncs. */
export type Subscription =
  | { status: 'none' | 'lapsed' }
  /** Waiting for a parent's approval or a slow payment. */
  | { status: 'pending'; since: number }
  | {
      /** In grace a renewal has failed, and the store still grants access while it retries. */
      status: 'active' | 'grace';
      /** How long this is believed without hearing from the store again. */
      premiumUntil: number;
      /** The end of the paid period or of grace. Google Play does not tell. */
      periodEnd: number | null;
      renews: boolean;
    };

/** The subscription as it stands at `now`. Null is a device that has never bought or restored. */
export function subscriptionAt(stored: Subscription | null, now: number): Subscription {
  if (!stored) return { status: 'none' };
  return 'premiumUntil' in stored && stored.premiumUntil <= now ? { status: 'lapsed' } : stored;
}

/** When premium ends, or null if it is not running. */
export function premiumUntil(stored: Subscription | null, now: number): number | null {
  const subscription = subscriptionAt(stored, now);
  return 'premiumUntil' in subscription ? subscription.premiumUntil : null;
}
