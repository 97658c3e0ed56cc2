import { parseArgs } from 'node:util';
import { createServer } from '@gut-diary/server/server';
import { settingsFrom } from '@gut-diary/server/settings';
import { explainingSetup, migrationsFolder } from './groupServer';
import { UsageError } from './usageError';
import { webApp } from './webApp';

/** A call that hangs must not keep the old process alive through a deployment. */
const SHUTDOWN_MS = 10_000;

export default explainingSetup(async (args) => {
  parseArgs({ args });
  const settings = settingsFrom(process.env);
  const { server } = await createServer({ settings, migrationsFolder });
  await server.register(webApp);

  const { host, port } = settings;
  const address = await server.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await server.close();
    throw error.code === 'EADDRINUSE' ? new UsageError(`Port ${port} is in use. Set PORT to another.`) : error;
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_MS).unref();
      void server.close();
    });
  }
  console.log(`Gut Diary is at ${address}`);
});
