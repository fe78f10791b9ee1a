const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/**
 * Clears a test file's timers when it ends, as the end of the process does on a phone. Those of
 * Auth and TanStack Query last for minutes, and would keep the file's modules and the worker alive.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timerReferences = [];
  isTornDown = false;

  async setup() {
    await super.setup();
    this.global.setTimeout = (...parameters) => this.trackTimer(setTimeout(...parameters));
    this.global.setInterval = (...parameters) => this.trackTimer(setInterval(...parameters));
  }

  async teardown() {
    this.isTornDown = true;
    this.timerReferences.forEach((reference) => clearTimeout(reference.deref()));
    await super.teardown();
  }

  trackTimer(timer) {
    if (this.isTornDown) clearTimeout(timer);
    else this.timerReferences.push(new WeakRef(timer));
    return timer;
  }
};
