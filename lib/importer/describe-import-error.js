import {ERROR_CODES} from '../errors';

const DETAILS_BY_CODE = {
  [ERROR_CODES.FILE_TOO_LARGE]: 'It is too large, or holds too many pieces.',
  [ERROR_CODES.LIBRARY_UNAVAILABLE]:
    'Nothing is wrong with it, but your saved pieces didn’t load. Tap Retry in the Menu, then import it again.',
  [ERROR_CODES.NO_SPACE]: 'Not enough space. Free some up, then try again.',
  [ERROR_CODES.UNSUPPORTED_VERSION]:
    'It was made by a newer version of Filigree. Update the app, then try again.',
  [ERROR_CODES.WORKER_FAILED]:
    'Filigree stopped while reading it, perhaps for lack of memory. Close other apps, then try again.',
};

/** For a failure of the file system, the picker or the sending app. */
const READ_FAILURE_DETAIL =
  'Your device couldn’t read it. If it is stored in the cloud, download it first, then try again.';

/**
 * @param {{code?: string}} error
 * @returns {boolean} Whether the cause is the content of the file, and not the device or the app.
 */
export const isContentError = ({code}) =>
  [
    ERROR_CODES.FILE_TOO_LARGE,
    ERROR_CODES.MALFORMED_FILE,
    ERROR_CODES.UNSUPPORTED_VERSION,
  ].includes(code);

/** Names the invalid field, for a user who edited the project's JSON. */
function describeSchemaError(error) {
  const path = error.cause?.issues?.[0].path ?? [];
  const fieldName = path.filter((key) => typeof key === 'string').pop();
  if (fieldName === undefined) {
    return null;
  }
  const [rootName, moveIndex] = path;
  const location =
    rootName === 'moves' && moveIndex !== undefined
      ? ` in Move ${moveIndex + 1}`
      : '';
  return `The value of “${fieldName}”${location} is missing or not allowed.`;
}

/**
 * @param {Error & {code?: string, detail?: string}} error A rejection of `importFile` or of the
 *   `FileImportSource`.
 * @returns {{title: string, detail: string | null, isRetryable: boolean}} Text for the user.
 *   `detail` is `null` if the content is of no known format.
 */
export function describeImportError(error) {
  return {
    title: "This file can't be opened.",
    detail:
      error.code === ERROR_CODES.MALFORMED_FILE
        ? (error.detail ?? describeSchemaError(error))
        : (DETAILS_BY_CODE[error.code] ?? READ_FAILURE_DETAIL),
    isRetryable:
      !isContentError(error) && error.code !== ERROR_CODES.LIBRARY_UNAVAILABLE,
  };
}
