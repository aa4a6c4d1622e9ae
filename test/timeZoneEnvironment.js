const { TestEnvironment } = require('jest-environment-node');

// Jest gives a test file a copy of process.env, so assigning TZ there has no effect. This module runs
// outside that sandbox, where the assignment makes Node reload the time zone.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone = this.initialTimeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
