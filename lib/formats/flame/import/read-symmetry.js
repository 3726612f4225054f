import {createSymmetryAffines, MIRROR_AFFINE} from '../../../engine/symmetry';
import {clampToRange} from '../../../math/scalar';
import {LIMITS} from '../../../project/limits';
import {createSymmetryXform, getGroupSize} from '../symmetry-group';
import {IMPORT_WARNINGS} from './warnings';

/** Bounds the order of `<symmetry>`. It excludes 0, for which flam3 picks a random order. */
const ORDER_RANGE = {min: 1, max: 100};

/**
 * @param {import('./flame-source').FlameSource} source
 * @returns {import('../symmetry-group').Xform[]} The transforms that `<symmetry>` stands for:
 *   the rotations of order |kind|, and a reflection if `kind` is negative.
 */
export function readSymmetryXforms({getChildren, addWarning}) {
  const [element, ...otherElements] = getChildren('symmetry');
  const kind = element?.getNumber('kind') ?? 1;
  const symmetry = clampToRange(Math.round(Math.abs(kind)), ORDER_RANGE);
  if (symmetry !== Math.abs(kind) || otherElements.length > 0) {
    addWarning(IMPORT_WARNINGS.clampedValue, 'the symmetry');
  }
  const rotations = createSymmetryAffines({symmetry, isMirrored: false}).slice(
    1,
  );
  return (kind < 0 ? [MIRROR_AFFINE, ...rotations] : rotations).map(
    createSymmetryXform,
  );
}

/**
 * Reads JWildfire's post symmetry, which copies the plotted point.
 * @param {import('./flame-source').FlameSource} source
 * @param {import('../symmetry-group').SymmetryGroup} transformGroup Found in the transforms.
 * @returns {{symmetry: number, symmetryMode: 'plotted'} | null}
 */
export function readPostSymmetry({reader, addWarning}, transformGroup) {
  const type = reader.getText('post_symmetry_type') ?? 'NONE';
  if (type === 'NONE') {
    return null;
  }
  const symmetry = reader.getNumber('post_symmetry_order');
  const isExpressible =
    type === 'POINT' &&
    getGroupSize(transformGroup) === 1 &&
    symmetry === clampToRange(Math.round(symmetry), LIMITS.symmetry) &&
    ['x', 'y'].every(
      (axis) => reader.getNumber(`post_symmetry_centre_${axis}`) === 0,
    );
  if (!isExpressible) {
    addWarning(IMPORT_WARNINGS.omittedSetting, 'this kind of post symmetry');
    return null;
  }
  return {symmetry, symmetryMode: 'plotted'};
}
