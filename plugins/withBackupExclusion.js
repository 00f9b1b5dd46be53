const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
} = require('expo/config-plugins');
const insertNativeSource = require('./insertNativeSource');

// expo-file-system cannot set this attribute. AsyncStorage sets it on its own directory.
const IOS_EXCLUSION_SOURCE = `    var casesDirectory = URL.documentsDirectory.appendingPathComponent("cases", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: casesDirectory, withIntermediateDirectories: true)
    try? casesDirectory.setResourceValues(resourceValues)`;

const ANDROID_DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

// From Android 12, allowBackup="false" no longer stops a device-to-device transfer. These rules do.
async function writeExtractionRules(config) {
  const exclusions = { exclude: ANDROID_DATA_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  await XML.writeXMLAsync({
    path: path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
    xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
  });
  return config;
}

function referenceExtractionRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Keeps case data and files out of iCloud and Android backups. */
module.exports = function withBackupExclusion(config) {
  return withPlugins(config, [
    [
      withAppDelegate,
      insertNativeSource({
        tag: 'backup-exclusion',
        anchor: /reactNativeFactory = factory/,
        source: IOS_EXCLUSION_SOURCE,
      }),
    ],
    [withDangerousMod, ['android', writeExtractionRules]],
    [withAndroidManifest, referenceExtractionRules],
  ]);
};
