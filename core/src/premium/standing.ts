import { DAY_MS } from '../time/moment';
import type { AppleDates, Purchase } from './billing';
import type { Subscription } from './subscription';

/** A subscription that is due to renew is taken to have done so for this long, if the store cannot be asked. */
const RENEWAL_ALLOWANCE_MS = 16 * DAY_MS;

/** Google Play gives no end date, so each answer is believed for a billing month and a little more. */
const LEASE_MS = 35 * DAY_MS;

/** Apple drops a request for a parent's approval after a day, and says nothing. */
const APPROVAL_MS = DAY_MS;

/** Goes by the dates, since the library calls a subscriber in grace inactive. Null when nothing is granted. */
export function appleStanding(dates: AppleDates, now: number): Subscription | null {
  if (dates.revocationDateIOS) return null;
  const renews = dates.renewalInfoIOS?.willAutoRenew ?? true;
  const paidUntil = dates.expirationDateIOS ?? 0;
  const graceUntil = dates.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
  if (paidUntil > now) {
    const premiumUntil = paidUntil + (renews ? RENEWAL_ALLOWANCE_MS : 0);
    return { status: 'active', premiumUntil, periodEnd: paidUntil, renews };
  }
  return graceUntil > now ? { status: 'grace', premiumUntil: graceUntil, periodEnd: graceUntil, renews } : null;
}

/** Google Play lists a subscription in grace like any other. */
export function googleStanding(purchase: Purchase, now: number): Subscription | null {
  if (purchase.purchaseState === 'pending') return { status: 'pending', since: now };
  if (purchase.purchaseState !== 'purchased' || purchase.isSuspendedAndroid) return null;
  return { status: 'active', premiumUntil: now + LEASE_MS, periodEnd: null, renews: purchase.isAutoRenewing };
}

/** What becomes of the stored state when the store, reached, knows of no subscription. */
export function withoutSubscription(stored: Subscription, store: 'ios' | 'android', now: number): Subscription {
  if (stored.status === 'none') return stored;
  if (stored.status !== 'pending') return { status: 'lapsed' };
  return store === 'ios' && now < stored.since + APPROVAL_MS ? stored : { status: 'none' };
}
