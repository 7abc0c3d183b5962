const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// By default, Android recreates the activity when the font scale changes. That resets the
// navigation state, and expo-speech shuts down its engine for the rest of the process.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    if (!attributes['android:configChanges'].includes('fontScale')) {
      attributes['android:configChanges'] += '|fontScale';
    }
    return mod;
  });
