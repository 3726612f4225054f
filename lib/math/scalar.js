/** One full turn, in radians. */
export const TAU = 2 * Math.PI;

/**
 * @typedef {object} Range Inclusive bounds.
 * @property {number} min
 * @property {number} max
 */

/**
 * @param {number} value
 * @param {Range} range
 * @returns {number} The value in `range` that is nearest to `value`.
 */
export function clampToRange(value, {min, max}) {
  return Math.min(max, Math.max(min, value));
}

/**
 * @param {number} start Result at `fraction` 0.
 * @param {number} end Result at `fraction` 1.
 * @param {number} fraction
 * @returns {number}
 */
export function interpolateLinear(start, end, fraction) {
  return start + (end - start) * fraction;
}

/**
 * @param {number} degrees
 * @returns {number}
 */
export function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/**
 * @param {number} radians
 * @returns {number}
 */
export function convertToDegrees(radians) {
  return (radians * 180) / Math.PI;
}

/**
 * Rounds `value` to `decimalCount` decimal places. Never returns negative zero.
 * @param {number} value
 * @param {number} decimalCount
 * @returns {number}
 */
export function roundToDecimals(value, decimalCount) {
  return Number(value.toFixed(decimalCount)) + 0;
}

/**
 * @param {number} value
 * @param {number} interval
 * @param {number} tolerance
 * @returns {number} The nearest multiple of `interval` if it is within `tolerance`, else `value`.
 */
export function snapToMultiple(value, interval, tolerance) {
  const multiple = interval * Math.round(value / interval) + 0;
  return Math.abs(value - multiple) <= tolerance ? multiple : value;
}
