import {createCodedError, ERROR_CODES} from '../../errors';
import {truncateName} from '../../project/names';
import {sampleCyclicGradient} from '../color-table';
import {fitStops} from '../fit-stops';
import {assertSizeLimit} from '../size-limit';
import {isMapText, parseMapGradient} from './fractint-map';
import {isUltraFractalText, parseUltraFractalGradients} from './ultra-fractal';

const MAX_TEXT_LENGTH = 8 * 1024 * 1024;
const MAX_GRADIENT_COUNT = 1000;

/**
 * @typedef {object} Gradient
 * @property {string} name Empty if the file gives none.
 * @property {{index: number, color: import('../color-table').Rgb}[]} entries
 * @property {number} period The number of indexes.
 */

/**
 * @param {string} text
 * @returns {boolean} Whether `text` looks like a .ugr, .gradient or .map file.
 */
export function isPaletteText(text) {
  return isUltraFractalText(text) || isMapText(text);
}

/**
 * @param {string} text Of a .ugr, .gradient or .map file.
 * @param {{defaultName: string}} options The name of a palette that the file does not name.
 * @returns {import('../../project/types').Palette[]} At least one.
 * @throws An error with the code `MALFORMED_FILE` or `FILE_TOO_LARGE`.
 */
export function parsePaletteFile(text, {defaultName}) {
  assertSizeLimit('textLength', text.length, MAX_TEXT_LENGTH);
  if (!isPaletteText(text)) {
    throw createCodedError(
      ERROR_CODES.MALFORMED_FILE,
      'text is not a .ugr, .gradient or .map file',
    );
  }
  const gradients = isUltraFractalText(text)
    ? parseUltraFractalGradients(text)
    : [parseMapGradient(text)];
  assertSizeLimit('gradientCount', gradients.length, MAX_GRADIENT_COUNT);
  return gradients.map(({name, entries, period}) => ({
    name: truncateName(name || defaultName),
    stops: fitStops(sampleCyclicGradient(entries, period)),
  }));
}
