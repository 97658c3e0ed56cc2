const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, IOSConfig, withAndroidManifest, withAppDelegate, withPlugins } = require('expo/config-plugins');
const { withAndroidXml } = require('./withAndroidXml');

const APP_SOURCES = join(__dirname, 'ios');

/** Siri finds intents only in the app's own target, and an Expo module is a library. */
const withAppSources = (config) =>
  withPlugins(
    config,
    readdirSync(APP_SOURCES)
      .filter((name) => name.endsWith('.swift'))
      .map((name) => [
        IOSConfig.XcodeProjectFile.withBuildSourceFile,
        { filePath: name, contents: readFileSync(join(APP_SOURCES, name), 'utf8'), overwrite: true },
      ]),
  );

const START_RECEIVER = 'WatchReceiver.shared.start()';
const END_OF_LAUNCH = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const withWatchReceiver = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(END_OF_LAUNCH)) throw new Error('AppDelegate.swift has changed: update withQuickLog.js');
    if (!contents.includes(START_RECEIVER))
      mod.modResults.contents = contents.replace(END_OF_LAUNCH, `${START_RECEIVER}\n    ${END_OF_LAUNCH}`);
    return mod;
  });

/** Launcher shortcuts must spell out the app's package, which modules/quick-log does not know. */
function withLauncherShortcuts(config) {
  const shortcut = (kind) => `
  <shortcut
    android:shortcutId="${kind}"
    android:icon="@drawable/quick_log_shortcut_${kind}"
    android:shortcutShortLabel="@string/quick_log_${kind}"
    android:shortcutLongLabel="@string/quick_log_${kind}_long">
    <intent
      android:action="expo.modules.quicklog.${kind.toUpperCase()}"
      android:targetPackage="${config.android.package}"
      android:targetClass="expo.modules.quicklog.ShortcutActivity" />
  </shortcut>`;
  const xml = `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">${shortcut('bowel')}${shortcut('gas')}
</shortcuts>`;

  return withAndroidManifest(withAndroidXml(config, 'shortcuts', xml), (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const name = 'android.app.shortcuts';
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== name),
      { $: { 'android:name': name, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });
}

/** The parts of quick logging that must stand in the app itself. */
module.exports = (config) => withPlugins(config, [withAppSources, withWatchReceiver, withLauncherShortcuts]);
