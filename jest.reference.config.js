const {
  sandboxInjectedGlobals,
  testMatch,
  testTimeout,
  transformIgnorePatterns,
} = require('./jest.config');

/** Suites that compare the app's output with independent tools: flam3 and ffmpeg. */
module.exports = {
  roots: ['<rootDir>/__tests__/reference'],
  sandboxInjectedGlobals,
  testEnvironment: 'node',
  testMatch,
  testTimeout,
  transformIgnorePatterns,
};
