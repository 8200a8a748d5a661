const path = require('node:path');
const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// Firebase has to reach the emulators, and Lucide's React Native build is an ES module.
const NODE_PACKAGES = /^(@?firebase|lucide-react-native)/;
const SERVER_FOLDER = path.join(__dirname, '../../functions');

module.exports = (request, options) => {
  if (NODE_PACKAGES.test(request) || options.basedir.startsWith(SERVER_FOLDER)) {
    return options.defaultResolver(request, { ...options, conditions: ['node', 'require'] });
  }
  return resolveForWorklets(request, {
    ...options,
    defaultResolver: (name, changed) =>
      resolveForReactNative(name, { ...changed, defaultResolver: options.defaultResolver }),
  });
};
