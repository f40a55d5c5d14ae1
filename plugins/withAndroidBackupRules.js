const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const EXCLUSION = '<exclude domain="file" path="packs/" />';

const RULE_FILES = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${EXCLUSION}</full-backup-content>`,
  // Android 12 and later.
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${EXCLUSION}</cloud-backup>
  <device-transfer>${EXCLUSION}</device-transfer>
</data-extraction-rules>`,
};

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withRuleFiles(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      for (const [name, rules] of Object.entries(RULE_FILES)) {
        await writeFile(path.join(directory, `${name}.xml`), `${rules}\n`);
      }
      return modConfig;
    },
  ]);
}

/**
 * Android Auto Backup stops at 25 MB per app. With the packs included, it would not back up the
 * user database either.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
};
