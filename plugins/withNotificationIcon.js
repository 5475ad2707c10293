const { withDangerousMod } = require("expo/config-plugins");
const { cp } = require("node:fs/promises");
const { join } = require("node:path");

/** Copies the status bar icon into the Android project. notifee reads it only from the drawable resources. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        join(projectRoot, "assets/notification-icon.png"),
        join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi/notification_icon.png"),
      );
      return modConfig;
    },
  ]);
};
