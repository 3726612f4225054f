const {projects, testTimeout} = require('./jest.config');

/** Suites that compare the app's output with independent tools: flam3 and ffmpeg. */
module.exports = {
  ...projects.find(({displayName}) => displayName === 'node'),
  displayName: 'reference',
  roots: ['<rootDir>/__tests__/reference'],
  testPathIgnorePatterns: [],
  testTimeout,
};
