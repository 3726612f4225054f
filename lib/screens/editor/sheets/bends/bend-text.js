import {getBendDefinition} from '../../../../engine/bends';
import {LENS_ID, LIMITS} from '../../../../project/limits';

/**
 * @param {string[]} usedTypes The types of the target's bends.
 * @returns {string | false} Why no bend can be added, in the user's words.
 */
export function getAddDisabledReason(usedTypes) {
  const {max} = LIMITS.bendCount;
  return (
    usedTypes.length === max &&
    `A Move can have up to ${max} bends. Remove one first.`
  );
}

/**
 * @param {string} targetId
 * @param {string[]} usedTypes The types of the target's bends.
 * @returns {string | false} The label of the bend that adding another one would replace.
 */
export function getReplacedBendLabel(targetId, usedTypes) {
  return (
    targetId === LENS_ID &&
    usedTypes.length > 0 &&
    getBendDefinition(usedTypes[0]).label
  );
}

/**
 * @param {string} targetId
 * @param {string[]} usedTypes The types of the target's bends.
 * @returns {string} Their count and its limit, such as "2 of 4".
 */
export function describeBendCount(targetId, usedTypes) {
  return `${usedTypes.length} of ${targetId === LENS_ID ? 1 : LIMITS.bendCount.max}`;
}
