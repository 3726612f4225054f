import {createBend} from '../../../engine/bends';
import {createSimilarity} from '../../../math/affine';
import {createLens, createMove} from '../../create-project';

/**
 * @param {string} type
 * @param {number} [amount]
 * @param {Record<string, number>} [params] Missing parameters take their defaults.
 * @returns {import('../../types').Bend}
 */
export function buildBend(type, amount = 1, params = {}) {
  const bend = createBend(type);
  return {...bend, amount, params: {...bend.params, ...params}};
}

/** Blurs the input of a Move so widely that only the outline of its other bends remains. */
export const PRE_BLUR_BEND = {...buildBend('gaussian_blur', 2), phase: 'pre'};

/**
 * @param {object} options The options of `createSimilarity`, and any fields of a Move.
 * @returns {import('../../types').Move} Its id is empty.
 */
export function buildMove({scale, angle, x, y, ...fields}) {
  return createMove({
    ...createSimilarity({scale, angle, x, y}),
    ...fields,
  });
}

/**
 * @param {object} options The options of `createSimilarity`, and any fields of a Lens.
 * @returns {import('../../types').Lens}
 */
export function buildLens({scale, angle, x, y, ...fields}) {
  return createLens({...createSimilarity({scale, angle, x, y}), ...fields});
}

/**
 * @param {number} radius
 * @returns {import('../../types').Bend[]} Bends that map every point near a circle around the
 *   origin. The line has a small width, because an exact circle fades at high resolution.
 */
export function buildCircleBends(radius) {
  return [PRE_BLUR_BEND, buildBend('julian', radius, {power: 4, dist: 0.05})];
}
