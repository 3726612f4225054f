import {listSuites} from './suites';

/**
 * Loads suites into the calling test file, each in a `describe` block that has its path as title.
 * @param {(directory: string) => boolean} includesDirectory Selects directories of __tests__/.
 */
export function describeBatch(includesDirectory) {
  listSuites()
    .filter(
      ({directory, isIsolated}) => includesDirectory(directory) && !isIsolated,
    )
    .forEach(({name, filePath}) => {
      describe(name, () => {
        jest.requireActual(filePath);
      });
    });
}
