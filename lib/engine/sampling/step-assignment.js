import {createRandom} from '../../math/random';
import {getTransitionProbabilities, hasTransitionWeights} from '../transitions';
import {INDEX_MASK, WALKER_COUNT} from './walkers';

/**
 * The walkers of one round, sorted by the step that each takes. A step is a Move after one rotation
 * of the iterated symmetry, and has the index `moveIndex · rotationCount + rotationIndex`.
 * @typedef {object} StepAssignment
 * @property {Uint16Array} order The walker indices, before `offset` is added.
 * @property {number} offset Added to each index of `order`, modulo `WALKER_COUNT`.
 * @property {Uint16Array} boundaries Step i takes `order` from `boundaries[i]` to `boundaries[i + 1]`.
 */

/** Returns a fixed random permutation of the walker indices. */
function createShuffledIndices() {
  const random = createRandom(0);
  const keys = Array.from({length: WALKER_COUNT}, () => random());
  return Uint16Array.from(keys.keys()).sort(
    (first, second) => keys[first] - keys[second],
  );
}

const SHUFFLED_INDICES = createShuffledIndices();

/** Added to the indices of a fixed order, it gives each walker a uniformly random position there. */
const pickOffset = (random) => Math.floor(random() * WALKER_COUNT);

/** Returns `SHUFFLED_INDICES` with each slice in ascending order. */
function createSortedOrder(sliceLengths) {
  const order = SHUFFLED_INDICES.slice();
  let start = 0;
  for (const length of sliceLengths) {
    order.subarray(start, start + length).sort();
    start += length;
  }
  return order;
}

/** Gives each step a slice of the shuffled walkers in proportion to its probability. */
function createSliceAssigner(moves, {rotationCount, random, isSorted}) {
  const sliceLengths = getTransitionProbabilities(moves).flatMap(
    (probability) =>
      Array(rotationCount).fill((WALKER_COUNT * probability) / rotationCount),
  );
  // Opacity hides the end of a slice, so a translucent Move needs a random order.
  const order =
    isSorted && moves.every(({opacity}) => opacity === 1)
      ? createSortedOrder(sliceLengths)
      : SHUFFLED_INDICES;
  const stepCount = sliceLengths.length;
  const boundaries = new Uint16Array(stepCount + 1).fill(WALKER_COUNT);
  return () => {
    // The random start dithers the boundaries, so that fractional lengths are exact on average.
    let boundary = random();
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      boundaries[stepIndex] = boundary;
      boundary += sliceLengths[stepIndex];
    }
    return {order, offset: pickOffset(random), boundaries};
  };
}

/**
 * @param {import('../../project/types').Move[]} moves
 * @param {import('../../project/types').Move | null} previousMove
 * @param {import('../../math/random').Random} random
 * @returns {() => number} Picks the index of a Move that follows `previousMove`.
 */
export function createMovePicker(moves, previousMove, random) {
  const probabilities = getTransitionProbabilities(moves, previousMove);
  const lastIndex = moves.length - 1;
  return () => {
    let remainder = random() - probabilities[0];
    let moveIndex = 0;
    while (remainder >= 0 && moveIndex < lastIndex) {
      remainder -= probabilities[++moveIndex];
    }
    return moveIndex;
  };
}

/** Picks each walker's step from its previous Move, and orders the walkers by a counting sort. */
function createTransitionAssigner(moves, {rotationCount, random}) {
  const pickers = moves.map((move) => createMovePicker(moves, move, random));
  const stepCount = moves.length * rotationCount;
  const boundaries = new Uint16Array(stepCount + 1);
  const stepIndices = new Uint16Array(WALKER_COUNT);
  const order = new Uint16Array(WALKER_COUNT);
  return ({moveIndex}) => {
    boundaries.fill(0);
    for (let index = 0; index < WALKER_COUNT; index++) {
      const rotationIndex =
        rotationCount > 1 ? (random() * rotationCount) | 0 : 0;
      const stepIndex =
        pickers[moveIndex[index]]() * rotationCount + rotationIndex;
      stepIndices[index] = stepIndex;
      boundaries[stepIndex]++;
    }
    for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
      boundaries[stepIndex] += boundaries[stepIndex - 1];
    }
    // Opacity hides the end of a slice, so the order within a slice must be random.
    const offset = pickOffset(random);
    for (let position = 0; position < WALKER_COUNT; position++) {
      const index = (SHUFFLED_INDICES[position] + offset) & INDEX_MASK;
      order[--boundaries[stepIndices[index]]] = index;
    }
    return {order, offset: 0, boundaries};
  };
}

/**
 * @param {import('../../project/types').Move[]} moves
 * @param {object} options
 * @param {number} options.rotationCount
 * @param {import('../../math/random').Random} options.random
 * @param {boolean} options.isSorted Whether the walkers of a step may stay in the order of their
 *   indices. Neighbors then share their recent Moves and lie close together, which makes branches
 *   predictable and saves up to 25% of the sampling time on V8. The order depends on the weights,
 *   so a small change of a weight changes all samples.
 * @returns {(walkers: import('./walkers').Walkers) => StepAssignment} Picks the steps of one round.
 *   The next call overwrites the result.
 */
export function createStepAssigner(moves, options) {
  return hasTransitionWeights(moves)
    ? createTransitionAssigner(moves, options)
    : createSliceAssigner(moves, options);
}
