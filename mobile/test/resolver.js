const withoutNativeWorklets = require('react-native-worklets/jest/resolver');

const packageFilter = (manifest) => ({ ...manifest, main: manifest['react-native'] });

// Like Metro, takes Gesture Handler's entry for phones. The one compiled for Node has lost some of its worklets.
module.exports = (request, options) =>
  withoutNativeWorklets(
    request,
    request.startsWith('react-native-gesture-handler') ? { ...options, packageFilter } : options,
  );
