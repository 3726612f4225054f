import {
  createSimilarity,
  extractAffine,
  IDENTITY_AFFINE,
} from '../../../engine/affine';
import {TAU} from '../../../engine/math';
import {createSymmetryAffines} from '../../../engine/symmetry';
import {LIMITS} from '../../../project/limits';
import {createLinearBend} from '../merge-bends';
import {createSymmetricCopies, MIRROR_AFFINE} from '../symmetry-group';
import {IMPORT_WARNINGS} from './warnings';

/** @typedef {import('./read-transform').Transform} Transform */

/** Flame editors round coefficients to six decimal places. */
const COEFFICIENT_TOLERANCE = 1e-5;

/** Bounds the transforms that one `<symmetry>` element adds. */
const MAX_ELEMENT_ORDER = 100;

const getGroupSize = ({symmetry, isMirrored}) =>
  symmetry * (isMirrored ? 2 : 1);

/** Every symmetry that a project can have, the largest group first. */
const SYMMETRY_GROUPS = Array.from(
  {length: LIMITS.symmetry.max},
  (_, index) => index + 1,
)
  .flatMap((symmetry) =>
    [false, true].map((isMirrored) => ({symmetry, isMirrored})),
  )
  .sort((first, second) => getGroupSize(second) - getGroupSize(first));

function areAffinesClose(first, second) {
  return Object.entries(extractAffine(first)).every(
    ([key, value]) => Math.abs(value - second[key]) <= COEFFICIENT_TOLERANCE,
  );
}

function haveSameGeometry(first, second) {
  return (
    areAffinesClose(first, second) &&
    areAffinesClose(first.post, second.post) &&
    JSON.stringify(first.bends) === JSON.stringify(second.bends)
  );
}

function areTransformsEqual(first, second) {
  return (
    ['weight', 'colorIndex', 'colorSpeed', 'opacity'].every(
      (key) => first[key] === second[key],
    ) && haveSameGeometry(first, second)
  );
}

function createSymmetryTransform(affine) {
  return {
    ...extractAffine(affine),
    weight: 1,
    colorIndex: 0,
    colorSpeed: 0,
    bends: [createLinearBend(1)],
    post: IDENTITY_AFFINE,
    opacity: 1,
  };
}

function isSymmetryTransform(transform, affine) {
  return (
    transform.colorSpeed === 0 &&
    haveSameGeometry(transform, createSymmetryTransform(affine))
  );
}

const listRotations = (symmetry) =>
  createSymmetryAffines({symmetry, isMirrored: false}).slice(1);

/**
 * @param {import('./flame-source').FlameSource} source
 * @returns {Transform[]} The transforms that `<symmetry>` elements stand for: the rotations of
 *   order |kind|, and a reflection if `kind` is negative.
 */
export function readSymmetryTransforms({getChildren, addWarning}) {
  return getChildren('symmetry').flatMap((element) => {
    const kind = Math.trunc(element.getNumber('kind'));
    if (kind === 0) {
      addWarning(IMPORT_WARNINGS.omittedSetting, 'random symmetry');
    } else if (Math.abs(kind) > MAX_ELEMENT_ORDER) {
      addWarning(IMPORT_WARNINGS.clampedValue, 'the symmetry');
    }
    const rotations = listRotations(
      Math.min(Math.abs(kind), MAX_ELEMENT_ORDER),
    );
    return (kind < 0 ? [MIRROR_AFFINE, ...rotations] : rotations).map(
      createSymmetryTransform,
    );
  });
}

/** The inverse of `createSymmetricCopies`. The last group is trivial and always matches. */
function foldSymmetricCopies(transforms) {
  const selectOriginals = (group) =>
    transforms.filter((_, index) => index % getGroupSize(group) === 0);
  const matchingGroup = SYMMETRY_GROUPS.find(
    (group) =>
      transforms.length % getGroupSize(group) === 0 &&
      createSymmetricCopies(selectOriginals(group), group).every(
        (copy, index) => areTransformsEqual(copy, transforms[index]),
      ),
  );
  return {transforms: selectOriginals(matchingGroup), ...matchingGroup};
}

/** Returns the rotations among `transforms`, by angle, if they are all those of one order. */
function findRotationGroup(transforms) {
  const getAngle = ({a, d}) => (Math.atan2(d, a) + TAU) % TAU;
  const rotations = transforms
    .filter((transform) =>
      isSymmetryTransform(
        transform,
        createSimilarity({angle: getAngle(transform)}),
      ),
    )
    .sort((first, second) => getAngle(first) - getAngle(second));
  const isGroup = listRotations(rotations.length + 1).every((affine, index) =>
    areAffinesClose(affine, rotations[index]),
  );
  return isGroup ? rotations : [];
}

/** Keeps the shape that symmetry transforms draw, but not each copy's share of the points. */
function replaceSymmetryTransforms(transforms) {
  const rotations = findRotationGroup(transforms);
  const mirror = transforms.find((transform) =>
    isSymmetryTransform(transform, MIRROR_AFFINE),
  );
  const replaced = new Set([...rotations, mirror]);
  const others = transforms.filter((transform) => !replaced.has(transform));
  const isMirrored = mirror !== undefined;
  if (rotations.length < LIMITS.symmetry.max) {
    return {transforms: others, symmetry: rotations.length + 1, isMirrored};
  }
  // Repeating the smallest rotation reaches all the others.
  const weight = rotations.reduce((sum, rotation) => sum + rotation.weight, 0);
  return {
    transforms: [...others, {...rotations[0], weight}],
    symmetry: 1,
    isMirrored,
  };
}

/**
 * Expresses as much of `transforms` as possible through a project's iterated symmetry: always
 * where that is exact, and otherwise only if they exceed the Move limit.
 * @param {Transform[]} transforms
 * @param {import('../warning-log').AddWarning} addWarning
 * @returns {{transforms: Transform[]} & import('../symmetry-group').SymmetryGroup}
 */
export function extractSymmetry(transforms, addWarning) {
  const folded = foldSymmetricCopies(transforms);
  if (getGroupSize(folded) > 1 || transforms.length <= LIMITS.moveCount.max) {
    return folded;
  }
  const replaced = replaceSymmetryTransforms(transforms);
  if (replaced.transforms.length < transforms.length) {
    addWarning(IMPORT_WARNINGS.approximateSymmetry);
  }
  return replaced;
}

/**
 * Converts JWildfire's post symmetry, which copies the plotted point.
 * @param {import('./flame-source').FlameSource} source
 * @param {import('../symmetry-group').SymmetryGroup} iteratedGroup Found in the transforms.
 * @returns {Partial<import('../../../project/types').Project>}
 */
export function convertPostSymmetry({reader, addWarning}, iteratedGroup) {
  const type = reader.getText('post_symmetry_type') ?? 'NONE';
  if (type === 'NONE') {
    return {};
  }
  const symmetry = reader.getNumber('post_symmetry_order');
  const isExpressible =
    type === 'POINT' &&
    getGroupSize(iteratedGroup) === 1 &&
    SYMMETRY_GROUPS.some((group) => group.symmetry === symmetry) &&
    ['x', 'y'].every(
      (axis) => reader.getNumber(`post_symmetry_centre_${axis}`) === 0,
    );
  if (!isExpressible) {
    addWarning(IMPORT_WARNINGS.omittedSetting, 'this kind of post symmetry');
    return {};
  }
  return {symmetry, symmetryMode: 'plotted'};
}
