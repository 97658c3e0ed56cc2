import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the web build, which lies beside the bundled command. */
export async function webApp(server: FastifyInstance): Promise<void> {
  await server.register(fastifyStatic, { root: fileURLToPath(new URL('../web', import.meta.url)), wildcard: false });
  // The app routes pages itself; a missing script or API call must stay a 404.
  server.get('/*', (request, reply) =>
    request.headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.callNotFound(),
  );
}
