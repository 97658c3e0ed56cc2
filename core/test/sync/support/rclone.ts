import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const USER = 'diarist';
export const PASSWORD = 'pässword: with spaces';

/** A real WebDAV server on a free loopback port, serving a temporary folder. */
export async function startRclone() {
  const root = mkdtempSync(join(tmpdir(), 'gut-diary-webdav-'));
  const flags = ['--addr=127.0.0.1:0', `--user=${USER}`, `--pass=${PASSWORD}`, '--config=/dev/null'];
  // Without a cache of the folder, it sees at once what a test does to the files.
  const server = spawn('rclone', ['serve', 'webdav', root, ...flags, '--dir-cache-time=0s']);
  const address = await new Promise((started, failed) => {
    let output = '';
    server.on('error', () => failed(new Error('These tests need rclone on PATH')));
    server.on('exit', () => failed(new Error(`rclone stopped: ${output}`)));
    server.stderr.on('data', (text) => {
      const [url] = /http:\/\/127\.0\.0\.1:\d+\//.exec((output += text)) ?? [];
      if (url) started(url);
    });
  });
  return {
    root,
    address,
    files: () =>
      readdirSync(root, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name)),
    async stop() {
      server.kill();
      await once(server, 'exit');
      rmSync(root, { recursive: true });
    },
  };
}
