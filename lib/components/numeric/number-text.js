import {roundToDecimals} from '../../math/scalar';

/**
 * How a number is shown and stepped.
 * @typedef {object} NumberFormat
 * @property {boolean} [isInteger]
 * @property {boolean} [isAngle] Whether the value is in degrees.
 * @property {string} [unit] Appended as it is.
 */

/**
 * @param {number} value
 * @param {NumberFormat} [format]
 * @returns {string} With two decimals, or three if the third is not 0.
 */
export function formatNumber(value, {isInteger, isAngle, unit = ''} = {}) {
  if (isAngle) {
    return `${roundToDecimals(value, 1)}°`;
  }
  const rounded = roundToDecimals(value, 3);
  return `${isInteger ? rounded : rounded.toFixed(3).replace(/0$/, '')}${unit}`;
}

/**
 * Reads a typed number. A decimal comma and a typographic minus are accepted.
 * @param {string} text
 * @param {import('../../math/scalar').Range} range
 * @param {NumberFormat} format
 * @returns {{value: number} | {error: string}}
 */
export function parseNumber(text, {min, max}, {isInteger}) {
  const normalized = text.replace(',', '.').replace('−', '-');
  const value = /^[-+]?(\d+\.?\d*|\.\d+)$/.test(normalized)
    ? Number(normalized)
    : NaN;
  if (value >= min && value <= max && (!isInteger || Number.isInteger(value))) {
    return {value};
  }
  return {
    error: `Enter a ${isInteger ? 'whole ' : ''}number from ${min} to ${max}.`,
  };
}
