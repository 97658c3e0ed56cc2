import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** These names change with their content, so a browser need never ask for one twice. */
const HASHED = /[-.][0-9a-f]{32}\./;

/** Serves the web build, which lies beside the bundled command. */
export async function webApp(server: FastifyInstance): Promise<void> {
  await server.register(fastifyStatic, {
    root: fileURLToPath(new URL('../web', import.meta.url)),
    wildcard: false,
    preCompressed: true,
    setHeaders(reply, path) {
      if (HASHED.test(basename(path))) reply.header('cache-control', 'public, max-age=31536000, immutable');
    },
  });
  // The app routes pages itself; a missing script or API call must stay a 404.
  server.get('/*', (request, reply) =>
    request.headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.callNotFound(),
  );
}
