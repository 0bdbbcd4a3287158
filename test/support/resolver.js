const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Metro loads the bottom sheet from its source, through the package's "react-native" field. Jest has
// to as well: the worklets of the CommonJS build capture whole modules, which Reanimated cannot read.
module.exports = (request, options) =>
  resolveWithWorklets(request === '@gorhom/bottom-sheet' ? `${request}/src` : request, options);
