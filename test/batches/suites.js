/** The suites of __tests__/, and the directories that decide their project and batch. */
const {readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');

const TESTS_DIRECTORY = path.join(__dirname, '../../__tests__');

const UI_DIRECTORIES = ['app', 'components', 'hooks', 'screens'];
const REACT_NATIVE_DIRECTORIES = [...UI_DIRECTORIES, 'native'];

/** The `node` project has the suites of every other directory. */
const NON_NODE_DIRECTORIES = [...REACT_NATIVE_DIRECTORIES, 'reference'];

const MODULE_MOCK_PATTERN = /\bjest\.(mock|doMock|resetModules)\(/;

/**
 * @returns {{name: string, directory: string, filePath: string, isIsolated: boolean}[]} Every
 *   suite, sorted by `name`, its path relative to __tests__/. A suite that mocks modules
 *   `isIsolated`: it needs a module registry of its own, so it is in no batch.
 */
function listSuites() {
  return readdirSync(TESTS_DIRECTORY, {recursive: true})
    .filter((name) => name.endsWith('-test.js'))
    .sort()
    .map((name) => {
      const filePath = path.join(TESTS_DIRECTORY, name);
      return {
        name,
        directory: name.split(path.sep)[0],
        filePath,
        isIsolated: MODULE_MOCK_PATTERN.test(readFileSync(filePath, 'utf8')),
      };
    });
}

module.exports = {
  listSuites,
  NON_NODE_DIRECTORIES,
  REACT_NATIVE_DIRECTORIES,
  UI_DIRECTORIES,
};
