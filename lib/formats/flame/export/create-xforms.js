import {createBend} from '../../../engine/bends';
import {compileTransform, getBends} from '../../../engine/transform';
import {IDENTITY_AFFINE} from '../../../math/affine';
import {createMove} from '../../../project/create-project';
import {
  createSymmetricCopies,
  createXaosCopies,
  getGroupSize,
} from '../symmetry-group';
import {EXPORT_WARNINGS} from './warnings';

function createFinalXform(lens) {
  return createMove({...lens, colorSpeed: 0, bends: getBends(lens)});
}

/** With `r` equal to `power`, cpow rotates by a random multiple of 2π / `power`. */
function createRotatingFinalXform(affine, symmetry) {
  const params = {r: symmetry, i: 0, power: symmetry};
  return createFinalXform({...affine, bend: {...createBend('cpow'), params}});
}

/**
 * Expresses the Moves, the symmetry and the Lens of `project` as flam3 transforms. flam3's own
 * `<symmetry>` element is not used, because it makes one copy brighter than the others.
 * @param {import('../../../project/types').Project} project
 * @param {import('../warning-log').AddWarning} addWarning
 * @returns {{xforms: import('../symmetry-group').Xform[],
 *   finalXform: import('../symmetry-group').Xform | null, plottedFraction: number}} `plottedFraction`
 *   is the fraction of flam3's iterations that plot a point.
 */
export function createXforms(project, addWarning) {
  const {moves, symmetry, symmetryMode, isMirrored} = project;
  const lens = project.lens?.enabled ? project.lens : null;
  const finalXform = lens && createFinalXform(lens);
  if (symmetryMode === 'iterated' || getGroupSize(project) === 1) {
    return {
      xforms: createSymmetricCopies(moves, project),
      finalXform,
      plottedFraction: 1,
    };
  }
  const {affine, isAffine} = compileTransform(lens ?? IDENTITY_AFFINE);
  if (isAffine && !isMirrored) {
    return {
      xforms: moves,
      finalXform: createRotatingFinalXform(affine, symmetry),
      plottedFraction: 1,
    };
  }
  if (lens) {
    addWarning(EXPORT_WARNINGS.lensOrder);
  }
  return {
    xforms: createXaosCopies(moves, project),
    finalXform,
    // Each point takes a Move, a symmetry element and its inverse, and only the element plots.
    plottedFraction: 1 / 3,
  };
}
