import type { EntitlementProvider } from '@gut-diary/core/premium/provider';
import type { Diary } from '@gut-diary/core/diary/store/diary';

/** A development build can ask for the real store, to try its sandbox. No setting turns a store build the other way. */
export const seller: 'store' | 'test' = __DEV__ && process.env.EXPO_PUBLIC_REAL_STORE !== '1' ? 'test' : 'store';

export async function loadProvider(diary: Diary): Promise<EntitlementProvider> {
  // Metro leaves this branch, and with it the test purchase, out of a release bundle.
  if (__DEV__) {
    if (seller === 'test')
      return (await import('@gut-diary/core/premium/localProvider')).localProvider(diary, () => Date.now());
  }
  return (await import('./appStore')).appStoreProvider(diary);
}
