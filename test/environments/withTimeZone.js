const DEFAULT_TIME_ZONE = 'America/New_York';

/**
 * Extends a Jest environment with a global `setTimeZone(name)`, reset before each test.
 * A test's own `process.env` is a copy, so assigning `TZ` there has no effect.
 */
module.exports = function withTimeZone(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      process.env.TZ = DEFAULT_TIME_ZONE;
      this.global.setTimeZone = (timeZone) => {
        process.env.TZ = timeZone;
      };
    }

    handleTestEvent(event) {
      if (event.name === 'test_start') process.env.TZ = DEFAULT_TIME_ZONE;
    }
  };
};
