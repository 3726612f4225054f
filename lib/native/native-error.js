import {createCodedError} from '../errors';

/**
 * @param {Error & {code?: string}} error A native module's rejection.
 * @param {Record<string, string>} errorCodesByNativeCode The values are of `ERROR_CODES`.
 * @returns {Error} An error with the app's code, or `error` itself if its code is not listed.
 */
export function convertNativeError(error, errorCodesByNativeCode) {
  const code = errorCodesByNativeCode[error.code];
  return code ? createCodedError(code, error.message, error) : error;
}
