const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default of 6 MB holds two usual cases. This is a ceiling, and reserves no space.
const DATABASE_SIZE_MB = '4096';

/** Raises the size limit of AsyncStorage's database on Android. */
module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return gradleConfig;
  });
};
