const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage holds 6 MB on Android unless told otherwise, which years of training outgrow. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
