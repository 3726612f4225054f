import {ERROR_CODES} from '../errors';

const DETAILS_BY_CODE = {
  [ERROR_CODES.FILE_TOO_LARGE]: 'It is too large, or holds too many pieces.',
  [ERROR_CODES.NO_SPACE]: 'Not enough space. Free some up, then try again.',
  [ERROR_CODES.UNSUPPORTED_VERSION]:
    'It was made by a newer version of Filigree. Update the app, then try again.',
};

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
 * @returns {{title: string, detail: string | null}} Text for the user.
 */
export function describeImportError(error) {
  return {
    title: "This file can't be opened.",
    detail:
      DETAILS_BY_CODE[error.code] ?? error.detail ?? describeSchemaError(error),
  };
}
