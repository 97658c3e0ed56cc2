import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SetupError } from '../settings';
import { CHANNEL, type Db, type Listener, type Store } from './store';

const MIGRATION_LOCK = 0x677574;
const RECONNECT_MS = 500;
const PROBE_MS = 10_000;

/** A lost connection also fails its queries, which is where it is handled. Unheard, it would end the process. */
const ignore = () => undefined;

async function migrateInTurn(config: pg.ClientConfig, migrationsFolder: string): Promise<void> {
  const client = new pg.Client(config).on('error', ignore);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`The database at DATABASE_URL cannot be reached: ${error.message || error.code}`);
  });
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    await client.end();
  }
}

/** Hears events until `stop`, connecting again whenever the database goes away. */
async function listen(config: pg.ClientConfig, listener: Listener, stop: AbortSignal, onFirstTry: () => void) {
  while (!stop.aborted) {
    const client = new pg.Client({ ...config, query_timeout: PROBE_MS }).on('error', ignore);
    // A connection that died in silence fails only when used.
    const probe = setInterval(() => void client.query('SELECT 1').catch(() => client.end()), PROBE_MS);
    try {
      await client.connect();
      client.on('notification', ({ payload = '' }) => listener.hear(payload));
      await client.query(`LISTEN ${CHANNEL}`);
      listener.setListening(true);
      onFirstTry();
      await once(client, 'end', { signal: stop });
    } catch {
      onFirstTry();
    }
    clearInterval(probe);
    listener.setListening(false);
    await client.end();
    await sleep(RECONNECT_MS, undefined, { signal: stop }).catch(ignore);
  }
}

export function postgresStore(connectionString: string, migrationsFolder: string): Store {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool({ ...config, max: 10, statement_timeout: 30_000, query_timeout: 35_000 });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const stop = new AbortController();
  let listening: Promise<void> | undefined;

  // drizzle's own never gives the connection back when BEGIN fails, so a few restarts would empty the pool.
  const transaction: Db['transaction'] = async (work) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client }).transaction(work);
    } finally {
      client.release();
    }
  };

  return {
    async open(listener) {
      await migrateInTurn(config, migrationsFolder);
      if (listener) await new Promise<void>((tried) => (listening = listen(config, listener, stop.signal, tried)));
      return Object.assign(drizzle({ client: pool }), { transaction });
    },
    async close() {
      stop.abort();
      await Promise.all([listening, pool.end()]);
    },
  };
}
