import { base64 } from '@scure/base';
import { strToU8 } from 'fflate';
import { SyncError } from '../cloud';
import { digestSigner, type Signer } from './digest';
import { isOk, send, type Http, type HttpReply } from './http';

/** Node, browsers and Expo all have it. */
declare const URL: new (url: string, base?: string) => Record<'href' | 'origin' | 'pathname' | 'search', string>;

export interface WebDavLogin {
  /** As `readAddress` gives it. */
  address: string;
  user: string;
  password: string;
}

const MAX_REDIRECTS = 5;

/** 303 asks for a GET, whose success would pass for that of a save. */
const isRedirect = ({ status }: HttpReply, method: string) =>
  [301, 302, 307, 308].includes(status) || (status === 303 && method === 'GET');

const endsWithPath = (url: string, path: string) => url.endsWith(path) || `${url}/`.endsWith(path);

function resolve(location: string, url: string) {
  try {
    return new URL(location, url);
  } catch {
    throw new SyncError('moved');
  }
}

function targetOf(url: string): string {
  const { pathname, search } = new URL(url);
  return pathname + search;
}

/**
 * Signs requests with Basic or Digest, and follows redirects itself: iOS would drop the signature, and a Digest one is
 * for a single path. Only the address's own scheme, host and port ever get the password.
 */
export function createWebDavApi(http: Http, { address, user, password }: WebDavLogin) {
  const basic = `Basic ${base64.encode(strToU8(`${user}:${password}`))}`;
  let digest: Signer | undefined;
  let base = address;

  return async function call(method: string, path: string, headers?: Record<string, string>, body?: Uint8Array) {
    const request = (url: string, signature?: { authorization: string }) =>
      send(http, { method, url, headers: { ...signature, ...headers }, body, redirect: 'manual' });

    async function signed(url: string, mayRenew = true): Promise<HttpReply> {
      const reply = await request(url, { authorization: digest?.(method, targetOf(url)) ?? basic });
      const challenges = reply.status === 401 && reply.headers['www-authenticate'];
      if (!challenges || !mayRenew || (!digest && /(^|,)\s*basic\b/i.test(challenges))) return reply;
      digest = digestSigner(challenges, user, password);
      if (!digest) throw new SyncError('signInMethod');
      return signed(url, false);
    }

    let [url, isHome] = [base + path, true];
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      const reply = await (isHome ? signed(url) : request(url));
      const { location } = reply.headers;
      if (!location || !isRedirect(reply, method)) {
        if (!isHome && !isOk(reply) && reply.status < 500) break;
        if (reply.status === 207 && url.endsWith(path)) base = url.slice(0, url.length - path.length);
        return reply;
      }
      const next = resolve(location, url);
      [url, isHome] = [next.href, isHome && next.origin === new URL(address).origin];
      // Some servers hand out files from another host, under an address that needs no password. All else must keep its
      // path: a DELETE that was sent on to a folder would take the folder.
      const isSafe = method === 'GET' ? isHome || url.startsWith('https:') : isHome && endsWithPath(url, path);
      if (!isSafe) break;
    }
    throw new SyncError('moved');
  };
}
