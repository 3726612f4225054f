import tinycolor from 'tinycolor2';

/** @typedef {{h: number, s: number, l: number}} Hsl Degrees, percent and percent. */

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
  return tinycolor({
    h,
    s: `${s.toFixed(2)}%`,
    l: `${l.toFixed(2)}%`,
  }).toHexString();
}
