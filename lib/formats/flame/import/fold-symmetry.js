import {isIdentityAffine} from '../../../math/affine';
import {roundToDecimals} from '../../../math/scalar';
import {LIMITS} from '../../../project/limits';
import {
  createRotatingBend,
  createSymmetricCopies,
  createXaosCopies,
  formatSymmetry,
  getGroupSize,
  MIRROR_ANGLE_ATTRIBUTE,
  SYMMETRY_ATTRIBUTE,
} from '../symmetry-group';
import {areXformListsEqual} from './compare-xforms';

/** @typedef {import('../symmetry-group').Xform} Xform */
/** @typedef {import('../symmetry-group').SymmetryGroup & {symmetryMode?: string}} Symmetry */

const OPACITY_DECIMAL_COUNT = 6;

/** Every symmetry that a project can have, the largest group first. */
const SYMMETRIES = Array.from(
  {length: LIMITS.symmetry.max},
  (_, index) => index + 1,
)
  .flatMap((symmetry) =>
    [false, true].map((isMirrored) => ({symmetry, isMirrored})),
  )
  .flatMap((group) =>
    ['iterated', 'plotted'].map((symmetryMode) => ({...group, symmetryMode})),
  )
  .filter((group) => getGroupSize(group) > 1)
  .sort((first, second) => getGroupSize(second) - getGroupSize(first));

/** Release 1.0.0 wrote no `SYMMETRY_ATTRIBUTE`, and other editors drop it when they save. */
function listCandidates(reader) {
  const text = reader.getText(SYMMETRY_ATTRIBUTE);
  const mirrorAngle = reader.getNumber(MIRROR_ANGLE_ATTRIBUTE);
  return SYMMETRIES.filter(
    (symmetry) => !text || formatSymmetry(symmetry) === text,
  ).map((symmetry) => ({...symmetry, mirrorAngle}));
}

/** The inverse of `createSymmetricCopies`, or `null` if `xforms` are not its result. */
function foldSymmetricCopies(xforms, group) {
  const groupSize = getGroupSize(group);
  if (xforms.length % groupSize !== 0) {
    return null;
  }
  const isFirstCopy = (_, index) => index % groupSize === 0;
  const baseXforms = xforms
    .filter(isFirstCopy)
    .map((xform) => ({...xform, chaos: xform.chaos.filter(isFirstCopy)}));
  return areXformListsEqual(createSymmetricCopies(baseXforms, group), xforms)
    ? baseXforms
    : null;
}

/** The inverse of `createXaosCopies`, or `null` if `xforms` are not its result. */
function foldXaosCopies(xforms, group) {
  const groupSize = getGroupSize(group);
  const baseCount = xforms.findIndex(({opacity}) => opacity > 0);
  if (baseCount < 1 || (xforms.length - baseCount) % (2 * groupSize) !== 0) {
    return null;
  }
  const baseXforms = xforms.slice(0, baseCount).map((xform) => {
    const blockStart = xform.chaos.findIndex(
      (factor, index) => index >= baseCount && factor > 0,
    );
    const inverse =
      blockStart === -1 ? undefined : xforms[blockStart + groupSize];
    const chaos = (inverse ?? xform).chaos.slice(0, baseCount);
    const maxFactor = Math.max(...chaos);
    return {
      ...xform,
      opacity: roundToDecimals(
        groupSize * (xform.chaos[blockStart] ?? 0),
        OPACITY_DECIMAL_COUNT,
      ),
      chaos: chaos.map((factor) => factor / maxFactor),
    };
  });
  return areXformListsEqual(createXaosCopies(baseXforms, group), xforms)
    ? baseXforms
    : null;
}

/**
 * Reverses the way in which an export expresses symmetry through its transforms.
 * @param {Xform[]} xforms
 * @param {import('./attribute-reader').AttributeReader} reader Reads the `<flame>`.
 * @returns {(Symmetry & {xforms: Xform[]}) | null} `null` if no symmetry gives exactly `xforms`.
 */
export function foldSymmetry(xforms, reader) {
  for (const symmetry of listCandidates(reader)) {
    const foldCopies =
      symmetry.symmetryMode === 'iterated'
        ? foldSymmetricCopies
        : foldXaosCopies;
    const baseXforms = foldCopies(xforms, symmetry);
    if (baseXforms) {
      return {xforms: baseXforms, ...symmetry};
    }
  }
  return null;
}

/**
 * Reverses the way in which an export expresses plotted symmetry through its final transform.
 * @param {import('../../../project/types').Lens | null} lens
 * @param {Symmetry} group Found in the other transforms.
 * @param {import('./attribute-reader').AttributeReader} reader Reads the `<flame>`.
 * @returns {Symmetry & {lens: import('../../../project/types').Lens | null}}
 */
export function foldRotatingLens(lens, group, reader) {
  const isMatch = ({symmetry, symmetryMode, isMirrored}) =>
    symmetryMode === 'plotted' &&
    !isMirrored &&
    JSON.stringify(lens.bend) === JSON.stringify(createRotatingBend(symmetry));
  const symmetry =
    lens?.enabled &&
    !lens.post &&
    getGroupSize(group) === 1 &&
    listCandidates(reader).find(isMatch);
  return symmetry
    ? {...symmetry, lens: isIdentityAffine(lens) ? null : {...lens, bend: null}}
    : {...group, lens};
}
