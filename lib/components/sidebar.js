import {sizes} from '../theme';

/**
 * @param {import('../engine/camera').Size} windowSize
 * @returns {boolean} Whether controls go beside the image instead of below it.
 */
export function canFitSidebar({width, height}) {
  return width > height && width >= 2 * sizes.sidebar;
}
