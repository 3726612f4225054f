import {getBends} from '../../engine/transform';
import {roundToDecimals} from '../../math/scalar';
import {CAMERA_ID, CHANGE_PARAMS, COLORS_ID, LENS_ID} from '../limits';
import {findTarget} from '../targets';
import {PARAM_DEFINITIONS} from './change-params';

/** Rounding the current value to this many decimals does not visibly change the image. */
const DECIMAL_COUNT = 4;

/** @typedef {import('../types').Project} Project */
/** @typedef {import('../types').Change} Change */

/** @typedef {Pick<Change, 'targetId' | 'param' | 'bendType' | 'bendPhase'>} Property */

/**
 * @param {Project} project
 * @returns {string[]} The ids of the Moves, the Lens if it is on, the Camera and the Colors.
 */
export function listClipTargetIds({moves, lens}) {
  const lensIds = lens?.enabled ? [LENS_ID] : [];
  return [...moves.map(({id}) => id), ...lensIds, CAMERA_ID, COLORS_ID];
}

function getPropertyValue(project, property) {
  const {targetId, param} = property;
  const definition = PARAM_DEFINITIONS[param];
  if (definition.targetId) {
    return definition.targetId === targetId ? definition.getValue() : undefined;
  }
  const target = findTarget(project, targetId);
  return target ? definition.getValue(target, property) : undefined;
}

/**
 * @param {Project} project
 * @param {Property} property
 * @returns {boolean} False if its Move or bend was deleted, or its Lens is off.
 */
export function hasProperty(project, property) {
  return (
    listClipTargetIds(project).includes(property.targetId) &&
    getPropertyValue(project, property) !== undefined
  );
}

/**
 * @param {Project} project
 * @param {Property} property A property that `project` has.
 * @returns {boolean} False for the direction of an affine whose origin is the center.
 */
export function hasEffect(project, {targetId, param}) {
  const target = findTarget(project, targetId);
  return param !== 'direction' || target.c !== 0 || target.f !== 0;
}

/** @type {(first: Property, second: Property) => boolean} */
export const isSameProperty = (first, second) =>
  first.targetId === second.targetId &&
  first.param === second.param &&
  first.bendType === second.bendType &&
  first.bendPhase === second.bendPhase;

/** An address has a `bendPhase` only where `bendType` is ambiguous. */
function listBendAddresses(bends) {
  return bends
    .map(({type: bendType, phase: bendPhase}) =>
      bends.some(({type, phase}) => type === bendType && phase !== bendPhase)
        ? {bendType, bendPhase}
        : {bendType},
    )
    .filter(
      (address, index, addresses) =>
        addresses.findIndex((other) => isSameProperty(other, address)) ===
        index,
    );
}

/**
 * @param {Project} project
 * @param {string} targetId One of `listClipTargetIds`.
 * @returns {Property[]} Everything that a change can animate on that target.
 */
export function listProperties(project, targetId) {
  const target = findTarget(project, targetId);
  const addresses = target ? listBendAddresses(getBends(target)) : [];
  return CHANGE_PARAMS.flatMap((param) =>
    param === 'bendAmount'
      ? addresses.map((address) => ({targetId, param, ...address}))
      : {targetId, param},
  ).filter((property) => hasProperty(project, property));
}

/**
 * @param {Project} project
 * @param {Change} change
 * @returns {Change} `change`, whose missing `baseValue` is the value in `project`.
 */
export function assignBaseValue(project, change) {
  const baseValue = change.baseValue ?? getPropertyValue(project, change);
  return baseValue === undefined ? change : {...change, baseValue};
}

/**
 * @param {Project} project
 * @param {Change} change A change of a property that `project` has.
 * @returns {Change} `change`, with `from` and `to` moved as the property has moved away from
 *   `baseValue`.
 */
export function rebaseChange(project, change) {
  const value = getPropertyValue(project, change);
  const {param, from, to, baseValue = value} = change;
  const rebaseValue = (storedValue) =>
    PARAM_DEFINITIONS[param].isProportional && baseValue > 0
      ? storedValue * (value / baseValue)
      : storedValue + (value - baseValue);
  return {
    ...change,
    from: rebaseValue(from),
    to: rebaseValue(to),
    baseValue: value,
  };
}

/**
 * @param {Project} project
 * @param {Property} property A property that `project` has.
 * @returns {Change} A change from the current value to a visibly different one.
 */
export function createChange(project, property) {
  const value = getPropertyValue(project, property);
  const delta = PARAM_DEFINITIONS[property.param].getDefaultDelta(value);
  return {
    ...property,
    from: roundToDecimals(value, DECIMAL_COUNT),
    to: roundToDecimals(value + delta, DECIMAL_COUNT),
    baseValue: value,
  };
}

/**
 * @param {Project} project
 * @param {Change[]} changes
 * @returns {Change} A change of the first property that `changes` do not animate. A project has
 *   more properties than a clip has changes.
 */
export function createNextChange(project, changes) {
  const unusedProperty = listClipTargetIds(project)
    .flatMap((targetId) => listProperties(project, targetId))
    .find(
      (property) =>
        hasEffect(project, property) &&
        !changes.some((change) => isSameProperty(change, property)),
    );
  return createChange(project, unusedProperty);
}

/**
 * @param {Project} project
 * @param {Change} change
 * @param {string} targetId One of `listClipTargetIds`.
 * @returns {Change} A change of the same parameter on that target, if it has one. Angles are
 *   relative and stay; other values start again from the target's own.
 */
export function retargetChange(project, change, targetId) {
  const properties = listProperties(project, targetId);
  const property = properties.find(({param}) => param === change.param);
  return property && PARAM_DEFINITIONS[change.param].isAngle
    ? {...change, targetId}
    : createChange(project, property ?? properties[0]);
}
