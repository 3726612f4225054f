import {clampToRange, interpolateLinear} from '../../math/scalar';

const FRACTION_RANGE = {min: 0, max: 1};

/**
 * @param {import('../../math/scalar').Range} range
 * @param {boolean} isLogarithmic
 * @returns {{getFraction: (value: number) => number, getValue: (fraction: number) => number}}
 *   Conversions between a value and its position along the track, both clamped.
 */
export function createSliderScale(range, isLogarithmic) {
  const {min, max} = range;
  return {
    getFraction(value) {
      const clamped = clampToRange(value, range);
      return isLogarithmic
        ? Math.log(clamped / min) / Math.log(max / min)
        : (clamped - min) / (max - min);
    },
    getValue(fraction) {
      const clamped = clampToRange(fraction, FRACTION_RANGE);
      return isLogarithmic
        ? min * (max / min) ** clamped
        : interpolateLinear(min, max, clamped);
    },
  };
}
