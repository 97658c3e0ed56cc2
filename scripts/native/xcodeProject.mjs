import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { XcodeProject } from '@bacons/xcode';
import plist from 'plist';
import { ROOT } from '../lib/shell.mjs';
import { filesIn, read, TRANSLATED } from './files.mjs';
import { ask, BUILD_NUMBER, PROJECT } from './prebuild.mjs';

const IOS = join(PROJECT, 'ios');
const APP_GROUPS = 'com.apple.security.application-groups';

const readPlist = (...path) => plist.parse(read(...path));
const setting = (target, name) => target.getDefaultConfiguration().props.buildSettings[name];
const entitlements = (target) => readPlist(IOS, setting(target, 'CODE_SIGN_ENTITLEMENTS'));

const filesOfPhases = (target, isa) =>
  target.props.buildPhases
    .filter((phase) => phase.isa === isa)
    .flatMap((phase) => phase.props.files.map((file) => basename(file.props.fileRef.props.path)));

/** A target holds the files that it lists, and those in its folders that are not excepted. */
function members(target, isa, pattern) {
  const inFolders = (target.props.fileSystemSynchronizedGroups ?? []).flatMap(({ props: folder }) => {
    const excepted = folder.exceptions.flatMap(({ props }) =>
      props.target === target ? props.membershipExceptions : [],
    );
    return filesIn(join(PROJECT, 'targets', folder.path), pattern).filter((path) => !excepted.includes(path));
  });
  return [...filesOfPhases(target, isa).filter((name) => pattern.test(name)), ...inFolders].sort();
}

