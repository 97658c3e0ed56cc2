module.exports = (api) => ({
  presets: [['babel-preset-expo', { web: { worklets: false } }]],
  plugins: [
    // English is kept in the code, so that it needs no catalogue.
    ['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }],
    // A browser has no second thread for animations, so it needs no copy of each worklet as text.
    ...(api.caller((caller) => caller?.platform) === 'web'
      ? [['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }]]
      : []),
  ],
});
