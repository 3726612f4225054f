import {roundToDecimals} from '../math/scalar';
import {BUILT_IN_PALETTES} from './built-in-palettes';

/** @typedef {import('./types').Palette} Palette */

/** The fraction of shuffles that traverse the gradient twice. */
const REPEAT_PROBABILITY = 0.25;

/**
 * @param {Palette} first
 * @param {Palette} second
 * @returns {boolean} Whether their names and stops are equal.
 */
export function isSamePalette(first, second) {
  return (
    first.name === second.name &&
    first.stops.length === second.stops.length &&
    first.stops.every(
      ({pos, color}, index) =>
        pos === second.stops[index].pos && color === second.stops[index].color,
    )
  );
}

/**
 * @param {Palette} palette
 * @returns {Partial<import('./types').Project>} The fields with which a project plots exactly the
 *   colors of `palette`.
 */
export function getPaletteFields(palette) {
  return {palette, paletteHue: 0};
}

/**
 * @param {Palette} currentPalette
 * @param {import('../math/random-source').RandomSource} randomSource
 * @returns {import('../engine/palette').ColorFields} A built-in palette other than
 *   `currentPalette`, with a random shift and repeat.
 */
export function sampleColorFields(
  currentPalette,
  {pickRandomItem, sampleBoolean, sampleNumber},
) {
  const palettes = BUILT_IN_PALETTES.filter(
    ({name}) => name !== currentPalette.name,
  );
  return {
    ...getPaletteFields(pickRandomItem(palettes)),
    paletteShift: roundToDecimals(sampleNumber(0, 1), 2),
    paletteRepeat: sampleBoolean(REPEAT_PROBABILITY) ? 2 : 1,
  };
}
