import { resolve } from 'node:path';
import * as z from 'zod';

/** A problem that the operator can put right. */
export class SetupError extends Error {}

const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])], {
  error: 'expected addresses, ranges such as 10.0.0.0/8, loopback, linklocal or uniquelocal',
});

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.string().optional(),
  CONTACT_EMAIL: z.email().default('groups@example.com'),
  TRUST_PROXY: list.pipe(z.array(proxy)).default([]),
  CORS_ORIGINS: list.pipe(z.array(z.url())).default([]),
  MAX_SOCKETS: z.coerce.number().int().positive().default(10_000),
  MAX_SOCKETS_AN_ADDRESS: z.coerce.number().int().positive().default(500),
});

const NEEDED_IN_PRODUCTION = {
  DATABASE_URL: 'the embedded database does not flush to disk, so a power cut could lose posts',
  CONTACT_EMAIL: 'members must be able to reach whoever reviews reports',
};

export type Settings = ReturnType<typeof settingsFrom>;

export function settingsFrom(env: Record<string, string | undefined>) {
  for (const [name, reason] of Object.entries(NEEDED_IN_PRODUCTION)) {
    if (env.NODE_ENV === 'production' && !env[name]) throw new SetupError(`Production needs ${name}: ${reason}.`);
  }
  const { data, error } = environment.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (error) throw new SetupError(error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    contact: data.CONTACT_EMAIL,
    trustedProxies: data.TRUST_PROXY,
    corsOrigins: data.CORS_ORIGINS,
    maxSockets: data.MAX_SOCKETS,
    maxSocketsAnAddress: data.MAX_SOCKETS_AN_ADDRESS,
  };
}
