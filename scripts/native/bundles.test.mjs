import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { APP } from '../lib/buildWeb.mjs';
import { QUIET, ROOT, run } from '../lib/shell.mjs';
import { filesIn, read } from './files.mjs';
import { HARMLESS } from './harmless.mjs';
import { missingByOwner, missingUses } from './hermes.mjs';

const OUTPUT = join(ROOT, '.build/native/bundles');
const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);

// As JavaScript first, so that one run of Metro serves both the search below and the compiler.
const options = ['--no-bytecode', '--no-minify', '--source-maps', '--output-dir', OUTPUT];
run('expo', ['export', '--platform', 'ios', '--platform', 'android', ...options], { cwd: APP, ...QUIET });

test('the search finds what Hermes lacks, and excuses local names and tested ones', () => {
  const names = (code) => missingUses(code).map(({ name }) => name);
  assert.deepEqual(names('crypto.x(); new Intl.PluralRules(); [].toSorted(); new TextDecoder("ascii")'), [
    'crypto',
    'Intl.PluralRules',
    'toSorted',
    'TextDecoder(label)',
  ]);
  assert.deepEqual(names('(crypto) => crypto; typeof Buffer === "function" && Buffer.from(); new TextDecoder()'), []);
});

for (const platform of ['ios', 'android']) {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  const [name] = filesIn(folder, /\.js$/);
  const bundle = join(folder, name);

  test(`${platform}: the app and its libraries need nothing that Hermes and Expo lack`, () => {
    const missing = missingByOwner(read(bundle), read(`${bundle}.map`));
    assert.deepEqual(
      missing.filter((use) => !HARMLESS.includes(use)),
      [],
    );
  });

  test(`${platform}: it compiles to Hermes bytecode, with the store and without the test purchase`, () => {
    execFileSync(HERMESC, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);
    const bytecode = readFileSync(`${bundle}.hbc`);
    assert.ok(bytecode.includes('storeProvider'));
    assert.ok(!bytecode.includes('localProvider'));
  });
}
