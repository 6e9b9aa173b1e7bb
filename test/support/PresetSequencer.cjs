const { default: DefaultSequencer } = require('@jest/test-sequencer');

/**
 * Runs one test file of each preset first. With an empty cache, each worker then compiles the app
 * for one preset, and not for both.
 */
module.exports = class PresetSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const contexts = [...new Set(tests.map((test) => test.context))];
    const firstTests = contexts.map((context) =>
      sortedTests.find((test) => test.context === context),
    );
    return [...new Set([...firstTests, ...sortedTests])];
  }
};
