const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const ANDROID_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const ANDROID_EXCLUSIONS = ANDROID_DOMAINS.map(
  (domain) => `    <exclude domain="${domain}" path="." />`,
).join('\n');

// Since Android 12, allowBackup="false" does not stop a transfer from device to device.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${ANDROID_EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${ANDROID_EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// MMKV's stores and the queued receipts are in the document directory.
const SWIFT_EXCLUSION = `    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(backupValues)`;

function withDataExtractionRulesFile(config) {
  async function writeRulesFile(modConfig) {
    const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await mkdir(xmlDirectory, { recursive: true });
    await writeFile(path.join(xmlDirectory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
    return modConfig;
  }
  return withDangerousMod(config, ['android', writeRulesFile]);
}

function withDataExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

function withDocumentDirectoryExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_EXCLUSION,
      tag: 'exclude-from-backup',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

/** Keeps the app's data out of cloud backups and device transfers. Its encryption keys never leave the device. */
module.exports = function withBackupExclusion(config) {
  return withPlugins(config, [
    withDataExtractionRulesFile,
    withDataExtractionRulesAttribute,
    withDocumentDirectoryExclusion,
  ]);
};
