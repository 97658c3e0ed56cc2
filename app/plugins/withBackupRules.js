const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { withAndroidXml } = require('./withAndroidXml');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

// A direct transfer to a new phone passes through no cloud, so the diary goes along.
// Secrets do not: their key cannot leave the old phone.
const RULES = `<data-extraction-rules>
  <cloud-backup>
    ${DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`).join('\n    ')}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <include domain="file" path="inbox" />
  </device-transfer>
</data-extraction-rules>`;

/** From Android 12 these rules apply, and `allowBackup` alone is not enough. */
module.exports = (config) =>
  withAndroidManifest(withAndroidXml(config, 'data_extraction_rules', RULES), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
