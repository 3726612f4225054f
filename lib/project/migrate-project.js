import {createCodedError, ERROR_CODES} from '../errors';
import {FILE_VERSION} from './limits';
import {migratePreBlur} from './migrate-pre-blur';

/**
 * Converts the JSON of each released `fileVersion` to the next version. A migration runs before
 * validation, so its input can be malformed. A new field whose default keeps an older project's
 * meaning needs no code here, because the schema supplies the default.
 */
const MIGRATIONS = new Map([
  [1, (data) => ({...migratePreBlur(data), fileVersion: 2})],
]);

/**
 * @param {unknown} data The parsed JSON of a stored or imported project.
 * @returns {unknown} `data` in the format `FILE_VERSION`, or unchanged if it has no known version.
 * @throws An error with the code `UNSUPPORTED_VERSION` if a later release wrote `data`.
 */
export function migrateProject(data) {
  const fileVersion = data?.fileVersion;
  if (Number.isInteger(fileVersion) && fileVersion > FILE_VERSION) {
    throw createCodedError(
      ERROR_CODES.UNSUPPORTED_VERSION,
      `fileVersion must be at most ${FILE_VERSION}, got ${fileVersion}`,
    );
  }
  const migrateData = MIGRATIONS.get(fileVersion);
  return migrateData ? migrateProject(migrateData(data)) : data;
}
