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

/** One full turn, in degrees. */
export const FULL_TURN = 360;

/** @typedef {import('../targets').Target} Target */

/**
 * @typedef {object} ParamDefinition
 * @property {import('../../math/scalar').Range} range Bounds typed values.
 * @property {import('../../math/scalar').Range} [sliderRange] Defaults to `range`.
 * @property {boolean} [isAngle] The value is in degrees, relative to the project.
 * @property {(target: Target, bendType?: string) => number | undefined} getValue `undefined` if
 *   `target` lacks the parameter.
 * @property {(value: number) => number} getDefaultDelta A visible difference from `value`.
 * @property {(target: Target, value: number, bendType?: string) => Partial<Target>} createFields
 *   The fields that give `target` the parameter value `value`.
 */

const ANGLE_DEFINITION = {
  range: {min: -10 * FULL_TURN, max: 10 * FULL_TURN},
  sliderRange: {min: -FULL_TURN, max: FULL_TURN},
  isAngle: true,
  getValue: () => 0,
  getDefaultDelta: () => FULL_TURN,
};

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
 * @param {string} [bendType] Defaults to the type of the first bend.
 * @returns {import('../types').Bend | undefined} The bend that a change of `bendAmount` animates.
 */
export function findAnimatedBend(target, bendType) {
  return getBends(target).find(({type}) => !bendType || type === bendType);
}

function createBendFields(target, value, bendType) {
  const changedBend = findAnimatedBend(target, bendType);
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
    getValue: ({weight}) => weight,
    getDefaultDelta: (weight) => (weight > 2 ? -0.75 * weight : 2),
    createFields: (_, value) => ({weight: clampToRange(value, LIMITS.weight)}),
  },
  bendAmount: {
    range: LIMITS.bendAmount,
    getValue: (target, bendType) => findAnimatedBend(target, bendType)?.amount,
    getDefaultDelta: (amount) => (amount > 0.5 ? -0.3 : 0.3),
    createFields: createBendFields,
  },
};
