const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the size limit of AsyncStorage on Android to `megabytes`. The library's default is 6. */
module.exports = function withAsyncStorageLimit(config, { megabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return modConfig;
  });
};
