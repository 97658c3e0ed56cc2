const colors = require('../../plugins/colors.json');

const inBothSchemes = (role) => ({ light: colors.light[role], dark: colors.dark[role] });

const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'GutDiaryWidgets',
  displayName: config.name,
  bundleIdentifier: '.widget',
  // Controls came with iOS 18.
  deploymentTarget: '18.0',
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
  colors: {
    $accent: inBothSchemes('accent'),
    $widgetBackground: inBothSchemes('page'),
    wash: inBothSchemes('accentWash'),
  },
});
