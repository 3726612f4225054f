/** Degrees for each step size, so that round angles are easy to reach. */
const ANGLE_STEPS = {0.001: 0.1, 0.01: 1, 0.1: 5, 1: 45};

/**
 * @param {number} stepSize The user's chosen step.
 * @param {import('./number-text').NumberFormat} format
 * @returns {number} What − and + change a value of `format` by.
 */
export function getIncrement(stepSize, {isInteger, isAngle}) {
  if (isInteger) {
    return 1;
  }
  return isAngle ? ANGLE_STEPS[stepSize] : stepSize;
}

/**
 * Bounds one step of a logarithmic field to a factor of 2. The bounds are reciprocal, so − is still
 * the inverse of +.
 * @param {number} value Can be below `trackRange.min` if it was typed.
 * @param {import('../../math/scalar').Range} trackRange
 * @returns {import('../../math/scalar').Range} The values that one step from `value` can reach.
 */
export function getLogarithmicStepRange(value, trackRange) {
  return {
    min: Math.min(value, Math.max(value / 2, trackRange.min)),
    max: Math.max(2 * value, trackRange.min),
  };
}
