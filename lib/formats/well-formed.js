import {createCodedError, ERROR_CODES} from '../errors';

/**
 * @param {boolean} condition
 * @param {string} message Technical description; never shown to the user.
 * @param {string} [detail] The cause in the user's words, for `describeImportError`.
 * @throws An error with the code `MALFORMED_FILE` if `condition` is false.
 */
export function assertWellFormed(condition, message, detail) {
  if (!condition) {
    const error = createCodedError(ERROR_CODES.MALFORMED_FILE, message);
    throw Object.assign(error, {detail});
  }
}
