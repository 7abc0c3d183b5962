const { expo } = require('../app.json');

// Expo Go and the browser run no config plugin, and draw none of the store's artwork.
const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } = expo;

module.exports = {
  ...{ name, slug, version, scheme, orientation, userInterfaceStyle, experiments },
  platforms: ['ios', 'android', 'web'],
  // Expo Go takes this from the manifest, and a release from the expo-localization plugin.
  extra: { supportsRTL: false },
  web: { output: 'single', favicon: '../assets/images/icon.png' },
};
