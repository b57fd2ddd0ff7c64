const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = 'let delegate = ReactNativeDelegate()';

const EXCLUSION_CODE = `var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/**
 * Excludes the Documents directory, which holds the database and the photos, from iCloud backup.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withICloudBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    if (!appDelegate.contents.includes(ANCHOR)) {
      throw new Error(`${appDelegate.path} does not contain the anchor "${ANCHOR}"`);
    }
    if (!appDelegate.contents.includes(EXCLUSION_CODE)) {
      appDelegate.contents = appDelegate.contents.replace(
        ANCHOR,
        `${EXCLUSION_CODE}\n\n    ${ANCHOR}`,
      );
    }
    return modConfig;
  });
};
