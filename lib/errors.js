/** Failures that callers handle separately. Screens choose the user's text by code. */
export const ERROR_CODES = {
  CANCELLED: 'CANCELLED',
  ENCODER_INTERRUPTED: 'ENCODER_INTERRUPTED',
  FILE_TOO_LARGE: 'FILE_TOO_LARGE',
  LIBRARY_UNAVAILABLE: 'LIBRARY_UNAVAILABLE',
  MALFORMED_FILE: 'MALFORMED_FILE',
  NO_SPACE: 'NO_SPACE',
  PERMISSION_DENIED: 'PERMISSION_DENIED',
  UNSUPPORTED_VERSION: 'UNSUPPORTED_VERSION',
  WORKER_FAILED: 'WORKER_FAILED',
};

/**
 * Creates an error with a `code` property.
 * @param {string} code One of `ERROR_CODES`.
 * @param {string} message Technical description; never shown to the user.
 * @param {unknown} [cause]
 * @returns {Error & {code: string}}
 */
export function createCodedError(code, message, cause) {
  return Object.assign(new Error(message, {cause}), {code});
}