const reasonsIn = (manifest) =>
  (manifest.NSPrivacyAccessedAPITypes ?? []).flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map((reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`),
  );

export function checkXcodeProject({ ios, version }, linked) {
  const { targets, knownRegions } = XcodeProject.open(join(IOS, 'GutDiary.xcodeproj/project.pbxproj')).rootObject.props;
  const named = (name) => targets.find(({ props }) => props.name === name);
  const [app, widgets, watch] = ['GutDiary', 'GutDiaryWidgets', 'GutDiaryWatch'].map(named);
  const id = ios.bundleIdentifier;

  test('the app embeds the widgets and the watch app, under one identifier and team', () => {
    assert.equal(targets.length, 3);
    assert.deepEqual(filesOfPhases(app, 'PBXCopyFilesBuildPhase').sort(), [
      'GutDiaryWatch.app',
      'GutDiaryWidgets.appex',
    ]);
    // Inbox.swift finds the app group from these.
    assert.deepEqual(
      [app, widgets, watch].map((target) => setting(target, 'PRODUCT_BUNDLE_IDENTIFIER')),
      [id, `${id}.widget`, `${id}.watchkitapp`],
    );
    assert.equal(setting(watch, 'INFOPLIST_KEY_WKCompanionAppBundleIdentifier'), id);
    for (const target of targets) {
      assert.equal(setting(target, 'DEVELOPMENT_TEAM'), ios.appleTeamId);
      assert.equal(setting(target, 'MARKETING_VERSION'), version);
    }
  });

  test('the widgets and the watch app carry the app’s build number', () => {
    assert.equal(readPlist(IOS, 'GutDiary/Info.plist').CFBundleVersion, BUILD_NUMBER);
    for (const target of [widgets, watch]) assert.equal(`${setting(target, 'CURRENT_PROJECT_VERSION')}`, BUILD_NUMBER);
  });

  test('the app uses scenes, without which Xcode 27’s builds stop at launch', () => {
    assert.ok(readPlist(IOS, 'GutDiary/Info.plist').UIApplicationSceneManifest);
  });

  test('each target compiles its own Swift and the inbox, and Siri’s phrases are in the app alone', () => {
    const swift = (target) => members(target, 'PBXSourcesBuildPhase', /\.swift$/);
    const withInbox = (folder) => [...filesIn(join(PROJECT, folder), /\.swift$/), 'Inbox.swift'].sort();
    assert.deepEqual(swift(app), ['AppDelegate.swift', 'Inbox.swift', 'SiriShortcuts.swift', 'WatchReceiver.swift']);
    assert.deepEqual(swift(widgets), withInbox('targets/widget'));
    assert.deepEqual(swift(watch), withInbox('targets/watch'));
  });

  test('the app listens for the watch from launch, and has the screen that covers its preview', () => {
    assert.match(read(IOS, 'GutDiary/AppDelegate.swift'), /WatchReceiver\.shared\.start\(\)\s+return super\./);
    assert.match(read(IOS, 'GutDiary/SplashScreen.storyboard'), /initialViewController=/);
    const privacy = linked.find(({ packageName }) => packageName === 'privacy');
    assert.deepEqual(privacy.appDelegateSubscribers, ['SwitcherCover']);
  });

  test('every local module is linked, with the classes that it names', () => {
    const folder = join(PROJECT, 'modules');
    for (const name of new Set(filesIn(folder, /\.swift$/).map((path) => path.split(/[\\/]/)[0]))) {
      const module = linked.find(({ packageName }) => packageName === name);
      assert.ok(module?.modules.length, `${name} is not linked`);
      const swift = filesIn(join(folder, name), /\.swift$/).map((path) => read(folder, name, path));
      for (const type of [...module.modules.map((entry) => entry.class), ...module.appDelegateSubscribers])
        assert.match(swift.join(), new RegExp(`public (final )?class ${type}:`));
    }
  });

  test('the only entitlements are the app group and iCloud, which one setting removes', () => {
    const group = { [APP_GROUPS]: [`group.${id}`] };
    assert.deepEqual(entitlements(widgets), group);
    assert.deepEqual(entitlements(app), {
      ...group,
      'com.apple.developer.icloud-container-environment': 'Production',
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${id}`],
    });
    assert.deepEqual(ask('cli', ['config'], { EXPO_PUBLIC_ICLOUD: 'off' }).ios.entitlements, group);
  });

  test('the app asks only for Face ID and the local network, and never runs in the background', () => {
    const keys = Object.keys(readPlist(IOS, 'GutDiary/Info.plist'));
    assert.deepEqual(keys.filter((key) => /UsageDescription|BackgroundModes/.test(key)).sort(), [
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
    assert.match(readPlist(IOS, 'GutDiary/Info.plist').NSLocalNetworkUsageDescription, /WebDAV/);
  });

  test('each target has the translations, and the app has its permissions and Siri’s phrases in each language', () => {
    const info = readPlist(IOS, 'GutDiary/Info.plist');
    assert.deepEqual(info.CFBundleLocalizations, ['en', ...TRANSLATED]);
    for (const target of targets)
      assert.deepEqual(members(target, 'PBXResourcesBuildPhase', /\.xcstrings$/), ['Localizable.xcstrings']);
    assert.deepEqual(
      members(app, 'PBXResourcesBuildPhase', /\.strings$/),
      TRANSLATED.flatMap(() => ['AppShortcuts.strings', 'InfoPlist.strings']).sort(),
    );
    for (const language of TRANSLATED) {
      const strings = (name) => read(IOS, `GutDiary/Supporting/${language}.lproj/${name}.strings`);
      assert.ok(knownRegions.includes(language));
      assert.deepEqual(
        new Set(strings('InfoPlist').match(/^\w+/gm)),
        new Set(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))),
      );
      assert.match(strings('AppShortcuts'), /^("[^"]+" = "[^"]+";\n?)+$/);
    }
  });

  test('each target has a privacy manifest, and the app’s holds every reason that its libraries give', () => {
    for (const target of targets)
      assert.deepEqual(members(target, 'PBXResourcesBuildPhase', /\.xcprivacy$/), ['PrivacyInfo.xcprivacy']);
    const manifest = readPlist(IOS, 'GutDiary/PrivacyInfo.xcprivacy');
    assert.equal(manifest.NSPrivacyTracking, false);

    const names = [
      ...linked.map(({ packageName }) => packageName),
      ...Object.keys(JSON.parse(read(PROJECT, 'package.json')).dependencies),
    ];
    const given = [...new Set(names)]
      .map((name) => join(ROOT, 'node_modules', name))
      .filter((folder) => existsSync(folder))
      .flatMap((folder) => filesIn(folder, /\.xcprivacy$/).flatMap((path) => reasonsIn(readPlist(folder, path))));
    assert.deepEqual(new Set(reasonsIn(manifest)), new Set(given));
  });
}
