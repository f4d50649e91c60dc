const ExpoEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Keeps Node's HTTP classes usable, which Expo's runtime replaces or patches for the phone. */
module.exports = class AppTestEnvironment extends ExpoEnvironment {
  async setup() {
    await super.setup();
    // Expo overwrites methods on the prototype of the global FormData. The subclass takes that patch.
    this.global.FormData = class extends FormData {};
    this.global.nodeGlobals = { fetch, FormData, URL, URLSearchParams };
  }
};
