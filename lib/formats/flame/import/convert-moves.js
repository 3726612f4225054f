import {clampToRange} from '../../../math/scalar';
import {createMove} from '../../../project/create-project';
import {LIMITS} from '../../../project/limits';
import {assertWellFormed} from '../../assertions';
import {extractSymmetry} from './extract-symmetry';
import {limitBends} from './limit-bends';
import {readPostSymmetry, readSymmetryXforms} from './read-symmetry';
import {readXform} from './read-xform';
import {selectTopItems} from './select-top-items';
import {IMPORT_WARNINGS} from './warnings';

/** Clamping by less than this only removes a rounding error. */
const CLAMP_TOLERANCE = 1e-4;

/** The bounded fields of a Move, each with its text in the warning. */
const BOUNDED_FIELDS = {
  weight: 'a Move’s weight',
  colorIndex: 'a Move’s color',
  colorSpeed: 'a Move’s color speed',
  opacity: 'a Move’s opacity',
};

/** Reads the `<xform>` elements that can be chosen, which are those with a positive weight. */
function readActiveXforms(source) {
  const readers = source.getChildren('xform');
  const weights = readers.map((reader) => reader.getNumber('weight'));
  assertWellFormed(
    weights.every((weight) => weight >= 0) &&
      weights.some((weight) => weight > 0),
    `<xform> weights must be non-negative with a positive sum, got [${weights}]`,
  );
  const soloIndex = source.reader.getNumber('soloxform', -1);
  return readers.flatMap((reader, index) => {
    if (weights[index] === 0) {
      return [];
    }
    const xform = readXform(reader, index, source);
    return {
      ...xform,
      opacity: soloIndex < 0 || soloIndex === index ? xform.opacity : 0,
      chaos: reader
        .getNumbers('chaos')
        .filter((_, targetIndex) => weights[targetIndex] > 0),
    };
  });
}

/** Scales all weights by the factor nearest to 1 that brings them within `LIMITS.weight`. */
function rescaleWeights(xforms) {
  const weights = xforms.map((xform) => xform.weight);
  const divisor = Math.max(
    Math.max(...weights) / LIMITS.weight.max,
    Math.min(1, Math.min(...weights) / LIMITS.weight.min),
  );
  return xforms.map((xform) => ({
    ...xform,
    weight: xform.weight / divisor,
  }));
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
  const {xforms, ...group} = extractSymmetry(
    [...readActiveXforms(source), ...readSymmetryXforms(source)],
    addWarning,
  );
  if (xforms.some(({chaos}) => chaos?.some((factor) => factor !== 1))) {
    addWarning(IMPORT_WARNINGS.xaos);
  }
  if (xforms.length > LIMITS.moveCount.max) {
    addWarning(IMPORT_WARNINGS.moveCount, String(xforms.length));
  }
  const keptXforms = selectTopItems(
    xforms,
    LIMITS.moveCount.max,
    ({weight}) => weight,
  );
  return {
    moves: rescaleWeights(keptXforms).map((xform) =>
      convertToMove(xform, addWarning),
    ),
    ...group,
    ...readPostSymmetry(source, group),
  };
}
