import {createSymmetryAffines, MIRROR_AFFINE} from '../../../engine/symmetry';
import {createSimilarity} from '../../../math/affine';
import {TAU} from '../../../math/scalar';
import {sumValues} from '../../../math/statistics';
import {LIMITS} from '../../../project/limits';
import {createSymmetryXform} from '../symmetry-group';
import {haveSameGeometry} from './compare-xforms';
import {selectXforms} from './xaos';

/** @typedef {import('../symmetry-group').Xform} Xform */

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
 * attractor's shape but not the density of each copy.
 * @param {Xform[]} xforms
 * @returns {{xforms: Xform[], symmetry: number, isMirrored: boolean} | null} `null` if there is
 *   none to replace.
 */
export function approximateSymmetry(xforms) {
  const rotations = findRotationGroup(xforms);
  const mirror = xforms.find((xform) => isSymmetryXform(xform, MIRROR_AFFINE));
  const symmetryXforms = new Set([...rotations, mirror]);
  const otherXforms = xforms.filter((xform) => !symmetryXforms.has(xform));
  if (otherXforms.length === 0 || otherXforms.length === xforms.length) {
    return null;
  }
  const isMirrored = mirror !== undefined;
  if (rotations.length < LIMITS.symmetry.max) {
    return {
      xforms: selectXforms(xforms, otherXforms),
      symmetry: rotations.length + 1,
      isMirrored,
    };
  }
  // Repeating the smallest rotation reaches all the others.
  const keptXforms = selectXforms(xforms, [...otherXforms, rotations[0]]);
  keptXforms[otherXforms.length].weight = sumValues(
    rotations.map(({weight}) => weight),
  );
  return {xforms: keptXforms, symmetry: 1, isMirrored};
}
