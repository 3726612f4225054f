import {
  composeAffines,
  createSimilarity,
  IDENTITY_AFFINE,
} from '../math/affine';
import {convertToRadians, TAU} from '../math/scalar';

/** The reflection x → −x. */
export const MIRROR_AFFINE = {...IDENTITY_AFFINE, a: -1};

/**
 * @param {{symmetry: number, isMirrored: boolean, mirrorAngle?: number}} project
 * @returns {import('../math/affine').Affine[]} Every rotation and reflection of the project's symmetry
 *   group, starting with the identity.
 */
export function createSymmetryAffines({symmetry, isMirrored, mirrorAngle = 0}) {
  const mirrorAffine = composeAffines(
    createSimilarity({angle: 2 * convertToRadians(mirrorAngle)}),
    MIRROR_AFFINE,
  );
  const rotations = Array.from({length: symmetry}, (_, index) =>
    createSimilarity({angle: (TAU * index) / symmetry}),
  );
  const reflections = isMirrored
    ? rotations.map((rotation) => composeAffines(mirrorAffine, rotation))
    : [];
  return [...rotations, ...reflections];
}
