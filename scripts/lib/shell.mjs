import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const environment = () => ({
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...process.env,
  PATH: [join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(delimiter),
});

/** Runs a command with the project's tools on its PATH, and ends this process if it fails. */
export function run(command, args = [], { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    shell: process.platform === 'win32' && command !== process.execPath,
    env: { ...environment(), ...env },
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Standard output belongs to the commands that print results. */
export const QUIET = { stdio: ['ignore', 2, 2] };

export const announce = (step) => console.error(`\n▸ ${step}`);
