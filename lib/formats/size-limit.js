import {createCodedError, ERROR_CODES} from '../errors';

/**
 * @param {string} name Of the quantity, for the error message.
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
