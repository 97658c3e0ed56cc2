import { isRefusal, Refusal } from '@gut-diary/core/groups/refusal';
import { renewal } from '@gut-diary/core/groups/requests';
import { MINUTE_MS } from '@gut-diary/core/time/moment';
import type { FastifyRequest, RouteShorthandOptions } from 'fastify';
import { tokenOf } from './access';
import type { Services } from './handlers/handler';
import { networkOf, TooOften } from './rateLimits';
import { sharedLookup, type SecretKind } from './sharedLookup';

export const WRONG_SECRETS_A_MINUTE = 600;

const secretOf = (kind: SecretKind, request: FastifyRequest) =>
  kind === 'token' ? tokenOf(request) : renewal.safeParse(request.body).data?.renewal_secret;

/**
 * Hooks for the routes that take a secret. Each instance counts in memory. Past the limit, a call gets no query of its
 * own until a shared one has found its secret: a whole hospital can be behind the address.
 */
export function wrongSecretLimit(services: Services) {
  const standingOf = sharedLookup(services);
  const counts = new Map<string, number>();
  let endsAt = 0;
  return (kind: SecretKind): Pick<RouteShorthandOptions, 'preValidation' | 'onError'> => ({
    async preValidation(request) {
      const time = services.now().getTime();
      if (time >= endsAt) {
        counts.clear();
        endsAt = time + MINUTE_MS;
      }
      if ((counts.get(networkOf(request.ip)) ?? 0) < WRONG_SECRETS_A_MINUTE) return;

      const secondsLeft = Math.ceil((endsAt - time) / 1000);
      const secret = secretOf(kind, request);
      const standing = secret ? await standingOf(kind, secret) : 'unknown';
      if (standing === 'unknown') throw new TooOften(secondsLeft);
      // This answer makes the app renew its token.
      if (standing === 'expired') throw new Refusal('unauthorised');
    },
    async onError(request, _reply, error) {
      const network = networkOf(request.ip);
      if (isRefusal(error, 'unauthorised')) counts.set(network, (counts.get(network) ?? 0) + 1);
    },
  });
}
