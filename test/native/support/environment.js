const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

/** The fake hosts need Node's own globals, so they are loaded outside the sandbox that plays the phone. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.createFakeHost = tsx.require('../../../dev/fakes/host.ts', module.filename).createFakeHost;
  }
};
