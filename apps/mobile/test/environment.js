const ExpoEnvironment = require('jest-expo/src/preset/nativeEnvironment');

module.exports = class AppTestEnvironment extends ExpoEnvironment {
  #pendingTimeouts = new Set();

  async setup() {
    await super.setup();
    this.#preserveNodeGlobals();
    this.#trackTimeouts();
  }

  /** The requests of a killed app never settle. Their timeouts would keep the worker process alive. */
  async teardown() {
    for (const timeout of this.#pendingTimeouts) clearTimeout(timeout);
    await super.teardown();
  }

  /** Keeps Node's HTTP classes usable, which Expo's runtime replaces or patches for the phone. */
  #preserveNodeGlobals() {
    // Expo overwrites methods on the prototype of the global FormData. The subclass takes that patch.
    this.global.FormData = class extends FormData {};
    this.global.nodeGlobals = { fetch, FormData, URL, URLSearchParams };
  }

  #trackTimeouts() {
    this.global.setTimeout = (callback, delayMs, ...parameters) => {
      const timeout = setTimeout(() => {
        this.#pendingTimeouts.delete(timeout);
        callback(...parameters);
      }, delayMs);
      this.#pendingTimeouts.add(timeout);
      return timeout;
    };
  }
};
