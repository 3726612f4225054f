import {getProjectColor} from '../engine/palette';
import {LENS_ID} from '../project/limits';
import {findTarget, getMoveNumber} from '../project/targets';
import {colors} from '../theme';

/**
 * @param {import('../project/types').Project} project
 * @param {string} targetId
 * @returns {{text: string, color: string}} A Move's number and palette color, or the Lens's mark.
 */
export function getTargetAppearance(project, targetId) {
  if (targetId === LENS_ID) {
    return {text: 'L', color: colors.lens};
  }
  const {colorIndex} = findTarget(project, targetId);
  return {
    text: String(getMoveNumber(project, targetId)),
    color: getProjectColor(project, colorIndex),
  };
}
