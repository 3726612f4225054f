import {sumValues} from '../math/statistics';

/** @typedef {import('../project/types').Move} Move */

/** The number of steps over which `getMoveProbabilities` averages, after as many warm-up steps. */
const AVERAGED_STEP_COUNT = 120;

/**
 * @param {Move} move
 * @param {Move} nextMove
 * @returns {number} The multiplier of the weight of `nextMove` when it follows `move`.
 */
export function getTransitionWeight(move, nextMove) {
  return Object.hasOwn(move.transitionWeights, nextMove.id)
    ? move.transitionWeights[nextMove.id]
    : 1;
}

/**
 * @param {Move[]} moves
 * @returns {boolean} Whether the choice of a Move can depend on the previous Move.
 */
export function hasTransitionWeights(moves) {
  return moves.some((move) =>
    moves.some((nextMove) => getTransitionWeight(move, nextMove) !== 1),
  );
}

/**
 * @param {Move[]} moves
 * @param {Move} [previousMove] If it is missing or allows no Move, the weights alone decide.
 * @returns {number[]} The probability with which each of `moves` follows `previousMove`.
 */
export function getTransitionProbabilities(moves, previousMove) {
  const weights = moves.map(
    (move) =>
      move.weight *
      (previousMove ? getTransitionWeight(previousMove, move) : 1),
  );
  const totalWeight = sumValues(weights);
  return totalWeight === 0 && previousMove
    ? getTransitionProbabilities(moves)
    : weights.map((weight) => weight / totalWeight);
}

/**
 * @param {Move[]} moves
 * @returns {number[]} The fraction of all iterations that pick each of `moves`.
 */
export function getMoveProbabilities(moves) {
  let probabilities = getTransitionProbabilities(moves);
  if (!hasTransitionWeights(moves)) {
    return probabilities;
  }
  const matrix = moves.map((move) => getTransitionProbabilities(moves, move));
  const advanceStep = (current) =>
    current.map((_, column) =>
      matrix.reduce((sum, row, index) => sum + current[index] * row[column], 0),
    );
  // Transition weights can make the Moves alternate, so one step alone is not representative.
  const means = moves.map(() => 0);
  for (let step = 0; step < 2 * AVERAGED_STEP_COUNT; step++) {
    probabilities = advanceStep(probabilities);
    if (step >= AVERAGED_STEP_COUNT) {
      probabilities.forEach((probability, index) => {
        means[index] += probability / AVERAGED_STEP_COUNT;
      });
    }
  }
  return means;
}
