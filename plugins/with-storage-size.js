const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android gives AsyncStorage 6 MB unless told otherwise, which years of saved words outgrow. */
const STORAGE_MB = 64;

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return mod;
  });

module.exports.STORAGE_MB = STORAGE_MB;
