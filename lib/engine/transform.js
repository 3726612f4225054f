import {
  applyAffine,
  composeAffines,
  createSimilarity,
  extractAffine,
  IDENTITY_AFFINE,
} from '../math/affine';
import {sumValues} from '../math/statistics';
import {createBend, getBendDefinition} from './bends';

/** @typedef {import('../math/affine').Affine} Affine */
/** @typedef {import('./bends').PointBuffer} PointBuffer */

/**
 * @typedef {object} BoundBend
 * @property {import('./bends').BendDefinition} definition
 * @property {import('./bends').BendContext} context
 */

/**
 * A Move or the Lens, prepared for repeated application.
 * @typedef {object} Transform
 * @property {Affine} affine Applied first.
 * @property {BoundBend[]} preBends Applied in sequence to the affine's result.
 * @property {BoundBend[]} bends Their results are summed.
 * @property {BoundBend[]} postBends Applied in sequence to the sum.
 * @property {Affine | null} post Applied last.
 * @property {boolean} isAffine `affine` is the whole transform.
 */

const LINEAR_BEND = createBend('linear');

/**
 * @param {import('../project/types').Bend} bend
 * @returns {boolean} Whether its result is a term of its target's sum.
 */
export function isSummedBend({phase}) {
  return phase === 'sum';
}

/**
 * @param {import('../project/types').Bend} bend
 * @returns {number} The amount that its formula receives, which can exceed `LIMITS.bendAmount`.
 */
export function getEffectiveAmount({amount, amountScale = 1}) {
  return amount * amountScale;
}

/**
 * @param {import('../project/types').Move | import('../project/types').Lens} target
 * @returns {import('../project/types').Bend[]}
 */
export function getBends(target) {
  return target.bends ?? (target.bend ? [target.bend] : []);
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
    bends.length === 0 ? 1 : sumValues(bends.map(getEffectiveAmount));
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
  if (bends.every((bend) => bend.type === 'linear' && isSummedBend(bend))) {
    const affine = foldLinearBends(target, bends);
    return {
      affine,
      preBends: [],
      bends: [],
      postBends: [],
      post: null,
      isAffine: true,
    };
  }
  const affine = extractAffine(target);
  const bindBend = (bend) => ({
    definition: getBendDefinition(bend.type),
    context: {
      amount: getEffectiveAmount(bend),
      params: bend.params,
      affine,
      random,
    },
  });
  const summedBends = bends.filter(isSummedBend);
  return {
    affine,
    preBends: bends.filter(({phase}) => phase === 'pre').map(bindBend),
    bends: (summedBends.length > 0 ? summedBends : [LINEAR_BEND]).map(bindBend),
    postBends: bends.filter(({phase}) => phase === 'post').map(bindBend),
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

function sumBends(bends, input, output, start, end) {
  output.x.fill(0, start, end);
  output.y.fill(0, start, end);
  bends.forEach(({definition, context}) =>
    definition.applyBend(input, output, start, end, context),
  );
}

/** Replaces `points` by the results of `bend`, or displaces them if the results are offsets. */
function applyBendInPlace(bend, points, scratch, start, end) {
  if (bend.definition.isOffset) {
    bend.definition.applyBend(points, points, start, end, bend.context);
  } else {
    sumBends([bend], points, scratch, start, end);
    points.x.set(scratch.x.subarray(start, end), start);
    points.y.set(scratch.y.subarray(start, end), start);
  }
}

/**
 * Applies the part of `transform` that follows its affine to the points from `start` to `end`.
 * @param {Transform} transform Its `isAffine` is false.
 * @param {PointBuffer} input The results of `transform.affine`. It is overwritten.
 * @param {PointBuffer} output
 * @param {number} start
 * @param {number} end Exclusive.
 */
export function applyBends(transform, input, output, start, end) {
  transform.preBends.forEach((bend) =>
    applyBendInPlace(bend, input, output, start, end),
  );
  sumBends(transform.bends, input, output, start, end);
  transform.postBends.forEach((bend) =>
    applyBendInPlace(bend, output, input, start, end),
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
