import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { bundle } from './bundle.mjs';
import { ROOT } from './shell.mjs';
import { whenStale } from './stale.mjs';

export const CLI = join(ROOT, 'dist/cli/main.mjs');

const MIGRATIONS = 'server/migrations';

export const buildCli = () =>
  whenStale(
    {
      stamp: 'dist/cli/.built',
      inputs: ['package-lock.json', 'core/src', 'core/locales', 'cli/src', 'server/src', MIGRATIONS],
    },
    async () => {
      rmSync(join(ROOT, 'dist/cli'), { recursive: true, force: true });
      await bundle('cli/src/main.ts', { outdir: 'dist/cli', splitting: true, loader: { '.ttf': 'binary' } });
      cpSync(join(ROOT, MIGRATIONS), join(ROOT, 'dist/migrations'), { recursive: true });
    },
  );
