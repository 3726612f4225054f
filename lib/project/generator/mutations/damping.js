import {getBendDefinition} from '../../../engine/bends';
import {getTotalWeight} from '../../../engine/transform';

/** Keeps a Move that has all the weight from being left unchanged. */
const MIN_DAMPING = 0.05;

/**
 * A Move with fraction s of the weight runs 1 / (1 − s) times in a row on average, which compounds any
 * change to it. Stochastic bends discard much of their input, so they compound less.
 * @param {import('../../types').Move} move
 * @param {import('../../types').Move[]} moves All Moves of its project.
 * @returns {number} The factor, at most 1, by which to scale a change to `move`.
 */
export function getDamping(move, moves) {
  const damping = Math.max(
    MIN_DAMPING,
    1 - move.weight / getTotalWeight(moves),
  );
  const isStochastic = move.bends.some(
    (bend) => getBendDefinition(bend.type).isStochastic,
  );
  return isStochastic ? Math.sqrt(damping) : damping;
}
