const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setZone`: their own `process.env` is a copy, which the clock does not read. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    process.env.TZ = 'Asia/Seoul';
    await super.teardown();
  }
};
