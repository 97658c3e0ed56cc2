import { cloudKitCloud, type CloudKitModule } from '@gut-diary/core/sync/clouds/cloudKit';
import { requireOptionalNativeModule } from 'expo';
import type { SystemCloud } from './systemCloudType';

const cloudKit =
  process.env.EXPO_PUBLIC_ICLOUD === 'off' ? null : requireOptionalNativeModule<CloudKitModule>('DiaryCloudKit');

export const systemCloud: SystemCloud | null = cloudKit && {
  provider: 'icloud',
  open: () => cloudKitCloud(cloudKit),
  // Only the Settings app can.
  signIn: async () => undefined,
};
