const resolveWithWorklets = require('react-native-worklets/jest/resolver.js');

// Metro loads the bottom sheet from its `react-native` field. Its CommonJS build, which Jest would
// choose, cannot be compiled into worklets.
function preferNativeSource(manifest) {
  const isBottomSheet = manifest.name === '@gorhom/bottom-sheet';
  return isBottomSheet ? { ...manifest, main: manifest['react-native'] } : manifest;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: preferNativeSource });
