module.exports = (api) => ({
  presets: [['babel-preset-expo', { web: { worklets: false } }]],
  // A browser has no second thread for animations, so it needs no copy of each worklet as text.
  plugins:
    api.caller((caller) => caller?.platform) === 'web'
      ? [['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }]]
      : [],
});
