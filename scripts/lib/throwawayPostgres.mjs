import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const NOBODY = 65534;

function findBinaries() {
  const candidates = process.env.PG_BIN
    ? [process.env.PG_BIN]
    : [...process.env.PATH.split(delimiter), spawnSync('pg_config', ['--bindir']).stdout?.toString().trim()];
  const found = candidates.find((path) => path && ['initdb', 'pg_ctl'].every((name) => existsSync(join(path, name))));
  if (!found) throw new Error('PostgreSQL was not found. Install it, or set PG_BIN to the folder that holds initdb.');
  return found;
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a PostgreSQL of its own on loopback, with default durability. It is deleted by `remove`, or on exit. */
export async function throwawayPostgres() {
  const binaries = findBinaries();
  const folder = mkdtempSync(join(tmpdir(), 'gut-diary-postgres-'));
  const [data, password, port] = [join(folder, 'data'), randomUUID(), await freePort()];
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (user.uid) chownSync(folder, NOBODY, NOBODY);
  const call = (name, ...args) =>
    execFileSync(join(binaries, name), ['-D', data, ...args], { cwd: folder, stdio: ['ignore', 'ignore', 2], ...user });

  const options = `-h 127.0.0.1 -p ${port} -c unix_socket_directories=''`;
  const start = () => call('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', options);
  const crash = () => call('pg_ctl', 'stop', '--wait', '-m', 'immediate');
  function remove() {
    if (existsSync(join(data, 'postmaster.pid'))) crash();
    rmSync(folder, { recursive: true, force: true });
  }
  process.once('exit', remove).once('SIGINT', () => process.exit(130));

  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  call(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'scram-sha-256',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  start();
  return { url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`, start, crash, remove };
}
