import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { PASSWORD, startRclone, USER } from '../../core/test/sync/support/rclone';
import { button } from './app';

const CORS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'retry-after',
  'access-control-allow-methods': 'GET, PUT, DELETE, MKCOL, PROPFIND',
  'access-control-allow-headers': 'authorization, content-type, depth',
};

/** rclone behind a proxy that adds the CORS headers which it lacks. Set `down`, `full` or `busy` to make it fail. */
export async function startWebDav() {
  const rclone = await startRclone();
  const proxy = createServer(async (request, response) => {
    const { method, headers, url } = request;
    await webdav.held;
    if (webdav.down) return request.destroy();
    if (method === 'OPTIONS') return response.writeHead(204, CORS).end();
    if (webdav.busy) return response.writeHead(429, { ...CORS, 'retry-after': '600' }).end();
    if (method === 'PUT' && webdav.full) return response.writeHead(507, CORS).end();
    const upstream = forward(rclone.address, { method, headers, path: url }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, { ...reply.headers, ...CORS })),
    );
    request.pipe(upstream.on('error', () => response.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const webdav = {
    down: false,
    full: false,
    busy: false,
    /** No request is answered before this promise is. */
    held: null,
    address: `http://127.0.0.1:${proxy.address().port}/`,
    addressWithoutCors: rclone.address,
    files: rclone.files,
    async stop() {
      proxy.close().closeAllConnections();
      await rclone.stop();
    },
  };
  return webdav;
}

export async function signIn(page, address, password = PASSWORD) {
  await page.getByLabel('Server address').fill(address);
  await page.getByLabel('User name').fill(USER);
  await page.getByLabel('Password').fill(password);
  await button(page, 'Connect').click();
}
