import {
  composeAffines,
  createSimilarity,
  IDENTITY_AFFINE,
} from '../math/affine';
import {TAU} from '../math/scalar';

/** The reflection x → −x. */
export const MIRROR_AFFINE = {...IDENTITY_AFFINE, a: -1};

/**
 * @param {{symmetry: number, isMirrored: boolean}} project
 * @returns {import('../math/affine').Affine[]} Every rotation and reflection of the project's symmetry
 *   group, starting with the identity.
 */
export function createSymmetryAffines({symmetry, isMirrored}) {
  const rotations = Array.from({length: symmetry}, (_, index) =>
    createSimilarity({angle: (TAU * index) / symmetry}),
  );
  const reflections = isMirrored
    ? rotations.map((rotation) => composeAffines(MIRROR_AFFINE, rotation))
    : [];
  return [...rotations, ...reflections];
}
