import {LENS_ID, LIMITS} from '../../../../project/limits';

/**
 * @param {string} targetId
 * @param {number} bendCount The number of bends that the target has.
 * @param {import('../../../../engine/bends').BendDefinition} definition
 * @returns {string | false} Why the bend cannot be added, in the user's words.
 */
export function getAddDisabledReason(targetId, bendCount, definition) {
  if (targetId === LENS_ID) {
    const wouldEraseImage = definition.needsLinearBase && !definition.isPreBend;
    return (
      wouldEraseImage &&
      'On the Lens this bend would erase the picture. Use it on a Move.'
    );
  }
  const {max} = LIMITS.bendCount;
  return (
    bendCount === max && `A Move can have up to ${max} bends. Remove one first.`
  );
}
