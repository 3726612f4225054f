/**
 * @typedef {object} ImportEntry
 * @property {import('../project/types').Project} project
 * @property {import('../project/types').Warning[]} warnings
 */

/**
 * @typedef {object} ImportResult
 * @property {ImportEntry[]} entries
 * @property {import('../project/types').Palette[]} palettes
 * @property {number} skippedFileCount Files in an archive that could not be opened.
 * @property {number} skippedPaletteCount Corrupt palettes in a file whose others opened.
 * @property {string[]} skippedFlameNames Corrupt flames in a file whose others opened.
 * @property {boolean} isTruncated Whether a flame file ends inside an element.
 * @property {boolean} isLibrary Whether the file is an archive from `packLibrary`.
 */

/**
 * @param {object[]} items
 * @param {string} name A numeric field, which counts as 0 where it is missing.
 * @returns {number} The sum of that field over `items`.
 */
export const sumField = (items, name) =>
  items.reduce((sum, item) => sum + (item[name] ?? 0), 0);

/**
 * @param {ImportResult} result
 * @returns {number} The number of its projects and palettes.
 */
export const countItems = ({entries, palettes}) =>
  entries.length + palettes.length;

/**
 * @param {Partial<ImportResult>[]} results
 * @returns {ImportResult} One result with the items of all `results`, in order.
 */
export function mergeResults(results) {
  const concatenateField = (name) =>
    results.flatMap((result) => result[name] ?? []);
  return {
    entries: concatenateField('entries'),
    palettes: concatenateField('palettes'),
    skippedFileCount: sumField(results, 'skippedFileCount'),
    skippedPaletteCount: sumField(results, 'skippedPaletteCount'),
    skippedFlameNames: concatenateField('skippedFlameNames'),
    isTruncated: results.some(({isTruncated}) => isTruncated),
    isLibrary: results.some(({isLibrary}) => isLibrary),
  };
}
