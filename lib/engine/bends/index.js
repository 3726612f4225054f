import blurs from './blurs';
import core from './core';
import curvilinear from './curvilinear';
import cuts from './cuts';
import petals from './petals';
import projections from './projections';
import spirals from './spirals';
import streaks from './streaks';
import tiles from './tiles';
import trigonometric from './trigonometric';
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
 * @property {number} [flameDefault] The value that a flame file means by omitting the parameter.
 *   The default is 0.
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
 * Another variation name that imports as the bend.
 * @typedef {object} FlameAlias
 * @property {string} name
 * @property {'flat' | 'similar'} [match] `flat`: the formulas are equal while z is 0. `similar`:
 *   they differ, so the import warns. By default they are always equal.
 * @property {boolean} [createsDepth] As in `FlameMapping`.
 * @property {'pre' | 'post'} [phase] The phase that `name` implies.
 * @property {Record<string, number | string>} [params] For a parameter of the bend, its constant
 *   value or the name of the variation's parameter.
 */

/**
 * How flame files hold a bend.
 * @typedef {object} FlameMapping
 * @property {string | null} [name] The variation name; `type` by default, `null` if there is none.
 * @property {boolean} [isPlugin] flam3 lacks the variation.
 * @property {FlameAlias[]} [aliases]
 * @property {string} [parameterPrefix] What some editors write in place of `name_`.
 * @property {Record<string, number>} [fixedParams] The parameter values with which the variation
 *   `name` means this bend instead of another one.
 * @property {Record<string, number>} [neutralParams] For a parameter that the bend lacks, a value
 *   other than 0 at which it has no effect.
 * @property {string[]} [ignoredParams] Parameters that change only z, or follow from others.
 * @property {boolean} [createsDepth] In 3D editors the variation moves points off the plane z = 0.
 * @property {(bend: import('../../project/types').Bend) => boolean} [isApproximate] Whether other
 *   editors compute `bend` differently.
 */

/**
 * @typedef {object} BendDefinition
 * @property {string} type Stored in projects.
 * @property {string} label Shown to the user.
 * @property {string} summary One line for the list of bends.
 * @property {string} description Guide text for the open panel.
 * @property {number} defaultAmount
 * @property {BendParameter[]} parameters
 * @property {FlameMapping} [flame]
 * @property {boolean} [isNonlinearInAmount] The result is not proportional to `amount`.
 * @property {boolean} [isStochastic] The formula calls `random`.
 * @property {boolean} [isOffset] The result is a random offset that keeps no position. In the
 *   phases `pre` and `post` it is added to the point instead of replacing it.
 * @property {boolean} [needsLinearBase] The bend is meant to blur another one, so the editor adds
 *   it together with linear to a Move that has no summed bend.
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
  petals,
  spirals,
  projections,
  curvilinear,
  trigonometric,
  waves,
  tiles,
  cuts,
  streaks,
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
 * @returns {import('../../project/types').Bend} A summed bend with the default amount and
 *   parameters of `type`.
 */
export function createBend(type) {
  const {defaultAmount, parameters} = getBendDefinition(type);
  const params = Object.fromEntries(
    parameters.map(({name, defaultValue}) => [name, defaultValue]),
  );
  return {type, amount: defaultAmount, params, phase: 'sum'};
}
