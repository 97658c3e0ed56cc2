import { isRefusal } from '@gut-diary/core/groups/refusal';
import { MINUTE_MS } from '@gut-diary/core/time/moment';
import type { RouteShorthandOptions } from 'fastify';
import { networkOf, TooOften } from './rateLimits';

export const WRONG_SECRETS_A_MINUTE = 600;

/** Hooks for the routes that take a secret. Each instance counts in memory, so that a refusal costs no query. */
export function wrongSecretLimit(now: () => Date): Pick<RouteShorthandOptions, 'onRequest' | 'onError'> {
  const counts = new Map<string, number>();
  let endsAt = 0;
  return {
    async onRequest(request) {
      const time = now().getTime();
      if (time >= endsAt) {
        counts.clear();
        endsAt = time + MINUTE_MS;
      }
      if ((counts.get(networkOf(request.ip)) ?? 0) >= WRONG_SECRETS_A_MINUTE)
        throw new TooOften(Math.ceil((endsAt - time) / 1000));
    },
    async onError(request, _reply, error) {
      const network = networkOf(request.ip);
      if (isRefusal(error, 'unauthorised')) counts.set(network, (counts.get(network) ?? 0) + 1);
    },
  };
}
