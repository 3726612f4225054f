import {getBendDefinition} from '../../../engine/bends';
import {getTransitionProbabilities} from '../../../engine/transitions';

/** Keeps a Move that always follows itself from being left unchanged. */
const MIN_DAMPING = 0.05;

/**
 * A Move that follows itself with probability p runs 1 / (1 − p) times in a row on average, which
 * compounds any change to it. Stochastic bends discard much of their input, so they compound less.
 * @param {import('../../types').Move} move
 * @param {import('../../types').Move[]} moves All Moves of its project.
 * @returns {number} The factor, at most 1, by which to scale a change to `move`.
 */
export function getDamping(move, moves) {
  const repeatProbability = getTransitionProbabilities(moves, move)[
    moves.indexOf(move)
  ];
  const damping = Math.max(MIN_DAMPING, 1 - repeatProbability);
  const isStochastic = move.bends.some(
    (bend) => getBendDefinition(bend.type).isStochastic,
  );
  return isStochastic ? Math.sqrt(damping) : damping;
}
