import {
  composeAffines,
  IDENTITY_AFFINE,
  rotateAffine,
  translateAffine,
} from '../../../math/affine';
import {clampToRange} from '../../../math/scalar';
import {LIMITS} from '../../limits';
import {getDamping} from './damping';

/** The largest changes at magnitude 1. */
const MAX_ANGLE = 1.3;
const MAX_OFFSET = 0.45;
const MAX_LOG_SCALE = 0.35;
const MAX_LOG_STRETCH = 0.2;
const MAX_SYMMETRY_CHANGE_PROBABILITY = 0.4;

function mutateAffine(affine, magnitude, {sampleNumber}) {
  const sampleChange = (max) => magnitude * sampleNumber(-max, max);
  const scale = Math.exp(sampleChange(MAX_LOG_SCALE));
  const stretch = Math.exp(sampleChange(MAX_LOG_STRETCH));
  const scaled = composeAffines(affine, {
    ...IDENTITY_AFFINE,
    a: scale * stretch,
    e: scale / stretch,
  });
  return translateAffine(rotateAffine(scaled, sampleChange(MAX_ANGLE)), {
    x: sampleChange(MAX_OFFSET),
    y: sampleChange(MAX_OFFSET),
  });
}

function mutateSymmetry(symmetry, magnitude, {sampleBoolean, pickRandomItem}) {
  if (
    symmetry === 1 ||
    !sampleBoolean(magnitude * MAX_SYMMETRY_CHANGE_PROBABILITY)
  ) {
    return symmetry;
  }
  return clampToRange(symmetry + pickRandomItem([-2, -1, 1, 2]), {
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
