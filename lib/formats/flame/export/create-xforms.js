import {compileTransform, getBends} from '../../../engine/transform';
import {getTransitionWeight} from '../../../engine/transitions';
import {IDENTITY_AFFINE} from '../../../math/affine';
import {createMove} from '../../../project/create-project';
import {
  createRotatingBend,
  createSymmetricCopies,
  createXaosCopies,
  getGroupSize,
} from '../symmetry-group';
import {EXPORT_WARNINGS} from './warnings';

function createFinalXform(lens) {
  return createMove({...lens, colorSpeed: 0, bends: getBends(lens)});
}

/** A Move that allows no Move is followed by any, whereas flam3 rejects such a flame. */
function convertToXform(move, moves) {
  const chaos = moves.map((nextMove) => getTransitionWeight(move, nextMove));
  return {...move, chaos: chaos.some(Boolean) ? chaos : chaos.fill(1)};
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
  const xforms = moves.map((move) => convertToXform(move, moves));
  const lens = project.lens?.enabled ? project.lens : null;
  const finalXform = lens && createFinalXform(lens);
  if (symmetryMode === 'iterated' || getGroupSize(project) === 1) {
    return {
      xforms: createSymmetricCopies(xforms, project),
      finalXform,
      plottedFraction: 1,
    };
  }
  const {affine, isAffine} = compileTransform(lens ?? IDENTITY_AFFINE);
  if (isAffine && !isMirrored) {
    return {
      xforms,
      finalXform: createFinalXform({
        ...affine,
        bend: createRotatingBend(symmetry),
      }),
      plottedFraction: 1,
    };
  }
  if (lens) {
    addWarning(EXPORT_WARNINGS.lensOrder);
  }
  return {
    xforms: createXaosCopies(xforms, project),
    finalXform,
    // Each point takes a Move, a symmetry element and its inverse, and only the element plots.
    plottedFraction: 1 / 3,
  };
}
