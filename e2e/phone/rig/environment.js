const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps hold of Node's own globals before React Native and Expo replace them. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, require, setTimeout };
  }
};
