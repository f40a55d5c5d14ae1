const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const EXCLUSION_SOURCE = `    var packDirectory = URL.documentsDirectory.appendingPathComponent("packs", isDirectory: true)
    var packResourceValues = URLResourceValues()
    packResourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: packDirectory, withIntermediateDirectories: true)
    try? packDirectory.setResourceValues(packResourceValues)`;

/**
 * Packs can be downloaded again, so they must stay out of iCloud backups. expo-file-system has no
 * call for that, so the app delegate sets the attribute at launch.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "palier-backup-exclusion",
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
