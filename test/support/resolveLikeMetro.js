const resolveWithWorklets = require('react-native-worklets/jest/resolver');

function preferReactNativeEntry(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

// The worklets of bottom-sheet and gesture-handler compile only from source.
module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
  });
