import {PALETTE_SIZE} from './palette';
import {createPointBuffer} from './transform';

/** Walkers that advance together. A power of two, so that any odd stride permutes them. */
export const WALKER_COUNT = 512;

/** Iterations that a walker makes after each seeding before it is plotted. */
export const SKIPPED_ITERATION_COUNT = 20;

/** A walker with a coordinate beyond this magnitude is seeded again. */
const MAX_COORDINATE = 1e10;

/**
 * `color` holds a palette index plus 0.5, so that truncation rounds it, minus `PALETTE_SIZE` for
 * each plot that the walker must still skip. A negative value therefore means "do not plot",
 * which saves a fourth array access for each iteration.
 * @typedef {import('./bends').PointBuffer & {color: Float64Array}} Walkers
 */

/**
 * The start of one iteration: an affine, and the blend of the walker's color.
 * @typedef {object} WalkerStep
 * @property {import('../math/affine').Affine} affine
 * @property {number} colorScale
 * @property {number} colorOffset
 */

/** @typedef {{stride: number, offset: number}} Permutation Maps an output index to a walker. */

/** @returns {Walkers} Non-finite walkers, which their first step seeds. */
export function createWalkers() {
  const {x, y} = createPointBuffer(WALKER_COUNT);
  return {x: x.fill(NaN), y, color: new Float64Array(WALKER_COUNT)};
}

/**
 * @param {Walkers} walkers
 * @returns {Walkers}
 */
export function cloneWalkers({x, y, color}) {
  return {x: x.slice(), y: y.slice(), color: color.slice()};
}

/**
 * @param {import('../math/random').Random} random
 * @returns {Permutation} Gives each walker a uniformly random index.
 */
export function createPermutation(random) {
  return {
    stride: (random() * WALKER_COUNT) | 1,
    offset: (random() * WALKER_COUNT) | 0,
  };
}

/**
 * @param {import('../math/affine').Affine} affine
 * @param {{colorIndex: number, colorSpeed: number}} move
 * @returns {WalkerStep}
 */
export function createWalkerStep(affine, {colorIndex, colorSpeed}) {
  return {
    affine,
    colorScale: 1 - colorSpeed,
    colorOffset: (colorIndex * (PALETTE_SIZE - 1) + 0.5) * colorSpeed,
  };
}

/**
 * Permutes `walkers`, seeds those that escaped, applies `step` and writes the results to the
 * indices of `output` from `start` to `end`. It is one loop because array accesses dominate the
 * time on Hermes.
 * @param {Walkers} walkers
 * @param {Walkers} output
 * @param {number} start
 * @param {number} end Exclusive.
 * @param {WalkerStep} step
 * @param {Permutation} permutation
 * @param {import('../math/random').Random} random
 */
export function stepWalkers(
  walkers,
  output,
  start,
  end,
  step,
  permutation,
  random,
) {
  const {x: inputX, y: inputY, color: inputColor} = walkers;
  const {x: outputX, y: outputY, color: outputColor} = output;
  const {affine, colorScale, colorOffset} = step;
  const {a, b, c, d, e, f} = affine;
  const {stride, offset} = permutation;
  // Hermes keeps locals in registers, but loads a module constant at each use.
  const indexMask = WALKER_COUNT - 1;
  const max = MAX_COORDINATE;
  const min = -MAX_COORDINATE;

  for (let index = start; index < end; index++) {
    const inputIndex = (index * stride + offset) & indexMask;
    let x = inputX[inputIndex];
    let y = inputY[inputIndex];
    let color = inputColor[inputIndex];
    if (!(x <= max && x >= min && y <= max && y >= min)) {
      x = 2 * random() - 1;
      y = 2 * random() - 1;
      color = random() * (PALETTE_SIZE - 1) + 0.5;
      color -= (SKIPPED_ITERATION_COUNT + 1) * PALETTE_SIZE;
    }
    outputX[index] = a * x + b * y + c;
    outputY[index] = d * x + e * y + f;
    if (color > 0) {
      outputColor[index] = color * colorScale + colorOffset;
    } else {
      const skipOffset = ((-color / PALETTE_SIZE) | 0) * PALETTE_SIZE;
      color += skipOffset + PALETTE_SIZE;
      outputColor[index] = color * colorScale + colorOffset - skipOffset;
    }
  }
}

/**
 * Writes the results of `affine` for the walkers from `start` to `end` to `output`. Unlike
 * `stepWalkers`, this is not an iteration: a skipped plot stays skipped, and a walker that escaped
 * is skipped instead of seeded.
 * @param {Walkers} walkers
 * @param {Walkers} output
 * @param {number} start
 * @param {number} end Exclusive.
 * @param {import('../math/affine').Affine} affine
 */
export function transformWalkers(walkers, output, start, end, affine) {
  const {x: inputX, y: inputY, color: inputColor} = walkers;
  const {x: outputX, y: outputY, color: outputColor} = output;
  const {a, b, c, d, e, f} = affine;
  const max = MAX_COORDINATE;
  const min = -MAX_COORDINATE;

  for (let index = start; index < end; index++) {
    const x = inputX[index];
    const y = inputY[index];
    outputX[index] = a * x + b * y + c;
    outputY[index] = d * x + e * y + f;
    outputColor[index] =
      x <= max && x >= min && y <= max && y >= min ? inputColor[index] : -1;
  }
}

/**
 * Makes the walkers from `start` to `end` skip the plot of their current position.
 * @param {Walkers} walkers
 * @param {number} start
 * @param {number} end Exclusive.
 */
export function skipNextPlot({color}, start, end) {
  for (let index = start; index < end; index++) {
    if (color[index] > 0) {
      color[index] -= PALETTE_SIZE;
    }
  }
}
