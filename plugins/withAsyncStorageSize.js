const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises the cap on Android's AsyncStorage database, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config, { megabyteCount }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabyteCount),
    );
    return gradleConfig;
  });
};
