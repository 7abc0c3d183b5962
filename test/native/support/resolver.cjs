const resolveWithoutNativeWorklets = require('react-native-worklets/jest/resolver');

// Babel's worklets plugin needs the source of these packages, which Metro finds in the
// "react-native" field of package.json. Jest would load the CommonJS build in "main".
const PACKAGES_WITH_WORKLETS = /^(@gorhom\/bottom-sheet|react-native-gesture-handler)/;

function selectSourceEntry(packageJson) {
  return { ...packageJson, main: packageJson['react-native'] };
}

module.exports = (request, options) => {
  const packageFilter = PACKAGES_WITH_WORKLETS.test(request) ? selectSourceEntry : undefined;
  return resolveWithoutNativeWorklets(request, { ...options, packageFilter });
};
