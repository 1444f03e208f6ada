const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SWIFT = `    do {
      var documentDirectory = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup failed: %@", error.localizedDescription)
    }`;

/**
 * At each launch, excludes the document directory from iCloud and computer backups. It holds the
 * database, the private copies and the Inbox. Prebuild fails if the anchor line is missing.
 */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
