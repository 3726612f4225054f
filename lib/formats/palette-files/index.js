import {createValidName} from '../../project/names';
import {assertSizeLimit} from '../assertions';
import {sampleCyclicGradient} from '../color-table';
import {fitStops} from '../fit-stops';
import {isMapText, parseMapGradient} from './fractint-map';
import {isGimpText, parseGimpGradient} from './gimp-gradient';
import {
  isUltraFractalText,
  parseUltraFractalGradient,
  splitUltraFractalText,
} from './ultra-fractal';

const MAX_TEXT_LENGTH = 8 * 1024 * 1024;
const MAX_GRADIENT_COUNT = 1000;

const PARSERS = {
  ggr: parseGimpGradient,
  map: parseMapGradient,
  ugr: parseUltraFractalGradient,
};

/**
 * The part of a palette file that holds one gradient.
 * @typedef {object} GradientSource
 * @property {'ggr' | 'map' | 'ugr'} format
 * @property {string} text
 * @property {string} [name] The name of the .ugr block.
 * @property {boolean} [isComplete] Whether the .ugr block has its closing brace.
 */

/**
 * @typedef {object} Gradient
 * @property {string} name Empty if the file gives none.
 * @property {{index: number, color: import('../color-table').Rgb}[]} entries
 * @property {number} period The number of indexes.
 */

/**
 * @param {string} text
 * @returns {boolean} Whether `text` looks like a .ugr, .gradient, .ggr or .map file.
 */
export function isPaletteText(text) {
  return isGimpText(text) || isUltraFractalText(text) || isMapText(text);
}

/**
 * @param {string} text `isPaletteText(text)` must be true.
 * @returns {GradientSource[]} One or more gradients.
 * @throws An error with the code `MALFORMED_FILE` or `FILE_TOO_LARGE`.
 */
export function splitPaletteFile(text) {
  assertSizeLimit('textLength', text.length, MAX_TEXT_LENGTH);
  if (isGimpText(text)) {
    return [{format: 'ggr', text}];
  }
  const sources = isUltraFractalText(text)
    ? splitUltraFractalText(text)
    : [{format: 'map', text}];
  assertSizeLimit('gradientCount', sources.length, MAX_GRADIENT_COUNT);
  return sources;
}

/**
 * Converts one gradient to a palette. Fitting the stops is slow, so call it in a worker.
 * @param {GradientSource} source
 * @param {string} defaultName The name of a gradient that has none.
 * @returns {import('../../project/types').Palette}
 * @throws An error with the code `MALFORMED_FILE`.
 */
export function convertGradient(source, defaultName) {
  const {name, entries, period} = PARSERS[source.format](source);
  return {
    name: createValidName(name || defaultName),
    stops: fitStops(sampleCyclicGradient(entries, period)),
  };
}
