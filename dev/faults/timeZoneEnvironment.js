/** A Jest environment with a global `setTimeZone(name)`. A test's own `process.env` is a copy. */
const { TestEnvironment } = require('jest-environment-node');

const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(name) {
  process.env.TZ = name;
}

module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(initialTimeZone);
    await super.teardown();
  }
};
