import {clampToRange} from '../../../engine/math';
import {createCodedError, ERROR_CODES} from '../../../errors';
import {createMove} from '../../../project/create-project';
import {LIMITS} from '../../../project/limits';
import {
  convertPostSymmetry,
  extractSymmetry,
  readSymmetryTransforms,
} from './convert-symmetry';
import {limitBends, selectHighest} from './limit-bends';
import {readTransform} from './read-transform';
import {IMPORT_WARNINGS} from './warnings';

/** Clamping by less than this only removes a rounding error. */
const CLAMP_TOLERANCE = 1e-4;

/** The bounded fields of a Move, with the words that the user reads. */
const BOUNDED_FIELDS = {
  weight: 'a Move’s weight',
  colorIndex: 'a Move’s color',
  colorSpeed: 'a Move’s color speed',
  opacity: 'a Move’s opacity',
};

/** Reads the `<xform>` elements that can be chosen, which are those with a positive weight. */
function readActiveTransforms(source) {
  const readers = source.getChildren('xform');
  const isActive = readers.map((reader) => reader.getNumber('weight') > 0);
  const soloIndex = source.reader.getNumber('soloxform', -1);
  return readers.flatMap((reader, index) => {
    if (!isActive[index]) {
      return [];
    }
    const xaosFactors = reader.getNumbers('chaos');
    if (
      xaosFactors.some(
        (factor, targetIndex) => factor !== 1 && isActive[targetIndex],
      )
    ) {
      source.addWarning(IMPORT_WARNINGS.xaos);
    }
    const transform = readTransform(reader, index, source);
    return soloIndex < 0 || soloIndex === index
      ? transform
      : {...transform, opacity: 0};
  });
}

/** Scales all weights by the factor nearest to 1 that brings them within `LIMITS.weight`. */
function rescaleWeights(transforms) {
  const weights = transforms.map((transform) => transform.weight);
  const divisor = Math.max(
    Math.max(...weights) / LIMITS.weight.max,
    Math.min(1, Math.min(...weights) / LIMITS.weight.min),
  );
  return transforms.map((transform) => ({
    ...transform,
    weight: transform.weight / divisor,
  }));
}

function convertToMove(transform, index, addWarning) {
  const move = createMove({
    ...transform,
    ...limitBends(transform, LIMITS.bendCount.max, addWarning),
    id: `move-${index + 1}`,
  });
  for (const [field, description] of Object.entries(BOUNDED_FIELDS)) {
    move[field] = clampToRange(transform[field], LIMITS[field]);
    if (Math.abs(move[field] - transform[field]) > CLAMP_TOLERANCE) {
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
  const activeTransforms = readActiveTransforms(source);
  if (activeTransforms.length === 0) {
    throw createCodedError(
      ERROR_CODES.MALFORMED_FILE,
      '<flame> must have an <xform> with a positive weight',
    );
  }
  const {transforms, ...group} = extractSymmetry(
    [...activeTransforms, ...readSymmetryTransforms(source)],
    addWarning,
  );
  if (transforms.length > LIMITS.moveCount.max) {
    addWarning(IMPORT_WARNINGS.moveCount, String(transforms.length));
  }
  const keptTransforms = selectHighest(
    transforms,
    LIMITS.moveCount.max,
    ({weight}) => weight,
  );
  return {
    moves: rescaleWeights(keptTransforms).map((transform, index) =>
      convertToMove(transform, index, addWarning),
    ),
    ...group,
    ...convertPostSymmetry(source, group),
  };
}
