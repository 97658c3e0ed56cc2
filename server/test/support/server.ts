import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { getTableName, is, Table } from 'drizzle-orm';
import pg from 'pg';
import * as schema from '../../src/db/schema';
import { createServer } from '../../src/server';
import { settingsFrom } from '../../src/settings';

export const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** The settings of an empty database: PostgreSQL under `npm run test:postgres`, else the embedded one. */
export async function emptyDatabase() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'gut-diary-server-'));
  const remove = () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (!process.env.TEST_DATABASE_URL) return { env: { DATA_DIR }, remove };

  const url = new URL(process.env.TEST_DATABASE_URL);
  const admin = new pg.Client(url.href);
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  await admin.connect();
  await admin.query(`CREATE DATABASE ${url.pathname.slice(1)}`);
  await admin.end();
  return { env: { DATA_DIR, DATABASE_URL: url.href }, remove };
}

/** A server in this process, whose clock stands still until it is moved. */
export async function startServer(env = {}) {
  const empty = await emptyDatabase();
  const settings = settingsFrom({ ...empty.env, ...env });
  const logged = [];
  let time = Date.parse('2025-03-02T09:14:00Z');
  const log = { write: (line) => logged.push(line) };
  const { server, database } = await createServer({ settings, migrationsFolder, now: () => new Date(time), log });
  const db = await database();
  const tables = Object.values(schema).filter((table) => is(table, Table));
  return {
    origin: await server.listen({ host: '127.0.0.1', port: 0 }),
    settings,
    db,
    logged,
    advance: (ms) => (time += ms),
    /** Every stored row, as text. */
    async dump() {
      const rows = await Promise.all(tables.map(async (table) => [getTableName(table), await db.select().from(table)]));
      return JSON.stringify(rows);
    },
    async close() {
      await server.close();
      empty.remove();
    },
  };
}
