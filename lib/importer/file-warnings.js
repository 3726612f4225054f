import {createWarningLog} from '../formats/flame/warning-log';
import {describeCounts} from '../project/describe-project';
import {quoteName} from '../project/names';

/** @typedef {import('../project/types').Warning} Warning */

/** The decoder's substitute for an invalid byte sequence. */
const REPLACEMENT_CHARACTER = '\ufffd';

const TRUNCATION_WARNING = {
  title: 'This file ends early',
  message: 'It may not have finished copying, so later pieces may be missing.',
};

/** Returns the one warning of `template` that lists `names`, or none if `names` is empty. */
function createListWarnings(names, template) {
  const {addWarning, getWarnings} = createWarningLog();
  names.forEach((name) => addWarning(template, quoteName(name)));
  return getWarnings();
}

/**
 * @param {{name: string}[]} items Projects or palettes.
 * @returns {Warning[]} A warning if a name has characters that could not be decoded.
 */
export function createNameWarnings(items) {
  const names = items
    .map(({name}) => name)
    .filter((name) => name.includes(REPLACEMENT_CHARACTER));
  return createListWarnings(names, (nameList) => ({
    title: 'Some letters couldn’t be read',
    message: `The file isn’t saved as Unicode (UTF-8), so letters are missing from ${nameList}.`,
  }));
}

/**
 * @param {import('./import-result').ImportResult} result
 * @returns {Warning[]} The warnings about the file as a whole, without those of its entries.
 */
export function listFileWarnings(result) {
  const skippedItems = describeCounts({
    file: result.skippedFileCount,
    palette: result.skippedPaletteCount,
  });
  return [
    result.isTruncated && TRUNCATION_WARNING,
    ...createListWarnings(result.skippedFlameNames, (nameList) => ({
      title: 'Part of this file can’t be opened',
      message: `Left out because of damage: ${nameList}.`,
    })),
    skippedItems && {
      title: `${skippedItems} couldn’t be opened`,
      message: 'Everything else was read.',
    },
    ...createNameWarnings(result.palettes),
  ].filter(Boolean);
}
