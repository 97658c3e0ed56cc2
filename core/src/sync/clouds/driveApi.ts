import { strFromU8 } from 'fflate';
import * as z from 'zod';
import { SyncError } from '../cloud';
import { failureOf, isOk, send, type Http, type HttpReply } from './http';

export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const ORIGIN = 'https://www.googleapis.com';

export interface DriveSignIn {
  /** Never shows a dialogue. Null when the user has to sign in. */
  accessToken(): Promise<string | null>;
  /** Drops a token that Drive has refused from the system's cache. */
  discardToken(token: string): Promise<void>;
}

const errorSchema = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });
const aboutSchema = z.object({ user: z.object({ permissionId: z.string() }) });

function parsed<T>(schema: z.ZodType<T>, reply: HttpReply): T | null {
  try {
    return schema.parse(JSON.parse(strFromU8(reply.body)));
  } catch {
    return null;
  }
}

/** Drive answers 403 to several things, which only the reason tells apart. */
export function driveFailure(reply: HttpReply): SyncError {
  const reason = parsed(errorSchema, reply)?.error.errors[0]?.reason ?? '';
  if (reason === 'storageQuotaExceeded') return new SyncError('full');
  if (reason === 'accessNotConfigured') return new SyncError('unregistered');
  if (reason === 'insufficientPermissions') return new SyncError('signedOut');
  return /LimitExceeded$/.test(reason) ? failureOf({ ...reply, status: 429 }) : failureOf(reply);
}

export function answer<T>(schema: z.ZodType<T>, reply: HttpReply): T {
  if (!isOk(reply)) throw driveFailure(reply);
  const value = parsed(schema, reply);
  if (value === null) throw new SyncError('refused');
  return value;
}

/** Signs requests, renews a refused token once, and keeps one sync within one account. */
export function createDriveApi(http: Http, signIn: DriveSignIn) {
  let known: { token: string; account: string } | undefined;

  const request = (token: string, method: string, path: string, upload?: { type: string; body: Uint8Array }) =>
    send(http, {
      method,
      url: ORIGIN + path,
      headers: { authorization: `Bearer ${token}`, ...(upload && { 'content-type': upload.type }) },
      body: upload?.body,
    });

  async function identify(mayRenew = true): Promise<NonNullable<typeof known>> {
    const token = await signIn.accessToken();
    if (!token) throw new SyncError('signedOut');
    if (token === known?.token) return known;
    const reply = await request(token, 'GET', '/drive/v3/about?fields=user(permissionId)');
    if (reply.status === 401 && mayRenew) {
      await signIn.discardToken(token);
      return identify(false);
    }
    return (known = { token, account: answer(aboutSchema, reply).user.permissionId });
  }

  return {
    account: async () => (await identify()).account,

    async call(method: string, path: string, upload?: { type: string; body: Uint8Array }): Promise<HttpReply> {
      const { token, account } = known ?? (await identify());
      const reply = await request(token, method, path, upload);
      if (reply.status !== 401) return reply;
      await signIn.discardToken(token);
      const renewed = await identify();
      if (renewed.account !== account) throw new SyncError('otherAccount');
      return request(renewed.token, method, path, upload);
    },
  };
}
