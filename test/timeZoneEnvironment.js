const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test's `process.env` is a copy, so only the environment can set the real process's time zone. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
