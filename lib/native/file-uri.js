const FILE_SCHEME_PREFIX = 'file://';

/**
 * @param {string} path An absolute path.
 * @returns {string} A `file:` URI. `#`, `?` and `%` in a file name are percent-encoded too.
 */
export function convertPathToUri(path) {
  return FILE_SCHEME_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/**
 * @param {string} uri A `file:` URI with an empty host.
 * @returns {string} The percent-decoded absolute path.
 */
export function convertUriToPath(uri) {
  return decodeURIComponent(uri.slice(FILE_SCHEME_PREFIX.length));
}
