import { SyncError } from '@gut-diary/core/sync/cloud';
import { driveCloud } from '@gut-diary/core/sync/clouds/drive';
import { DRIVE_SCOPE } from '@gut-diary/core/sync/clouds/driveApi';
import { requireOptionalNativeModule } from 'expo';
import { http } from './http';
import type { SystemCloud } from './systemCloudType';

const google = requireOptionalNativeModule<{
  authorize(scope: string, mayAsk: boolean): Promise<string | null>;
  clearToken(token: string): Promise<void>;
}>('DriveSignIn');

const unreachable = (): never => {
  throw new SyncError('unreachable');
};

export const systemCloud: SystemCloud | null = google && {
  provider: 'drive',
  open: () =>
    driveCloud(http, {
      accessToken: () => google.authorize(DRIVE_SCOPE, false).catch(unreachable),
      discardToken: (token) => google.clearToken(token).catch(unreachable),
    }),
  signIn: async () => void (await google.authorize(DRIVE_SCOPE, true).catch(unreachable)),
};
