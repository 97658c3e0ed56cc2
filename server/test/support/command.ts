import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { bundle } from '../../../scripts/lib/bundle.mjs';
import { ROOT } from '../../../scripts/lib/shell.mjs';
import { migrationsFolder } from './server';

/** Builds `gut-diary` into a folder of its own, since other tests may be rebuilding dist. */
export async function buildCommand(name) {
  const folder = join(ROOT, '.build', name);
  await bundle('cli/src/main.ts', { outdir: join(folder, 'cli'), splitting: true, loader: { '.ttf': 'binary' } });
  cpSync(migrationsFolder, join(folder, 'migrations'), { recursive: true });
  mkdirSync(join(folder, 'web'), { recursive: true });
  const main = join(folder, 'cli/main.mjs');
  const started = [];

  return {
    run: (env, ...args) =>
      new Promise((resolve) =>
        execFile(process.execPath, [main, ...args], { env: { PORT: '0', ...env } }, (error, stdout, stderr) =>
          resolve({ code: error?.code ?? 0, stdout, stderr }),
        ),
      ),

    async serve(env) {
      const child = spawn(process.execPath, [main, 'serve'], { env: { PORT: '0', ...env } });
      let errors = '';
      child.stderr.on('data', (data) => (errors += data));
      const exited = once(child, 'exit');
      const stop = async (signal) => (child.kill(signal), (await exited)[0]);
      started.push(stop);
      const [line] = await Promise.race([once(child.stdout, 'data'), exited]);
      const origin = /http:\S+/.exec(String(line))?.[0];
      if (!origin) throw new Error(`The server did not start: ${errors}`);
      return { origin, stop };
    },

    stopAll: () => Promise.all(started.splice(0).map((stop) => stop('SIGKILL'))),
    remove: () => rmSync(folder, { recursive: true }),
  };
}
