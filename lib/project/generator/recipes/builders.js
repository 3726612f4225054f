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
 * @param {object} options The options below, and any fields of a Move.
 * @param {number} options.x The distance of the line from the origin.
 * @param {number} options.angle Radians by which the line is rotated from the vertical.
 * @param {number} options.width The line's width, as a fraction of the image's.
 * @returns {import('../../types').Move} A Move that maps every point onto a line with soft ends,
 *   about 6 units long, in the palette's last color.
 */
export function buildLineMove({x, angle, width, ...fields}) {
  return createMove({
    a: width / 2,
    c: x / 2,
    e: 0.35,
    f: -1,
    colorIndex: 1,
    colorSpeed: 1,
    bends: [buildBend('blur_linear', 2, {length: 2})],
    post: createSimilarity({angle}),
    ...fields,
  });
}

/**
 * @param {number} frequency Radians for each world unit, on both axes.
 * @param {number} slopeX The largest slope of the horizontal displacement.
 * @param {number} slopeY The largest slope of the vertical displacement. The image folds where the
 *   product of the slopes exceeds 1.
 * @returns {import('../../types').Bend}
 */
export function buildWaveBend(frequency, slopeX, slopeY) {
  return buildBend('waves2', 1, {
    scalex: slopeX / frequency,
    scaley: slopeY / frequency,
    freqx: frequency,
    freqy: frequency,
  });
}

/** Radians. Repeated rotation by one of these noble fractions of a turn spreads copies evenly. */
export const PHYLLOTAXIS_ANGLES = [2.39996, 1.73663, 1.36058, 2.63781];

/** A Möbius Lens that maps the origin to (−1, 0) and infinity to (1, 0). */
export const TWO_POLE_LENS = buildLens({
  bend: buildBend('mobius', 1, {re_b: -1, re_c: 1, im_c: 0}),
});
