import {createCodedError, ERROR_CODES} from '../errors';

/**
 * @param {boolean} condition
 * @param {string} message Technical description; never shown to the user.
 * @throws An error with the code `MALFORMED_FILE` if `condition` is false.
 */
export function assertWellFormed(condition, message) {
  if (!condition) {
    throw createCodedError(ERROR_CODES.MALFORMED_FILE, message);
  }
}
