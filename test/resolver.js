const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Resolves packages as Metro does: by their `react-native` field before `main`. */
function filterPackage(manifest) {
  if (manifest.name === 'react-native') {
    // Its `exports` hide the internal modules that the Jest preset mocks.
    return { ...manifest, exports: undefined };
  }
  const nativeEntry = manifest['react-native'];
  return typeof nativeEntry === 'string' ? { ...manifest, main: nativeEntry } : manifest;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: filterPackage });
