import {getBends} from '../../engine/transform';
import {
  applyAffine,
  createSimilarity,
  getMeanAxisLength,
  getOrigin,
  resizeAffine,
  rotateAffine,
  setOrigin,
} from '../../math/affine';
import {clampToRange, convertToRadians} from '../../math/scalar';
import {LIMITS} from '../limits';
import {ANGLE_DEFINITION, VIEW_PARAM_DEFINITIONS} from './view-params';

/** @typedef {import('../targets').Target} Target */
/** @typedef {Pick<import('../types').Change, 'bendType' | 'bendPhase'>} BendAddress */

/**
 * @typedef {object} ParamDefinition
 * @property {string} [targetId] The only target with this parameter. Without it, the parameter
 *   belongs to the Moves and the Lens.
 * @property {import('../../math/scalar').Range} range Bounds typed values.
 * @property {import('../../math/scalar').Range} [sliderRange] Defaults to `range`.
 * @property {boolean} [isAngle] The value is in degrees, relative to the project.
 * @property {number} [period] Values that differ by a multiple of it give the same image.
 * @property {boolean} [isLogarithmic] The logarithm of the value is interpolated.
 * @property {boolean} [isProportional] An edit of the project scales the values of a change,
 *   instead of offsetting them.
 * @property {(target: Target, address: BendAddress) => number | undefined} getValue `undefined` if
 *   `target` lacks the parameter.
 * @property {(value: number) => number} getDefaultDelta A visible difference from `value`.
 * @property {(target: Target, value: number, address: BendAddress) => Partial<Target>} createFields
 *   The fields that give `target` the parameter value `value`.
 */

const POSITION_DEFINITION = {
  range: {min: -100, max: 100},
  sliderRange: {min: -2, max: 2},
  getDefaultDelta: (position) => (position > 0 ? -0.3 : 0.3),
};

function rotateOrigin(affine, degrees) {
  const rotation = createSimilarity({angle: convertToRadians(degrees)});
  return setOrigin(affine, applyAffine(rotation, getOrigin(affine)));
}

/**
 * @param {Target} target
 * @param {BendAddress} address A missing field matches every bend.
 * @returns {import('../types').Bend | undefined} The bend that a change of `bendAmount` animates.
 */
export function findAnimatedBend(target, {bendType, bendPhase}) {
  return getBends(target).find(
    ({type, phase}) =>
      type === (bendType ?? type) && phase === (bendPhase ?? phase),
  );
}

function createBendFields(target, value, address) {
  const changedBend = findAnimatedBend(target, address);
  const amount = clampToRange(value, LIMITS.bendAmount);
  const bends = getBends(target).map((bend) =>
    bend === changedBend ? {...bend, amount} : bend,
  );
  return target.bends ? {bends} : {bend: bends[0]};
}

/**
 * By parameter, in the order of application: `direction` rotates the origin that the position
 * changes have set.
 * @type {Record<import('../types').Change['param'], ParamDefinition>}
 */
export const PARAM_DEFINITIONS = {
  positionX: {
    ...POSITION_DEFINITION,
    getValue: ({c}) => c,
    createFields: (_, c) => ({c}),
  },
  positionY: {
    ...POSITION_DEFINITION,
    getValue: ({f}) => f,
    createFields: (_, f) => ({f}),
  },
  direction: {...ANGLE_DEFINITION, createFields: rotateOrigin},
  size: {
    range: {min: 0, max: 100},
    sliderRange: {min: 0, max: 2},
    isProportional: true,
    getValue: getMeanAxisLength,
    // A large affine shrinks, because a Move that expands can scatter the image.
    getDefaultDelta: (size) => (size > 0.6 ? -size / 4 : 0.15),
    createFields: (target, size) => resizeAffine(target, Math.max(size, 0)),
  },
  rotation: {
    ...ANGLE_DEFINITION,
    createFields: (target, degrees) =>
      rotateAffine(target, convertToRadians(degrees)),
  },
  weight: {
    range: LIMITS.weight,
    isProportional: true,
    getValue: ({weight}) => weight,
    getDefaultDelta: (weight) => (weight > 2 ? -0.75 * weight : 2),
    createFields: (_, value) => ({weight: clampToRange(value, LIMITS.weight)}),
  },
  bendAmount: {
    range: LIMITS.bendAmount,
    getValue: (target, address) => findAnimatedBend(target, address)?.amount,
    getDefaultDelta: (amount) => (amount > 0.5 ? -0.3 : 0.3),
    createFields: createBendFields,
  },
  ...VIEW_PARAM_DEFINITIONS,
};
