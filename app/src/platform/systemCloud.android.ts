import { SyncError, type Problem } from '@gut-diary/core/sync/cloud';
import { driveCloud } from '@gut-diary/core/sync/clouds/drive';
import { DRIVE_SCOPE } from '@gut-diary/core/sync/clouds/driveApi';
import { requireOptionalNativeModule } from 'expo';
import { http } from './http';
import type { SystemCloud } from './systemCloudType';

const google = requireOptionalNativeModule<{
  authorize(scope: string, mayAsk: boolean): Promise<string | null>;
  clearToken(token: string): Promise<void>;
}>('DriveSignIn');

/** Play services' `CommonStatusCodes`. */
const PROBLEMS: Partial<Record<string, Problem>> = {
  STATUS_4: 'signedOut', // SIGN_IN_REQUIRED
  STATUS_5: 'signedOut', // INVALID_ACCOUNT
  STATUS_7: 'unreachable', // NETWORK_ERROR
  STATUS_10: 'unregistered', // DEVELOPER_ERROR
  STATUS_15: 'unreachable', // TIMEOUT
  STATUS_16: 'signedOut', // CANCELED
  STATUS_17: 'noPlayServices', // API_NOT_CONNECTED
};

function fail({ code = '', message }: Error & { code?: string }): never {
  // An unknown signing key can also come as an internal error, which only its text explains.
  throw new SyncError(/UNREGISTERED_ON_API_CONSOLE/.test(message) ? 'unregistered' : (PROBLEMS[code] ?? 'refused'));
}

export const systemCloud: SystemCloud | null = google && {
  provider: 'drive',
  open: () =>
    driveCloud(http, {
      accessToken: () => google.authorize(DRIVE_SCOPE, false).catch(fail),
      discardToken: (token) => google.clearToken(token).catch(fail),
    }),
  signIn: async () => void (await google.authorize(DRIVE_SCOPE, true).catch(fail)),
};
