import {
  ENDPOINTS,
  PATH_PARAMETERS,
  routeOf,
  type Endpoint,
  type EndpointName,
} from '@gut-diary/core/groups/endpoints';
import { Refusal } from '@gut-diary/core/groups/refusal';
import { nothing } from '@gut-diary/core/groups/requests';
import { done, refusal } from '@gut-diary/core/groups/responses';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { callerWith, isSubscribed, lockGroup, requireMembership, tokenOf, type Caller } from './access';
import type { Db } from './db/store';
import { handlers } from './handlers';
import type { Context, Services } from './handlers/handler';
import { faultMessage } from './messages';
import { networkOf, spend, type LimitName } from './rateLimits';
import { wrongSecretLimit } from './wrongSecrets';

const OWN_LIMITS: Partial<Record<EndpointName, LimitName>> = { addPost: 'posts', report: 'reports' };

function schemaOf(name: EndpointName, endpoint: Endpoint) {
  const { method, path } = routeOf(endpoint);
  const parameters = Object.entries(PATH_PARAMETERS).filter(([key]) => path.includes(`:${key}`));
  const answer = endpoint.response ?? done;
  return {
    operationId: name,
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}${endpoint.premium ? ', with a subscription' : ''}.`,
    security: endpoint.access === 'anyone' ? [] : [{ token: [] }],
    params: z.object(Object.fromEntries(parameters)),
    querystring: endpoint.query ?? z.strictObject({}),
    ...(method !== 'GET' && { body: endpoint.body ?? nothing }),
    response: { 200: answer, ...(endpoint.creates && { 201: answer }), '4xx': refusal, '5xx': refusal },
  };
}

async function identify(name: EndpointName, request: FastifyRequest, db: Db, now: Date): Promise<Caller> {
  const me = await callerWith(db, tokenOf(request), now);
  // Neither a ban nor the member's own limit stands in the way of being erased.
  if (name === 'eraseMe') return me;
  if (me.banned) throw new Refusal('banned');
  await spend(db, OWN_LIMITS[name] ?? 'calls', me.id, now);
  return me;
}

/** Every call passes these guards, so a handler cannot forget one. */
async function answer(name: EndpointName, services: Services, request: FastifyRequest, reply: FastifyReply) {
  const { access, premium, creates }: Endpoint = ENDPOINTS[name];
  const [db, now] = [await services.database(), services.now()];
  const me = access === 'anyone' ? null : await identify(name, request, db, now);
  if (request.validationError) throw new Refusal('invalid', { message: request.validationError.message });

  reply.code(creates ? 201 : 200);
  const context: Context = { ...services, db, now, network: networkOf(request.ip), repeated: () => reply.code(200) };
  const path = request.params as { id: string };
  const handle = (granted: object) => {
    if (premium && !(me && isSubscribed(me, now))) throw new Refusal('subscription_required');
    return handlers[name]({ ...context, me, path, body: request.body, query: request.query, ...granted } as never);
  };
  if (!me || access === 'token') return handle({});

  const inGroup = async (db: Db) => {
    const membership = await requireMembership(db, path.id, me.id);
    if (access === 'owner' && membership.role !== 'owner') throw new Refusal('owner_only');
    return handle({ db, membership });
  };
  // A post needs no lock: its foreign key stops one that a removal has overtaken.
  if (request.method === 'GET' || name === 'addPost') return inGroup(db);
  return db.transaction(async (tx) => {
    await lockGroup(tx, path.id);
    return inGroup(tx);
  });
}

export function addRoutes(server: FastifyInstance, services: Services): void {
  const limitWrong = wrongSecretLimit(services);
  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
    const { method, path } = routeOf(ENDPOINTS[name]);
    server.route({
      ...(ENDPOINTS[name].access !== 'anyone' && limitWrong('token')),
      ...(name === 'renewToken' && limitWrong('renewal')),
      method,
      url: path,
      schema: schemaOf(name, ENDPOINTS[name]),
      attachValidation: true,
      schemaErrorFormatter: (faults, part) =>
        new Error(
          faults.map(({ instancePath, message = '' }) => `${part}${instancePath} ${faultMessage(message)}`).join(', '),
        ),
      exposeHeadRoute: false,
      handler: async (request, reply) => (await answer(name, services, request, reply)) ?? {},
    });
  }
}
