import {
  composeAffines,
  IDENTITY_AFFINE,
  rotateAffine,
  translateAffine,
} from '../../../engine/affine';
import {clampToRange} from '../../../engine/math';
import {LIMITS} from '../../limits';
import {getDamping} from './damping';

/** The largest changes at magnitude 1. */
const MAX_ANGLE = 1.3;
const MAX_OFFSET = 0.45;
const MAX_LOG_SCALE = 0.35;
const MAX_LOG_STRETCH = 0.2;
const MAX_SYMMETRY_CHANGE_PROBABILITY = 0.4;

function mutateAffine(affine, magnitude, {drawNumber}) {
  const drawChange = (max) => magnitude * drawNumber(-max, max);
  const scale = Math.exp(drawChange(MAX_LOG_SCALE));
  const stretch = Math.exp(drawChange(MAX_LOG_STRETCH));
  const scaled = composeAffines(affine, {
    ...IDENTITY_AFFINE,
    a: scale * stretch,
    e: scale / stretch,
  });
  return translateAffine(rotateAffine(scaled, drawChange(MAX_ANGLE)), {
    x: drawChange(MAX_OFFSET),
    y: drawChange(MAX_OFFSET),
  });
}

function mutateSymmetry(symmetry, magnitude, {drawBoolean, drawItem}) {
  if (
    symmetry === 1 ||
    !drawBoolean(magnitude * MAX_SYMMETRY_CHANGE_PROBABILITY)
  ) {
    return symmetry;
  }
  return clampToRange(symmetry + drawItem([-2, -1, 1, 2]), {
    ...LIMITS.symmetry,
    min: 2,
  });
}

/**
 * Changes the affines of the Moves and the Lens, and sometimes the order of an existing symmetry.
 * @type {import('../mutate-project').Mutation}
 */
export function mutateShape({moves, lens, symmetry}, magnitude, randomSource) {
  return {
    moves: moves.map((move) => ({
      ...move,
      ...mutateAffine(move, magnitude * getDamping(move, moves), randomSource),
    })),
    lens: lens?.enabled
      ? {...lens, ...mutateAffine(lens, magnitude, randomSource)}
      : lens,
    symmetry: mutateSymmetry(symmetry, magnitude, randomSource),
  };
}
