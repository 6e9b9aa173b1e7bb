const { withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

// 96 px is 24 dp at this density, and Android scales it down for the others.
const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Copies the 96 px PNG `image` into the Android project as the drawable `notification_icon`. */
module.exports = function withNotificationIcon(config, { image }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(path.resolve(projectRoot, image), path.join(platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);
};
