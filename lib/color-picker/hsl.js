import tinycolor from 'tinycolor2';

import {clampToRange, roundToDecimals} from '../math/scalar';

/** @typedef {{h: number, s: number, l: number}} Hsl Degrees, percent and percent. */

/** Outside this lightness range, every hue and saturation looks black or white. */
const CHROMATIC_LIGHTNESS_RANGE = {min: 3, max: 97};

/** The values that `setHslChannel` gives to channels that would mask the changed one. */
const VISIBLE_LIGHTNESS_RANGE = {min: 20, max: 80};
const VISIBLE_SATURATION = 70;

// tinycolor reads "1.00%" as 100%, so the text must have no trailing zeros.
const formatPercent = (percent) => `${roundToDecimals(percent, 2)}%`;

/**
 * @param {string} color
 * @returns {Hsl}
 */
export function convertToHsl(color) {
  const {h, s, l} = tinycolor(color).toHsl();
  return {h, s: 100 * s, l: 100 * l};
}

/**
 * @param {Hsl} hsl
 * @returns {string} `#rrggbb`.
 */
export function convertToHex({h, s, l}) {
  return tinycolor({h, s: formatPercent(s), l: formatPercent(l)}).toHexString();
}

/**
 * Sets one channel, and adjusts the others if the change would have no effect: hue has none on a
 * gray, and neither hue nor saturation has any on black or white.
 * @param {Hsl} hsl
 * @param {'h' | 's' | 'l'} channel
 * @param {number} value
 * @returns {Hsl}
 */
export function setHslChannel({h, s, l}, channel, value) {
  if (channel === 'l') {
    return {h, s, l: value};
  }
  const isChromatic = l === clampToRange(l, CHROMATIC_LIGHTNESS_RANGE);
  return {
    h,
    s: s === 0 ? VISIBLE_SATURATION : s,
    l: isChromatic ? l : clampToRange(l, VISIBLE_LIGHTNESS_RANGE),
    [channel]: value,
  };
}
