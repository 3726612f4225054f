import {
  applyAffine,
  composeAffines,
  createSimilarity,
  extractAffine,
  IDENTITY_AFFINE,
} from '../math/affine';
import {createBend, getBendDefinition} from './bends';

/** @typedef {import('../math/affine').Affine} Affine */
/** @typedef {import('./bends').PointBuffer} PointBuffer */

/**
 * A Move or the Lens, prepared for repeated application.
 * @typedef {object} Transform
 * @property {Affine} affine Applied first.
 * @property {{applyBend: Function, context: object}[]} preBends Displace the affine's result.
 * @property {{applyBend: Function, context: object}[]} bends Their results are summed.
 * @property {Affine | null} post Applied last.
 * @property {boolean} isAffine `affine` is the whole transform.
 */

const LINEAR_BEND = createBend('linear');

/**
 * @param {import('../project/types').Bend} bend
 * @returns {boolean} Whether its result is a term of its target's sum, unlike a pre-bend's.
 */
export function isSummedBend({type}) {
  return !getBendDefinition(type).isPreBend;
}

/**
 * @param {import('../project/types').Move | import('../project/types').Lens} target
 * @returns {import('../project/types').Bend[]}
 */
export function getBends(target) {
  return target.bends ?? (target.bend ? [target.bend] : []);
}

/**
 * @param {import('../project/types').Move[]} moves
 * @returns {number}
 */
export function getTotalWeight(moves) {
  return moves.reduce((sum, move) => sum + move.weight, 0);
}

/**
 * @param {import('../project/types').Move[]} moves
 * @param {import('../math/random').Random} random
 * @returns {import('../project/types').Move} Each with a probability in proportion to its weight.
 */
export function pickRandomMove(moves, random) {
  let remainingWeight = random() * getTotalWeight(moves);
  return moves.find((move) => {
    remainingWeight -= move.weight;
    return remainingWeight <= 0;
  });
}

/**
 * @param {number} length
 * @returns {PointBuffer}
 */
export function createPointBuffer(length) {
  return {x: new Float64Array(length), y: new Float64Array(length)};
}

/** Multiplies the affine, the linear bends and the post affine of `target` into one affine. */
function foldLinearBends(target, bends) {
  const scale =
    bends.length === 0 ? 1 : bends.reduce((sum, bend) => sum + bend.amount, 0);
  return composeAffines(
    target.post ?? IDENTITY_AFFINE,
    composeAffines(createSimilarity({scale}), target),
  );
}

/**
 * @param {import('../project/types').Move | import('../project/types').Lens} target
 * @param {import('../math/random').Random} [random] Needed to apply stochastic bends.
 * @returns {Transform}
 */
export function compileTransform(target, random) {
  const bends = getBends(target);
  if (bends.every((bend) => bend.type === 'linear')) {
    const affine = foldLinearBends(target, bends);
    return {affine, preBends: [], bends: [], post: null, isAffine: true};
  }
  const affine = extractAffine(target);
  const bindBend = ({type, amount, params}) => ({
    applyBend: getBendDefinition(type).applyBend,
    context: {amount, params, affine, random},
  });
  const summedBends = bends.filter(isSummedBend);
  return {
    affine,
    preBends: bends.filter((bend) => !isSummedBend(bend)).map(bindBend),
    bends: (summedBends.length > 0 ? summedBends : [LINEAR_BEND]).map(bindBend),
    post: target.post,
    isAffine: false,
  };
}

function applyAffineInPlace({a, b, c, d, e, f}, points, start, end) {
  const {x: pointsX, y: pointsY} = points;
  for (let index = start; index < end; index++) {
    const x = pointsX[index];
    const y = pointsY[index];
    pointsX[index] = a * x + b * y + c;
    pointsY[index] = d * x + e * y + f;
  }
}

/**
 * Applies the part of `transform` that follows its affine to the points from `start` to `end`.
 * @param {Transform} transform Its `isAffine` is false.
 * @param {PointBuffer} input The results of `transform.affine`. Pre-bends overwrite it.
 * @param {PointBuffer} output
 * @param {number} start
 * @param {number} end Exclusive.
 */
export function applyBends(transform, input, output, start, end) {
  transform.preBends.forEach(({applyBend, context}) =>
    applyBend(input, input, start, end, context),
  );
  output.x.fill(0, start, end);
  output.y.fill(0, start, end);
  transform.bends.forEach(({applyBend, context}) =>
    applyBend(input, output, start, end, context),
  );
  if (transform.post) {
    applyAffineInPlace(transform.post, output, start, end);
  }
}

/**
 * Applies all of `transform` to a few points, for overlays and traces.
 * @param {Transform} transform
 * @param {import('../math/affine').Point[]} points
 * @returns {import('../math/affine').Point[]} Coordinates can be non-finite.
 */
export function transformPoints(transform, points) {
  const affinePoints = points.map((point) =>
    applyAffine(transform.affine, point),
  );
  if (transform.isAffine) {
    return affinePoints;
  }
  const input = {
    x: new Float64Array(affinePoints.map((point) => point.x)),
    y: new Float64Array(affinePoints.map((point) => point.y)),
  };
  const output = createPointBuffer(points.length);
  applyBends(transform, input, output, 0, points.length);
  return points.map((_, index) => ({x: output.x[index], y: output.y[index]}));
}
