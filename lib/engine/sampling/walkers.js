import {PALETTE_SIZE} from '../palette';
import {createPointBuffer} from '../transform';

/** The number of walkers that advance together. It is a power of two. */
export const WALKER_COUNT = 512;

/** Reduces an integer modulo `WALKER_COUNT`. */
export const INDEX_MASK = WALKER_COUNT - 1;

/** The number of iterations that a walker makes after each seeding before it is plotted. */
export const SKIPPED_ITERATION_COUNT = 20;

/** A walker beyond this distance from the origin is seeded again. */
const MAX_DISTANCE = 1e10;

/**
 * @typedef {object} Walkers
 * @property {Float64Array} x
 * @property {Float64Array} y
 * @property {Float64Array} color The palette index plus 0.5, so that truncation rounds it.
 * @property {Uint8Array} skipCount The points, from the current one on, that are not plotted.
 * @property {Uint8Array} moveIndex The Move that was applied last.
 */

/**
 * The start of one iteration: an affine, and the blend of the walker's color.
 * @typedef {object} WalkerStep
 * @property {import('../../math/affine').Affine} affine
 * @property {number} colorScale
 * @property {number} colorOffset
 */

/** @typedef {import('./step-assignment').StepAssignment} StepAssignment */

const convertToWalkerColor = (colorIndex) =>
  colorIndex * (PALETTE_SIZE - 1) + 0.5;

/** @returns {Walkers} Non-finite walkers, which `seedEscapedWalkers` seeds. */
export function createWalkers() {
  const {x, y} = createPointBuffer(WALKER_COUNT);
  return {
    x: x.fill(NaN),
    y,
    color: new Float64Array(WALKER_COUNT),
    skipCount: new Uint8Array(WALKER_COUNT),
    moveIndex: new Uint8Array(WALKER_COUNT),
  };
}

/**
 * @param {Walkers} walkers
 * @returns {Walkers}
 */
export function cloneWalkers({x, y, color, skipCount, moveIndex}) {
  return {
    x: x.slice(),
    y: y.slice(),
    color: color.slice(),
    skipCount: skipCount.slice(),
    moveIndex: moveIndex.slice(),
  };
}

/**
 * Gives a random point and color to each walker that is non-finite or beyond `MAX_DISTANCE`.
 * @param {Walkers} walkers
 * @param {import('../../math/random').Random} random
 * @returns {boolean} Whether any walker was seeded.
 */
export function seedEscapedWalkers(walkers, random) {
  const {x: walkersX, y: walkersY, color, skipCount} = walkers;
  // Hermes keeps a local in a register, but loads a module constant at each use.
  const walkerCount = WALKER_COUNT;
  const maxSquaredDistance = MAX_DISTANCE ** 2;
  let isAnySeeded = false;
  for (let index = 0; index < walkerCount; index++) {
    const x = walkersX[index];
    const y = walkersY[index];
    if (!(x * x + y * y <= maxSquaredDistance)) {
      walkersX[index] = 2 * random() - 1;
      walkersY[index] = 2 * random() - 1;
      color[index] = convertToWalkerColor(random());
      skipCount[index] = 1 + SKIPPED_ITERATION_COUNT;
      isAnySeeded = true;
    }
  }
  return isAnySeeded;
}

/**
 * @param {import('../../math/affine').Affine} affine
 * @param {{colorIndex: number, colorSpeed: number}} move
 * @returns {WalkerStep}
 */
export function createWalkerStep(affine, {colorIndex, colorSpeed}) {
  return {
    affine,
    colorScale: 1 - colorSpeed,
    colorOffset: convertToWalkerColor(colorIndex) * colorSpeed,
  };
}

/**
 * For each index from `start` to `end`, applies `step` to the walker that `assignment` has there,
 * and writes the result to that index of `output`.
 * @param {Walkers} walkers
 * @param {Pick<Walkers, 'x' | 'y' | 'color'>} output
 * @param {number} start
 * @param {number} end Exclusive.
 * @param {WalkerStep} step
 * @param {StepAssignment} assignment
 */
export function stepWalkers(walkers, output, start, end, step, assignment) {
  const {order, offset} = assignment;
  const mask = INDEX_MASK;
  const {x: inputX, y: inputY, color: inputColor} = walkers;
  const {x: outputX, y: outputY, color: outputColor} = output;
  const {affine, colorScale, colorOffset} = step;
  const {a, b, c, d, e, f} = affine;
  for (let index = start; index < end; index++) {
    const inputIndex = (order[index] + offset) & mask;
    const x = inputX[inputIndex];
    const y = inputY[inputIndex];
    outputX[index] = a * x + b * y + c;
    outputY[index] = d * x + e * y + f;
    outputColor[index] = inputColor[inputIndex] * colorScale + colorOffset;
  }
}

/**
 * Writes the `skipCount` of each walker, less 1, to its index in `assignment`.
 * @param {Walkers} walkers
 * @param {Walkers} output Its skip counts are 0.
 * @param {StepAssignment} assignment
 * @returns {boolean} Whether any walker is still skipped.
 */
export function decrementSkipCounts({skipCount}, output, {order, offset}) {
  const walkerCount = order.length;
  let isAnySkipped = false;
  for (let index = 0; index < walkerCount; index++) {
    const count = skipCount[(order[index] + offset) & INDEX_MASK];
    if (count > 1) {
      output.skipCount[index] = count - 1;
      isAnySkipped = true;
    }
  }
  return isAnySkipped;
}

/**
 * Writes the results of `affine` for every `stride`-th walker from `start` on to `output`.
 * @param {Walkers} walkers
 * @param {import('../bends').PointBuffer} output
 * @param {number} start
 * @param {number} stride
 * @param {import('../../math/affine').Affine} affine
 */
export function transformWalkers(walkers, output, start, stride, affine) {
  const {x: inputX, y: inputY} = walkers;
  const {x: outputX, y: outputY} = output;
  const {a, b, c, d, e, f} = affine;
  const walkerCount = WALKER_COUNT;
  for (let index = start; index < walkerCount; index += stride) {
    const x = inputX[index];
    const y = inputY[index];
    outputX[index] = a * x + b * y + c;
    outputY[index] = d * x + e * y + f;
  }
}
