import type { Http } from '@gut-diary/core/sync/clouds/http';

const TIMEOUT_MS = 60_000;

export const http: Http = async ({ method, url, headers, body }) => {
  const response = await fetch(url, {
    method,
    headers,
    body: body as Uint8Array<ArrayBuffer> | undefined,
    // No cookies, and no password dialogue of the browser's own.
    credentials: 'omit',
    cache: 'no-store',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return {
    status: response.status,
    retryAfter: response.headers.get('retry-after'),
    body: new Uint8Array(await response.arrayBuffer()),
  };
};
