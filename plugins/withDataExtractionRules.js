const fs = require("node:fs/promises");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

/**
 * Since Android 12, `allowBackup: false` stops cloud backups but not
 * device-to-device transfers, which would copy the refresh token and the outbox.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withDataExtractionRules(config) {
  const configWithAttribute = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults
    );
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });

  return withDangerousMod(configWithAttribute, [
    "android",
    async (modConfig) => {
      await fs.cp(
        require.resolve("./data_extraction_rules.xml"),
        path.join(
          modConfig.modRequest.platformProjectRoot,
          "app/src/main/res/xml/data_extraction_rules.xml"
        )
      );
      return modConfig;
    },
  ]);
};
