import assert from 'node:assert/strict';
import { basename, dirname, extname, join } from 'node:path';
import { test } from 'node:test';
import Kotlin from '@tree-sitter-grammars/tree-sitter-kotlin';
import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';
import { APP } from '../lib/buildWeb.mjs';
import { ROOT } from '../lib/shell.mjs';
import { filesIn, read, TRANSLATED } from './files.mjs';

const QUICK_LOG = join(APP, 'modules/quick-log/android/src/main');

function parse(path, text = read(path)) {
  const parser = new Parser();
  parser.setLanguage(extname(path) === '.swift' ? Swift : Kotlin);
  return parser.parse(text, null, { bufferSize: 2 * text.length + 1 }).rootNode;
}

const firstError = (node) => {
  const child = node.children.find(({ hasError, isMissing }) => hasError || isMissing);
  return child ? firstError(child) : node;
};

for (const folder of ['modules', 'plugins', 'targets'])
  for (const path of filesIn(join(APP, folder), /\.(swift|kt)$/))
    test(`${folder}/${path} parses`, () => {
      const tree = parse(join(APP, folder, path));
      assert.ok(!tree.hasError, `Syntax error on line ${firstError(tree).startPosition.row + 1}`);
    });

test('the parsers notice a missing bracket', () => {
  assert.ok(parse('a.swift', 'func a() { b(1 }').hasError);
  assert.ok(parse('a.kt', 'fun a() { b(1 }').hasError);
});

const WRITERS = {
  Swift: { path: join(APP, 'targets/_shared/Inbox.swift'), literal: 'line_string_literal', hole: /\\\((\w+).*?\)/g },
  Kotlin: {
    path: join(QUICK_LOG, 'java/expo/modules/quicklog/Inbox.kt'),
    literal: 'string_literal',
    hole: /\$\{(\w+).*?\}/g,
  },
};

for (const [language, { path, literal, hole }] of Object.entries(WRITERS))
  test(`${language}'s template for an inbox file gives the fixture`, () => {
    const fixture = read(ROOT, 'core/test/diary/inbox/entry.txt').trim();
    const template = parse(path)
      .descendantsOfType(literal)
      .find(({ text }) => text.startsWith('"{'));
    assert.equal(JSON.parse(template.text.replace(hole, (_, name) => JSON.parse(fixture)[name])), fixture);
  });

test('every resource that the Android surfaces name exists', () => {
  const defined = filesIn(join(QUICK_LOG, 'res'), /\.xml$/).flatMap((path) => {
    const text = read(QUICK_LOG, 'res', path);
    const inside = [...text.matchAll(/<(string|color|style) name="(\w+)"/g), ...text.matchAll(/@\+(id)\/(\w+)/g)];
    return [`${dirname(path)}/${basename(path, '.xml')}`, ...inside.map(([, type, name]) => `${type}/${name}`)];
  });
  const named = filesIn(QUICK_LOG, /\.(kt|xml)$/).flatMap((path) =>
    [...read(QUICK_LOG, path).matchAll(/(?:\bR\.|[">]@)(\w+)[./](\w+)/g)].map(([, type, name]) => `${type}/${name}`),
  );
  assert.ok(named.length > 20);
  assert.deepEqual(
    named.filter((resource) => !defined.includes(resource)),
    [],
  );
});

/** The words that Swift shows or says, as the keys that the system looks them up by. */
const swiftWords = () =>
  ['plugins', 'targets']
    .flatMap((folder) => filesIn(join(APP, folder), /\.swift$/).map((path) => parse(join(APP, folder, path))))
    .flatMap((tree) => tree.descendantsOfType('line_string_literal'))
    .map(({ text }) => text.slice(1, -1).replace('\\(.applicationName)', '${applicationName}'))
    .map((text) => text.replace(/\\\(\w+\)/, '%lld'))
    .filter((text) => /^[A-Z]| /.test(text) && text !== 'Gut Diary');

const placeholders = (text) => text.match(/%lld|\$\{\w+\}/g);

for (const language of TRANSLATED) {
  test(`all that Swift shows or says is in ${language}`, () => {
    const { strings } = JSON.parse(read(APP, 'targets/_shared/Localizable.xcstrings'));
    const translations = new Map([
      ...Object.entries(strings).map(([key, { localizations }]) => [key, localizations[language].stringUnit.value]),
      ...Object.entries(JSON.parse(read(APP, `plugins/locales/${language}.json`)).siri),
    ]);
    assert.deepEqual(new Set(translations.keys()), new Set(swiftWords()));
    for (const [key, text] of translations) assert.deepEqual(placeholders(text), placeholders(key), key);
  });

  test(`all that the Android surfaces show is in ${language}`, () => {
    const names = (folder) => read(QUICK_LOG, 'res', folder, 'strings.xml').match(/name="\w+"/g);
    assert.deepEqual(names(`values-${language}`), names('values'));
  });
}

test('native code uses only colours of the theme', () => {
  const theme = read(APP, 'src/ui/theme.ts');
  const files = [
    join(APP, 'plugins/colors.json'),
    ...filesIn(QUICK_LOG, /colors\.xml$/).map((path) => join(QUICK_LOG, path)),
  ];
  for (const file of files)
    for (const color of read(file).match(/#\w{6}/g)) assert.ok(theme.includes(color), `${color} in ${file}`);
});
