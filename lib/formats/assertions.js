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

/**
 * @param {string} name The name of the quantity, for the error message.
 * @param {number} value
 * @param {number} maxValue
 * @throws An error with the code `FILE_TOO_LARGE` if `value` exceeds `maxValue`.
 */
export function assertSizeLimit(name, value, maxValue) {
  if (value > maxValue) {
    throw createCodedError(
      ERROR_CODES.FILE_TOO_LARGE,
      `${name} must be at most ${maxValue}, got ${value}`,
    );
  }
}
