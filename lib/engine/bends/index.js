import blurs from './blurs';
import core from './core';
import curvilinear from './curvilinear';
import projections from './projections';
import radial from './radial';
import tiles from './tiles';
import waves from './waves';

/**
 * Coordinates of many points, in parallel arrays.
 * @typedef {{x: Float64Array, y: Float64Array}} PointBuffer
 */

/**
 * @typedef {object} BendParameter
 * @property {string} name Key in a bend's `params`.
 * @property {string} label Shown to the user.
 * @property {number} min Start of the slider.
 * @property {number} max End of the slider.
 * @property {number} defaultValue
 * @property {boolean} [isInteger] The controls offer whole numbers only.
 * @property {boolean} [isRangeStrict] The schema rejects values outside `min` and `max`.
 *   Otherwise it accepts any finite value, as imported flames need.
 */

/**
 * @typedef {object} BendContext
 * @property {number} amount
 * @property {Record<string, number>} params
 * @property {import('../../math/affine').Affine} affine The affine that produced the input points.
 * @property {import('../../math/random').Random} random
 */

/**
 * @typedef {object} BendDefinition
 * @property {string} type Stored in projects. Equal to flam3's variation name.
 * @property {string} label Shown to the user.
 * @property {string} summary One line for the list of bends.
 * @property {string} description Guide text for the open panel.
 * @property {number} defaultAmount
 * @property {BendParameter[]} parameters
 * @property {boolean} [isPreBend] Runs before the other bends, with `output` equal to `input`.
 * @property {boolean} [isNonlinearInAmount] The result is not proportional to `amount`.
 * @property {boolean} [isStochastic] The formula calls `random`.
 * @property {boolean} [needsLinearBase] The result is only a random offset, so the image is lost
 *   unless another bend supplies the position.
 * @property {(input: PointBuffer, output: PointBuffer, start: number, end: number,
 *   context: BendContext) => void} applyBend Adds the result for each index from `start` to
 *   `end` (exclusive) to `output`. Each formula has its own loop, because a function call for each
 *   point is much slower on Hermes. A result may be non-finite; the sampler then reseeds the point.
 */

/** @typedef {{label: string, bends: BendDefinition[]}} BendGroup A section of the list of bends. */

/**
 * Every bend, in the order of the list of bends.
 * @type {BendGroup[]}
 */
export const BEND_GROUPS = [
  core,
  radial,
  projections,
  curvilinear,
  waves,
  tiles,
  blurs,
];

/** @type {BendDefinition[]} */
export const BEND_DEFINITIONS = BEND_GROUPS.flatMap((group) => group.bends);

const definitionsByType = new Map(
  BEND_DEFINITIONS.map((definition) => [definition.type, definition]),
);

/**
 * @param {string} type
 * @returns {BendDefinition | undefined}
 */
export function getBendDefinition(type) {
  return definitionsByType.get(type);
}

/**
 * @param {string} type
 * @returns {{type: string, amount: number, params: Record<string, number>}} A bend with the
 *   default amount and parameters of `type`.
 */
export function createBend(type) {
  const {defaultAmount, parameters} = getBendDefinition(type);
  const params = Object.fromEntries(
    parameters.map(({name, defaultValue}) => [name, defaultValue]),
  );
  return {type, amount: defaultAmount, params};
}
