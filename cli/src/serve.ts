import Fastify from 'fastify';
import { webApp } from './webApp';

export default async function serve(): Promise<void> {
  const server = Fastify();
  await server.register(webApp);
  const address = await server.listen({ host: '127.0.0.1', port: Number(process.env.PORT ?? 8080) });
  console.log(`Gut Diary is at ${address}`);
}
