/**
 * @param {ArrayLike<number>} values An array or a typed array.
 * @returns {number} 0 if `values` is empty.
 */
export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * @param {ArrayLike<number>} values An array or a typed array that is not empty.
 * @returns {number} The arithmetic mean of `values`.
 */
export function getMean(values) {
  return sumValues(values) / values.length;
}
