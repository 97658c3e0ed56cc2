import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { APP } from '../lib/buildWeb.mjs';
import { QUIET, ROOT, run } from '../lib/shell.mjs';

/** Prebuild writes beside its sources, so it runs on a copy. */
export const PROJECT = join(ROOT, '.build/native/project');

const INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

export const BUILD_NUMBER = '42';

/** As EAS would run it. */
const ENVIRONMENT = { CI: '1', EAS_BUILD: 'true', EAS_BUILD_IOS_BUILD_NUMBER: BUILD_NUMBER, EXPO_PUBLIC_ICLOUD: '' };

export function prebuild() {
  rmSync(PROJECT, { recursive: true, force: true });
  for (const input of INPUTS) cpSync(join(APP, input), join(PROJECT, input), { recursive: true });
  run('expo', ['prebuild', '--no-install'], { cwd: PROJECT, env: ENVIRONMENT, ...QUIET });
}

/** Runs one of Expo's own commands in the project, and reads its answer. */
export const ask = (command, args, env) =>
  JSON.parse(
    execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin', command), ...args, '--json'], {
      cwd: PROJECT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
      stdio: ['ignore', 'pipe', 'ignore'],
    }),
  );
