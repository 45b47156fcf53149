const {TestEnvironment} = require('jest-environment-node');

/** Runs a test file in a time zone. A test's own process.env is only a copy. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    process.env.TZ = this.machineZone;
    await super.teardown();
  }
};
