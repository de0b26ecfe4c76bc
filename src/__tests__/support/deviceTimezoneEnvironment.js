const {testEnvironment} = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Runs a test file on a device in the timezone of its `@deviceTimezone` docblock pragma.
 * A test cannot set `TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class DeviceTimezoneEnvironment extends (
  ReactNativeEnvironment
) {
  constructor(config, context) {
    super(config, context);
    this.deviceTimezone = context.docblockPragmas.deviceTimezone;
  }

  async setup() {
    this.hostTimezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = this.deviceTimezone;
    await super.setup();
  }

  async teardown() {
    await super.teardown();
    process.env.TZ = this.hostTimezone;
  }
};
