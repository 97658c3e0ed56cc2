import { localProvider } from '@gut-diary/core/premium/localProvider';
import type { EntitlementProvider } from '@gut-diary/core/premium/provider';
import type { Diary } from '@gut-diary/core/diary/store/diary';

/** A browser has no app store. */
export const seller: 'store' | 'test' = 'test';

export const loadProvider = async (diary: Diary): Promise<EntitlementProvider> =>
  localProvider(diary, () => Date.now());
