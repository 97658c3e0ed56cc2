const { withEntitlementsPlist } = require('expo/config-plugins');

/** Corrects what two libraries' plugins do unasked. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    const entitlements = mod.modResults;
    // expo-notifications asks for push, but the reminder is local.
    delete entitlements['aps-environment'];
    // EAS cannot export an ad hoc build without this, and expo-document-picker removes it from the config's own list.
    if (process.env.EAS_BUILD && entitlements['com.apple.developer.icloud-services'])
      entitlements['com.apple.developer.icloud-container-environment'] = 'Production';
    return mod;
  });
