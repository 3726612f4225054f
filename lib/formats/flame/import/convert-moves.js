import {clampToRange} from '../../../math/scalar';
import {sumValues} from '../../../math/statistics';
import {createMove} from '../../../project/create-project';
import {LIMITS} from '../../../project/limits';
import {assertWellFormed} from '../../assertions';
import {approximateSymmetry} from './approximate-symmetry';
import {foldSymmetry} from './fold-symmetry';
import {limitBends} from './limit-bends';
import {readPostSymmetry, readSymmetryXforms} from './read-symmetry';
import {readXform} from './read-xform';
import {selectTopItems} from './select-top-items';
import {IMPORT_WARNINGS} from './warnings';
import {convertWeights, selectXforms} from './xaos';

/** Clamping by less than this only removes a rounding error. */
const CLAMP_TOLERANCE = 1e-4;

/** The bounded fields of a Move, each with its text in the warning. */
const BOUNDED_FIELDS = {
  colorIndex: 'a Move’s color',
  colorSpeed: 'a Move’s color speed',
  opacity: 'a Move’s opacity',
};

/**
 * Xaos is quadratic in the number of transforms. An export has at most this many: each Move, with
 * a block of up to 24 symmetry elements and their inverses.
 */
const MAX_XFORM_COUNT = LIMITS.moveCount.max * (1 + 4 * LIMITS.symmetry.max);

/** A missing weight becomes the mean of the others, where flam3 would drop the transform. */
function readWeights(readers, addWarning) {
  const knownWeights = readers
    .filter((reader) => reader.getText('weight'))
    .map((reader) => reader.getNumber('weight'));
  const totalWeight = sumValues(knownWeights);
  assertWellFormed(
    totalWeight > 0 && knownWeights.every((weight) => weight >= 0),
    `<xform> weights must be non-negative with a positive sum, got [${knownWeights}]`,
  );
  if (knownWeights.length < readers.length) {
    addWarning(IMPORT_WARNINGS.missingWeight);
  }
  return readers.map((reader) =>
    reader.getNumber('weight', totalWeight / knownWeights.length),
  );
}

/** A transform of weight 0 is never chosen. Its placeholder keeps the indices of `chaos` valid. */
function readXforms(source) {
  const readers = source.getChildren('xform');
  const soloIndex = source.reader.getNumber('soloxform', -1);
  return readWeights(readers, source.addWarning).map((weight, index) => {
    if (weight === 0) {
      return {weight};
    }
    const xform = readXform(readers[index], index, source);
    const isHidden = soloIndex >= 0 && soloIndex !== index;
    return {...xform, weight, opacity: isHidden ? 0 : xform.opacity};
  });
}

function selectHeaviestXforms(xforms, maxCount) {
  const activeXforms = xforms.filter(({weight}) => weight > 0);
  return selectXforms(
    xforms,
    selectTopItems(activeXforms, maxCount, ({weight}) => weight),
  );
}

/** Uses a project's symmetry always where that is exact, and otherwise only to save Moves. */
function extractSymmetry(xforms, {reader, addWarning}) {
  const exactResult = foldSymmetry(xforms, reader);
  const approximation =
    !exactResult &&
    xforms.length > LIMITS.moveCount.max &&
    approximateSymmetry(xforms);
  if (approximation) {
    addWarning(IMPORT_WARNINGS.approximateSymmetry);
  }
  return (
    exactResult || approximation || {xforms, symmetry: 1, isMirrored: false}
  );
}

function convertToMove(xform, addWarning) {
  const move = createMove({
    ...xform,
    ...limitBends(xform, LIMITS.bendCount.max, addWarning),
  });
  for (const [field, description] of Object.entries(BOUNDED_FIELDS)) {
    move[field] = clampToRange(xform[field], LIMITS[field]);
    if (Math.abs(move[field] - xform[field]) > CLAMP_TOLERANCE) {
      addWarning(IMPORT_WARNINGS.clampedValue, description);
    }
  }
  return move;
}

/**
 * @param {import('./flame-source').FlameSource} source
 * @returns {Partial<import('../../../project/types').Project>} The Moves and the symmetry.
 * @throws An error with the code `MALFORMED_FILE` if the flame has no usable transform.
 */
export function convertMoves(source) {
  const {addWarning} = source;
  const flameXforms = [...readXforms(source), ...readSymmetryXforms(source)];
  const {xforms, ...group} = extractSymmetry(
    selectHeaviestXforms(flameXforms, MAX_XFORM_COUNT),
    source,
  );
  if (xforms.length > LIMITS.moveCount.max) {
    addWarning(IMPORT_WARNINGS.moveCount, String(flameXforms.length));
  }
  const keptXforms = selectHeaviestXforms(xforms, LIMITS.moveCount.max);
  return {
    moves: convertWeights(keptXforms).map((fields, index) =>
      convertToMove({...keptXforms[index], ...fields}, addWarning),
    ),
    ...group,
    ...readPostSymmetry(source, group),
  };
}
