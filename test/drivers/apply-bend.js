import {createBend, getBendDefinition} from '../../lib/engine/bends';
import {createRandom} from '../../lib/math/random';

/** Every coefficient is non-zero, for the bends that read the affine. */
const AFFINE = {a: 0.8, b: 0.3, c: 0.6, d: -0.2, e: 0.7, f: -0.5};

/**
 * @param {[number, number][]} points
 * @returns {import('../../lib/engine/bends').PointBuffer}
 */
export function createPointBuffer(points) {
  return {
    x: Float64Array.from(points, ([x]) => x),
    y: Float64Array.from(points, ([, y]) => y),
  };
}

/**
 * @param {string} type
 * @param {Partial<import('../../lib/engine/bends').BendContext>} [fields]
 * @returns {import('../../lib/engine/bends').BendContext} Amount 1, the default parameters and a
 *   fixed seed, with `fields` applied.
 */
export function buildBendContext(type, {params, ...fields} = {}) {
  return {
    amount: 1,
    affine: AFFINE,
    random: createRandom(1),
    params: {...createBend(type).params, ...params},
    ...fields,
  };
}

/**
 * @param {string} type
 * @param {[number, number]} point
 * @param {Partial<import('../../lib/engine/bends').BendContext>} [fields]
 * @returns {[number, number]} What the bend adds to the output for `point`.
 */
export function applyBendToPoint(type, point, fields) {
  const output = createPointBuffer([[0, 0]]);
  const context = buildBendContext(type, fields);
  getBendDefinition(type).applyBend(
    createPointBuffer([point]),
    output,
    0,
    1,
    context,
  );
  return [output.x[0], output.y[0]];
}
