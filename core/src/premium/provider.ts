import type { Diary } from '../diary/store/diary';
import type { Subscription } from './subscription';

export type Outcome = 'subscribed' | 'pending' | 'cancelled' | 'nothingFound' | 'unreachable' | 'notAllowed' | 'failed';

/** Sells the subscription and keeps the stored purchase state true. Screens read that state, never the store. */
export interface EntitlementProvider {
  /** The monthly price in the store's own words, or null where nothing is charged. Rejects without the store. */
  price(): Promise<string | null>;
  /** Asks the store how things stand. Without an answer, the stored state stays as it is. */
  refresh(): Promise<void>;
  purchase(): Promise<Outcome>;
  /** May ask for the store's password, so it follows a tap only. */
  restore(): Promise<Outcome>;
  /** Leads to where the subscription can be ended. */
  manage(): Promise<void>;
}

/** The two are stored apart, so that a test purchase counts for nothing once a store build is installed over it. */
export const SUBSCRIPTION_KEYS = { store: 'kept.subscription.v1', test: 'kept.testSubscription.v1' } as const;

export function storedSubscription(diary: Diary, seller: keyof typeof SUBSCRIPTION_KEYS) {
  const key = SUBSCRIPTION_KEYS[seller];
  return {
    read: () => diary.read((reader) => reader.local<Subscription>(key)),
    write: (subscription: Subscription) => diary.write((writer) => writer.setLocal(key, subscription)),
  };
}
