import {createSymmetryAffines, MIRROR_AFFINE} from '../../../engine/symmetry';
import {getTotalWeight} from '../../../engine/transform';
import {createSimilarity, extractAffine} from '../../../math/affine';
import {roundToDecimals, TAU} from '../../../math/scalar';
import {LIMITS} from '../../../project/limits';
import {
  createSymmetricCopies,
  createSymmetryXform,
  createXaosCopies,
  getGroupSize,
} from '../symmetry-group';
import {IMPORT_WARNINGS} from './warnings';

/** @typedef {import('../symmetry-group').Xform} Xform */

/** Flame editors round to six decimal places. */
const DECIMAL_COUNT = 6;
const TOLERANCE = 1e-5;

/** Every symmetry that a project can have, the largest group first. */
const SYMMETRY_GROUPS = Array.from(
  {length: LIMITS.symmetry.max},
  (_, index) => index + 1,
)
  .flatMap((symmetry) =>
    [false, true].map((isMirrored) => ({symmetry, isMirrored})),
  )
  .filter((group) => getGroupSize(group) > 1)
  .sort((first, second) => getGroupSize(second) - getGroupSize(first));

function areNumbersClose(first, second) {
  return (
    first.length === second.length &&
    first.every((value, index) => Math.abs(value - second[index]) <= TOLERANCE)
  );
}

function haveSameGeometry(first, second) {
  const listCoefficients = (xform) =>
    [xform, xform.post].map(extractAffine).flatMap(Object.values);
  return (
    areNumbersClose(listCoefficients(first), listCoefficients(second)) &&
    JSON.stringify(first.bends) === JSON.stringify(second.bends)
  );
}

function areXformListsEqual(firstList, secondList) {
  const listSettings = ({
    weight,
    colorIndex,
    colorSpeed,
    opacity,
    chaos = [],
  }) => [weight, colorIndex, colorSpeed, opacity].concat(chaos);
  return (
    firstList.length === secondList.length &&
    firstList.every(
      (xform, index) =>
        areNumbersClose(listSettings(xform), listSettings(secondList[index])) &&
        haveSameGeometry(xform, secondList[index]),
    )
  );
}

/** The inverse of `createSymmetricCopies`, or `null` if `xforms` are not its result. */
function foldSymmetricCopies(xforms, group) {
  const baseXforms = xforms.filter(
    (_, index) => index % getGroupSize(group) === 0,
  );
  const isMatch =
    xforms.length % getGroupSize(group) === 0 &&
    areXformListsEqual(createSymmetricCopies(baseXforms, group), xforms);
  return isMatch ? {xforms: baseXforms, ...group} : null;
}

/** The inverse of `createXaosCopies`, or `null` if `xforms` are not its result. */
function foldXaosCopies(xforms, group) {
  const groupSize = getGroupSize(group);
  const originalCount = xforms.length - 2 * groupSize;
  if (originalCount < 1 || originalCount > LIMITS.moveCount.max) {
    return null;
  }
  const baseXforms = xforms
    .slice(0, originalCount)
    .map(({chaos, ...xform}) => ({
      ...xform,
      opacity: roundToDecimals(
        groupSize * (chaos?.[originalCount] ?? 0),
        DECIMAL_COUNT,
      ),
    }));
  return areXformListsEqual(createXaosCopies(baseXforms, group), xforms)
    ? {xforms: baseXforms, ...group, symmetryMode: 'plotted'}
    : null;
}

function isSymmetryXform(xform, affine) {
  return (
    xform.colorSpeed === 0 &&
    haveSameGeometry(xform, createSymmetryXform(affine))
  );
}

/** Returns the rotations among `xforms`, sorted by angle, or `[]` unless they form a cyclic group. */
function findRotationGroup(xforms) {
  const getRotationAngle = ({a, d}) => (Math.atan2(d, a) + TAU) % TAU;
  const rotations = xforms
    .filter((xform) =>
      isSymmetryXform(
        xform,
        createSimilarity({angle: getRotationAngle(xform)}),
      ),
    )
    .sort(
      (first, second) => getRotationAngle(first) - getRotationAngle(second),
    );
  const affines = createSymmetryAffines({
    symmetry: rotations.length + 1,
    isMirrored: false,
  });
  const isGroup = rotations.every((xform, index) =>
    isSymmetryXform(xform, affines[index + 1]),
  );
  return isGroup ? rotations : [];
}

/**
 * Replaces the rotations and the reflection among `xforms` with iterated symmetry, which keeps the
 * attractor's shape but not the density of each copy. Returns `null` if there is none to replace.
 */
function replaceSymmetryXforms(xforms) {
  const rotations = findRotationGroup(xforms);
  const mirror = xforms.find((xform) => isSymmetryXform(xform, MIRROR_AFFINE));
  const symmetryXforms = new Set([...rotations, mirror]);
  const otherXforms = xforms.filter((xform) => !symmetryXforms.has(xform));
  if (otherXforms.length === 0 || otherXforms.length === xforms.length) {
    return null;
  }
  const isMirrored = mirror !== undefined;
  if (rotations.length < LIMITS.symmetry.max) {
    return {xforms: otherXforms, symmetry: rotations.length + 1, isMirrored};
  }
  // Repeating the smallest rotation reaches all the others.
  return {
    xforms: [
      ...otherXforms,
      {...rotations[0], weight: getTotalWeight(rotations)},
    ],
    symmetry: 1,
    isMirrored,
  };
}

/**
 * Expresses part of `xforms` through a project's symmetry: always where that is exact, and
 * otherwise only if they exceed the Move limit.
 * @param {Xform[]} xforms
 * @param {import('../warning-log').AddWarning} addWarning
 * @returns {{xforms: Xform[], symmetry: number, isMirrored: boolean, symmetryMode?: 'plotted'}}
 */
export function extractSymmetry(xforms, addWarning) {
  for (const group of SYMMETRY_GROUPS) {
    const exactResult =
      foldSymmetricCopies(xforms, group) ?? foldXaosCopies(xforms, group);
    if (exactResult) {
      return exactResult;
    }
  }
  const approximation =
    xforms.length > LIMITS.moveCount.max && replaceSymmetryXforms(xforms);
  if (!approximation) {
    return {xforms, symmetry: 1, isMirrored: false};
  }
  addWarning(IMPORT_WARNINGS.approximateSymmetry);
  return approximation;
}
