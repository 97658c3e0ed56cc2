import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { announce, QUIET, ROOT, run } from './shell.mjs';
import { whenStale } from './stale.mjs';

export const APP = join(ROOT, 'app');
const OUTPUT = join(ROOT, 'dist/web');

async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: OUTPUT,
    globPatterns: ['**/*'],
    // Expo keeps packages' assets under a folder named node_modules, which the default would skip.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    swDest: join(OUTPUT, 'service-worker.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/v1\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

/** Once here, so that the server never spends time on it. */
function compress() {
  for (const name of readdirSync(OUTPUT, { recursive: true }).filter((path) => /\.(js|wasm|ttf)$/.test(path)))
    writeFileSync(join(OUTPUT, `${name}.gz`), gzipSync(readFileSync(join(OUTPUT, name))));
}

export function buildWeb() {
  const inputs = [
    'package-lock.json',
    'core/src',
    'core/locales',
    'app/src',
    'app/public',
    'app/web',
    'app/assets',
    'app/app.config.ts',
    'app/babel.config.js',
    'app/metro.config.js',
    'app/metro.transformer.js',
  ];
  const settings = JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')));
  return whenStale({ stamp: 'dist/.web-built', inputs, settings }, async () => {
    announce('Building the app (a minute or two the first time)');
    rmSync(OUTPUT, { recursive: true, force: true });
    run('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT], { cwd: APP, ...QUIET });
    await writeServiceWorker();
    compress();
  });
}
