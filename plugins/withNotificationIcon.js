const fs = require("node:fs/promises");
const path = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

/**
 * Installs `source` as the `notification_icon` drawable that reminders name.
 * @type {import("expo/config-plugins").ConfigPlugin<{ source: string }>}
 */
module.exports = function withNotificationIcon(config, { source }) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await fs.cp(
        path.join(projectRoot, source),
        path.join(
          platformProjectRoot,
          "app/src/main/res/drawable-xxxhdpi/notification_icon.png"
        )
      );
      return modConfig;
    },
  ]);
};
