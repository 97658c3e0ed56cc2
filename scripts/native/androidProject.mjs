import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import plugins from 'expo/config-plugins.js';
import { ROOT } from '../lib/shell.mjs';
import { filesIn, read, TRANSLATED } from './files.mjs';
import { PROJECT } from './prebuild.mjs';

const MAIN = join(PROJECT, 'android/app/src/main');
const QUICK_LOG = join(PROJECT, 'modules/quick-log/android/src/main');

/** docs/phones.md gives the reason for each. */
const PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const readXml = (...path) => plugins.XML.parseXMLAsync(read(...path));
const manifestIn = async (folder) => (await readXml(folder, 'AndroidManifest.xml')).manifest || {};
const attribute = (name) => (element) => element.$[`android:${name}`];
const kotlinIn = (folder) =>
  filesIn(folder, /\.kt$/)
    .map((path) => read(folder, path))
    .join('\n');

export function checkAndroidProject({ android }, linked) {
  test('the system is told the app’s languages', async () => {
    const { locale } = (await readXml(MAIN, 'res/xml/locales_config.xml'))['locale-config'];
    assert.deepEqual(locale.map(attribute('name')), ['en', ...TRANSLATED]);
    assert.equal(attribute('localeConfig')((await manifestIn(MAIN)).application[0]), '@xml/locales_config');
    for (const language of TRANSLATED)
      assert.ok('resources' in (await readXml(MAIN, `res/values-b+${language}/strings.xml`)));
  });

  test('the app and its libraries ask for only the permissions that it needs', async () => {
    const { dependencies } = JSON.parse(read(PROJECT, 'package.json'));
    const libraries = [
      ...linked.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.keys(dependencies).map((name) => join(ROOT, 'node_modules', name, 'android')),
    ].map((folder) => join(folder, 'src/main'));
    const manifests = await Promise.all(
      [MAIN, ...libraries].filter((folder) => existsSync(join(folder, 'AndroidManifest.xml'))).map(manifestIn),
    );
    const asked = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const removed = asked.filter(({ $ }) => $['tools:node'] === 'remove').map(attribute('name'));
    const merged = new Set(asked.map(attribute('name')).filter((name) => !removed.includes(name)));
    assert.deepEqual([...merged].sort(), PERMISSIONS);
  });

  test('nothing goes to a cloud backup, and a direct transfer takes the diary but no secret', async () => {
    const [application] = (await manifestIn(MAIN)).application;
    assert.equal(attribute('allowBackup')(application), 'false');
    assert.equal(attribute('dataExtractionRules')(application), '@xml/data_extraction_rules');
    const rules = (await readXml(MAIN, 'res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
    const paths = (elements = []) => elements.map(({ $ }) => `${$.domain}/${$.path}`);
    assert.deepEqual(paths(rules['cloud-backup'][0].include), []);
    for (const path of ['root/.', 'file/.', 'database/.', 'sharedpref/.'])
      assert.ok(paths(rules['cloud-backup'][0].exclude).includes(path), path);
    assert.deepEqual(paths(rules['device-transfer'][0].include), ['file/SQLite', 'file/inbox']);
  });

  test('every local module is linked, with the classes that it names', () => {
    const folder = join(PROJECT, 'modules');
    for (const name of new Set(filesIn(folder, /\.kt$/).map((path) => path.split(/[\\/]/)[0]))) {
      const [project] = linked.find(({ packageName }) => packageName === name)?.projects ?? [];
      assert.ok(project, `${name} is not linked`);
      for (const { classifier } of project.modules) assertDeclared(classifier, project.sourceDir);
    }
    assert.deepEqual(linked.find(({ packageName }) => packageName === 'privacy').projects[0].packages, [
      'expo.modules.privacy.PrivacyPackage',
    ]);
  });

  test('there are two tiles and a widget, and only the system can start anything that logs', async () => {
    const [{ service: tiles, receiver, activity }] = (await manifestIn(QUICK_LOG)).application;
    assert.deepEqual(tiles.map(attribute('permission')), Array(2).fill('android.permission.BIND_QUICK_SETTINGS_TILE'));
    assert.deepEqual([...receiver, ...activity].map(attribute('exported')), ['false', 'false']);
    for (const component of [...tiles, ...receiver, ...activity])
      assertDeclared(attribute('name')(component), QUICK_LOG);
  });

  test('a change of time zone reaches expo-notifications as an action on which it reschedules', async () => {
    const folder = join(PROJECT, 'modules/system-zone/android/src/main');
    const [{ receiver }] = (await manifestIn(folder)).application;
    assertDeclared(attribute('name')(receiver[0]), folder);
    const [, action, service] = /Intent\((".*")\)\s+\.setClassName\(context, "(.*)"\)/.exec(kotlinIn(folder));
    const source = read(
      ROOT,
      'node_modules/expo-notifications/android/src/main/java',
      `${service.replaceAll('.', '/')}.kt`,
    );
    assert.ok(/SETUP_ACTIONS = listOf\([^)]*/.exec(source)[0].includes(action));
  });

  test('the launcher offers a shortcut for each kind', async () => {
    const [{ activity }] = (await manifestIn(MAIN)).application;
    assert.deepEqual(activity[0]['meta-data'].map(attribute('resource')), ['@xml/shortcuts']);
    const { shortcut: shortcuts } = (await readXml(MAIN, 'res/xml/shortcuts.xml')).shortcuts;
    assert.deepEqual(shortcuts.map(attribute('shortcutId')), ['bowel', 'gas']);
    for (const shortcut of shortcuts) {
      const [intent] = shortcut.intent;
      assert.equal(attribute('targetPackage')(intent), android.package);
      assertDeclared(attribute('targetClass')(intent), QUICK_LOG);
      assert.ok(kotlinIn(QUICK_LOG).includes(`"${attribute('action')(intent)}"`));
      assert.ok(existsSync(join(QUICK_LOG, 'res', `${attribute('icon')(shortcut).slice(1)}.xml`)));
      for (const label of ['shortcutShortLabel', 'shortcutLongLabel'])
        assert.ok(read(QUICK_LOG, 'res/values/strings.xml').includes(`"${attribute(label)(shortcut).split('/')[1]}"`));
    }
  });
}

function assertDeclared(qualifiedName, folder) {
  const [, namespace, name] = /^(.*)\.(\w+)$/.exec(qualifiedName);
  assert.match(kotlinIn(folder), new RegExp(`^package ${namespace}$[^]*^class ${name}\\b`, 'm'));
}
