import {sumValues} from '../math/statistics';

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
    skippedFileCount: sumValues(concatenateField('skippedFileCount')),
    skippedPaletteCount: sumValues(concatenateField('skippedPaletteCount')),
    skippedFlameNames: concatenateField('skippedFlameNames'),
    isTruncated: results.some(({isTruncated}) => isTruncated),
    isLibrary: results.some(({isLibrary}) => isLibrary),
  };
}
