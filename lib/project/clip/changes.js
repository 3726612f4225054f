import {getBends} from '../../engine/transform';
import {roundToDecimals} from '../../math/scalar';
import {CHANGE_PARAMS, LENS_ID} from '../limits';
import {PARAM_DEFINITIONS} from './change-params';

/** Rounding the current value to this many decimals does not visibly change the image. */
const DECIMAL_COUNT = 4;

/** @typedef {import('../types').Project} Project */
/** @typedef {import('../types').Change} Change */

/** @typedef {Pick<Change, 'targetId' | 'param' | 'bendType'>} Property What a change animates. */

/**
 * @param {Project} project
 * @returns {Map<string, import('../targets').Target>} The Moves, and the Lens if it is on,
 *   by `targetId`.
 */
export function getClipTargets({moves, lens}) {
  const targets = new Map(moves.map((move) => [move.id, move]));
  return lens?.enabled ? targets.set(LENS_ID, lens) : targets;
}

function getPropertyValue(project, {targetId, param, bendType}) {
  const target = getClipTargets(project).get(targetId);
  return target && PARAM_DEFINITIONS[param].getValue(target, bendType);
}

/**
 * @param {Project} project
 * @param {Property} property
 * @returns {boolean} False if its Move or bend was deleted, or its Lens is off.
 */
export function hasProperty(project, property) {
  return getPropertyValue(project, property) !== undefined;
}

/**
 * @param {Project} project
 * @param {Property} property Present in `project`.
 * @returns {boolean} False for the direction of an affine whose origin is the center.
 */
export function hasVisibleEffect(project, {targetId, param}) {
  const {c, f} = getClipTargets(project).get(targetId);
  return param !== 'direction' || c !== 0 || f !== 0;
}

function isSameProperty(first, second) {
  return (
    first.targetId === second.targetId &&
    first.param === second.param &&
    first.bendType === second.bendType
  );
}

/**
 * @param {Project} project
 * @param {string} targetId A key of `getClipTargets`.
 * @returns {Property[]} Everything that a change can animate on that target.
 */
export function listProperties(project, targetId) {
  const bends = getBends(getClipTargets(project).get(targetId));
  const bendTypes = Array.from(new Set(bends.map(({type}) => type)));
  return CHANGE_PARAMS.flatMap((param) =>
    param === 'bendAmount'
      ? bendTypes.map((bendType) => ({targetId, param, bendType}))
      : {targetId, param},
  ).filter((property) => hasProperty(project, property));
}

/**
 * @param {Project} project
 * @param {Property} property Present in `project`.
 * @returns {Change} From the current value to a visibly different one.
 */
export function createChange(project, property) {
  const value = getPropertyValue(project, property);
  const delta = PARAM_DEFINITIONS[property.param].getDefaultDelta(value);
  return {
    ...property,
    from: roundToDecimals(value, DECIMAL_COUNT),
    to: roundToDecimals(value + delta, DECIMAL_COUNT),
  };
}

/**
 * @param {Project} project
 * @param {Change[]} changes
 * @returns {Change} A change of the first property that `changes` do not animate, or of the
 *   first property if they animate all.
 */
export function createNextChange(project, changes) {
  const properties = Array.from(getClipTargets(project).keys())
    .flatMap((targetId) => listProperties(project, targetId))
    .filter((property) => hasVisibleEffect(project, property));
  const unusedProperty = properties.find(
    (property) => !changes.some((change) => isSameProperty(change, property)),
  );
  return createChange(project, unusedProperty ?? properties[0]);
}

/**
 * @param {Project} project
 * @param {Change} change
 * @param {string} targetId A key of `getClipTargets`.
 * @returns {Change} A change of the same parameter on that target, if it has one. Angles are
 *   relative and stay; other values start again from the target's own.
 */
export function retargetChange(project, change, targetId) {
  if (PARAM_DEFINITIONS[change.param].isAngle) {
    return {...change, targetId};
  }
  const properties = listProperties(project, targetId);
  const property = properties.find(({param}) => param === change.param);
  return createChange(project, property ?? properties[0]);
}
