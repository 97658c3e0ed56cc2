const { readdirSync } = require('node:fs');
const { basename, join } = require('node:path');
const { IOSConfig, withPlugins, withXcodeProject } = require('expo/config-plugins');

const FOLDER = join(__dirname, 'locales');

const TRANSLATIONS = readdirSync(FOLDER).map((name) => [basename(name, '.json'), require(join(FOLDER, name))]);

const byLanguage = (pick) => Object.fromEntries(TRANSLATIONS.map(([code, words]) => [code, pick(words)]));

/** Expo writes a key as it is given, and one with spaces needs quotes. */
const quoted = (phrases) => Object.fromEntries(Object.entries(phrases).map(([key, text]) => [`"${key}"`, text]));

/** Not a string catalogue, which for Siri's phrases needs iOS 17. */
const withSiriPhrases = (config) =>
  withXcodeProject(config, async (mod) => {
    const { platformProjectRoot, projectName } = mod.modRequest;
    for (const [code] of TRANSLATIONS) mod.modResults.addKnownRegion(code);
    await IOSConfig.Locales.writeStringsFile({
      localesMap: byLanguage(({ siri }) => quoted(siri)),
      supportingDirectory: join(platformProjectRoot, projectName, 'Supporting'),
      fileName: 'AppShortcuts.strings',
      projectName,
      project: mod.modResults,
    });
    return mod;
  });

/** Tells each system which languages the app has, and gives iOS the words that it says for the app. */
module.exports = (config) =>
  withPlugins({ ...config, locales: byLanguage(({ permissions }) => ({ ios: permissions })) }, [
    ['expo-localization', { supportedLocales: ['en', ...TRANSLATIONS.map(([code]) => code)] }],
    withSiriPhrases,
  ]);
