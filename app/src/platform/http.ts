import { SyncError, type Problem } from '@gut-diary/core/sync/cloud';
import type { Http } from '@gut-diary/core/sync/clouds/http';
import { isConnected } from './connection';
import { wholeBody } from './wholeBody';

const TIMEOUT_MS = 60_000;

// Expo passes on only an error's text: Android's names the exception, and iOS's is in the app's language.
const NO_SUCH_HOST = /UnknownHostException|hostname could not be found/;
const INSECURE = /certificate|CertPath|SSLPeerUnverified|Chain validation failed|(SSL|TLS) error/i;

async function causeOf(error: unknown): Promise<Problem> {
  // With no network, Android finds no host at all.
  if (NO_SUCH_HOST.test(String(error))) return (await isConnected()) ? 'noSuchHost' : 'unreachable';
  return INSECURE.test(String(error)) ? 'insecure' : 'unreachable';
}

export const http: Http = async ({ method, url, headers, body, redirect }) => {
  // A browser will not say where a redirect leads, except by following it. It drops the password at another site.
  const mustFollow = redirect === 'manual' && process.env.EXPO_OS === 'web';
  const response = await fetch(url, {
    method,
    headers,
    body: body as Uint8Array<ArrayBuffer> | undefined,
    redirect: mustFollow ? 'follow' : redirect,
    // No cookies, and no password dialogue of the browser's own.
    credentials: 'omit',
    cache: 'no-store',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(async (error: unknown) => {
    throw new SyncError(await causeOf(error));
  });
  if (mustFollow && response.redirected && !(method === 'GET' && response.ok))
    return { status: 307, headers: { location: response.url }, body: new Uint8Array() };
  return { status: response.status, headers: Object.fromEntries(response.headers), body: await wholeBody(response) };
};
