import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { PASSWORD, USER } from './rclone';

const APACHE = '/usr/sbin/apache2';
const MODULES = 'mpm_event alias dav dav_fs auth_basic auth_digest authn_core authn_file authz_core authz_user';

/** Its disk is a real one of 256 KB, which only root can mount. */
export const hasApache = existsSync(APACHE) && process.getuid() === 0;

async function freePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

const folder = (root, name, type) => `
<Directory ${root}/disk/${name}>
  Dav On
  AuthType ${type}
  AuthName "My files"
  AuthUserFile ${root}/${type}
  Require valid-user
</Directory>`;

/** Debian's Apache with mod_dav on a free loopback port. It serves /basic/ and /digest/, with `more` in its settings. */
export async function startApache(more) {
  const root = mkdtempSync(join(tmpdir(), 'gut-diary-apache-'));
  const host = `127.0.0.1:${await freePort()}`;
  const hash = (kind, text, encoding) => createHash(kind).update(text).digest(encoding);
  chmodSync(root, 0o777);
  mkdirSync(join(root, 'disk'));
  writeFileSync(join(root, 'Basic'), `${USER}:{SHA}${hash('sha1', PASSWORD, 'base64')}\n`);
  writeFileSync(join(root, 'Digest'), `${USER}:My files:${hash('md5', `${USER}:My files:${PASSWORD}`, 'hex')}\n`);
  const modules = MODULES.split(' ').map((name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`);
  const settings = `${modules.join('\n')}
ServerName ${host}
Listen ${host}
User www-data
Group www-data
PidFile pid
DefaultRuntimeDir ${root}
ErrorLog errors
DavLockDB locks
DocumentRoot disk
${folder(root, 'basic', 'Basic')}
${folder(root, 'digest', 'Digest')}
${more}`;
  writeFileSync(join(root, 'settings'), settings);

  // The mount is the server's own, and goes when it does. It is detached because it signals its whole group on stopping.
  const script = `mount -t tmpfs -o size=256k tmpfs disk && mkdir -m 777 disk/basic disk/digest &&
    exec ${APACHE} -d "$PWD" -f settings -D FOREGROUND`;
  const server = spawn('unshare', ['--mount', 'sh', '-c', script], { cwd: root, stdio: 'inherit', detached: true });
  const exited = once(server, 'exit');
  const address = `http://${host}/`;
  process.once('exit', () => server.kill());
  while (!(await fetch(address).catch(() => setTimeout(100))))
    if (server.exitCode !== null) throw new Error('Apache did not start');
  return {
    address,
    async stop() {
      server.kill();
      await exited;
      rmSync(root, { recursive: true });
    },
  };
}
