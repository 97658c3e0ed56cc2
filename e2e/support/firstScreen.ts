import { gzipSync } from 'node:zlib';
import { button, openApp } from './app';

/** Opens Home on a new device, and gives the gzipped KB of all the scripts that it fetched, the database's worker included. */
export async function firstScreenKb(page) {
  const scripts = new Set();
  page
    .context()
    .on('request', (request) => /\.m?js$/.test(new URL(request.url()).pathname) && scripts.add(request.url()));
  await openApp(page);
  await button(page, 'Log').waitFor();
  await page.waitForLoadState('networkidle');
  const bodies = await Promise.all([...scripts].map(async (url) => (await page.request.get(url)).body()));
  return bodies.reduce((sum, body) => sum + gzipSync(body).length, 0) / 1000;
}
