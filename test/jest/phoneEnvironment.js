const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's own networking at hand, which jest-expo replaces with mocks. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeNetworking = { fetch, URL, URLSearchParams, TextDecoder };
  }
};
