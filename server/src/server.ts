import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { API_ROOT } from '@gut-diary/core/groups/endpoints';
import { Refusal } from '@gut-diary/core/groups/refusal';
import { MINUTE_MS } from '@gut-diary/core/time/moment';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Db } from './db/store';
import { storeFor } from './db/storeFor';
import { answerError } from './errors';
import type { Services } from './handlers/handler';
import { Hub } from './live/hub';
import { liveFeed } from './live/socket';
import { forgetEndedWindows } from './rateLimits';
import { addRoutes } from './routes';
import type { Settings } from './settings';

const MAX_BODY_BYTES = 16 * 1024;

interface Options {
  settings: Settings;
  migrationsFolder: string;
  now?: () => Date;
  log?: { write(line: string): void };
}

async function api(server: FastifyInstance, services: Services): Promise<void> {
  server.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(answerError).setNotFoundHandler(() => Promise.reject(new Refusal('not_found')));
  server.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  // Many clients label every call as JSON, also those with no body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? void parseJson(request, text, done) : done(null),
  );

  const origin = services.settings.corsOrigins;
  if (origin.length)
    await server.register(cors, { origin, methods: ['GET', 'POST', 'PUT', 'DELETE'], exposedHeaders: ['date'] });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gut Diary groups', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
  await liveFeed(server, services);
  addRoutes(server, services);
}

/** The group server, not yet listening. Closing it finishes the calls under way, then closes the database. */
export async function createServer({ settings, migrationsFolder, now = () => new Date(), log }: Options) {
  const store = await storeFor(settings, migrationsFolder);
  const hub = new Hub();
  let opening: Promise<Db> | undefined;
  const database = () => (opening ??= store.open(hub));
  // The embedded database takes seconds and much memory, so it opens only when groups are first used.
  if (settings.databaseUrl) await database();

  const server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    trustProxy: settings.trustedProxies.length ? settings.trustedProxies : false,
    // Failures only: a log of requests would say who is in which group, and when they are awake.
    logger: { level: 'error', stream: log ?? process.stderr },
  });
  // A failure here shows in the health check, and the next round tries again.
  const sweep = () => void opening?.then((db) => forgetEndedWindows(db, now())).catch(() => undefined);
  const sweeping = setInterval(sweep, 10 * MINUTE_MS).unref();
  server.addHook('onClose', async () => {
    clearInterval(sweeping);
    await opening?.catch(() => undefined);
    await store.close();
  });

  await server.register((scope) => api(scope, { database, hub, settings, now }), { prefix: API_ROOT });
  return { server, database };
}
