import type { EntitlementProvider } from '@gut-diary/core/premium/provider';
import { storeProvider } from '@gut-diary/core/premium/storeProvider';
import type { Diary } from '@gut-diary/core/diary/store/diary';
import Constants from 'expo-constants';
import * as billing from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';

export const appStoreProvider = (diary: Diary): EntitlementProvider =>
  storeProvider<billing.Purchase>({
    billing,
    store: process.env.EXPO_OS === 'ios' ? 'ios' : 'android',
    sku: process.env.EXPO_PUBLIC_PREMIUM_SKU ?? 'premium_monthly',
    packageName: Constants.expoConfig?.android?.package,
    diary,
    now: () => Date.now(),
    isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
  });
