/**
 * @param {unknown} value
 * @returns {string} Indented JSON with a final newline.
 */
export function formatJson(value) {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/**
 * @param {string} text JSON, with or without a byte order mark.
 * @returns {unknown} `undefined` if `text` is not JSON, which every schema then rejects.
 */
export function parseJson(text) {
  try {
    // `trimStart` counts U+FEFF as white space.
    return JSON.parse(text.trimStart());
  } catch {
    return undefined;
  }
}
