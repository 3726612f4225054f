/**
 * The configuration of `npm test`. Jest loads and optimizes every module again for each test file,
 * so this runs the suites of jest.config.js in three files, the batches. See docs/testing.md.
 */
const config = require('./jest.config');
const {listSuites} = require('./test/batches/suites');

const BATCH_FILES_BY_PROJECT = {
  node: ['node-batch.js'],
  'react-native': ['native-batch.js', 'ui-batch.js'],
};

const isolatedSuiteNames = listSuites()
  .filter(({isIsolated}) => isIsolated)
  .map(({name}) => name);

module.exports = {
  ...config,
  projects: config.projects.map((project) => ({
    ...project,
    roots: [...project.roots, '<rootDir>/test/batches'],
    testMatch: [
      ...BATCH_FILES_BY_PROJECT[project.displayName],
      ...isolatedSuiteNames,
    ].map((name) => `**/${name}`),
  })),
};
