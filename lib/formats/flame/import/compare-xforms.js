import {extractAffine} from '../../../math/affine';

/** @typedef {import('../symmetry-group').Xform} Xform */

/** Flame editors round to six decimal places. */
const TOLERANCE = 1e-5;

function areNumbersClose(first, second) {
  return (
    first.length === second.length &&
    first.every((value, index) => Math.abs(value - second[index]) <= TOLERANCE)
  );
}

/**
 * @param {Xform} first
 * @param {Xform} second
 * @returns {boolean} Whether their affines and bends are equal.
 */
export function haveSameGeometry(first, second) {
  const listCoefficients = (xform) =>
    [xform, xform.post].map(extractAffine).flatMap(Object.values);
  return (
    areNumbersClose(listCoefficients(first), listCoefficients(second)) &&
    JSON.stringify(first.bends) === JSON.stringify(second.bends)
  );
}

/**
 * @param {Xform[]} firstList
 * @param {Xform[]} secondList
 * @returns {boolean}
 */
export function areXformListsEqual(firstList, secondList) {
  const listSettings = ({weight, colorIndex, colorSpeed, opacity, chaos}) =>
    [weight, colorIndex, colorSpeed, opacity].concat(chaos);
  return (
    firstList.length === secondList.length &&
    firstList.every(
      (xform, index) =>
        areNumbersClose(listSettings(xform), listSettings(secondList[index])) &&
        haveSameGeometry(xform, secondList[index]),
    )
  );
}
