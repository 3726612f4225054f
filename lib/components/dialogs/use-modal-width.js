import {useWindowDimensions} from 'react-native';

const MAX_MODAL_WIDTH = 420;

/**
 * On iOS, Paper applies `maxWidth` to a modal's content but not to its background.
 * @param {number} margin On each side.
 * @returns {number} The width in points.
 */
export function useModalWidth(margin) {
  return Math.min(useWindowDimensions().width - 2 * margin, MAX_MODAL_WIDTH);
}
