import {canFitSidebar} from '../../../components';
import {sizes, spacing} from '../../../theme';

/** The fraction of the screen's height that a sheet and the tab bar may cover together. */
const MAX_COVERED_FRACTION = 0.495;
const MAX_SHEET_HEIGHT = 456;

/**
 * @typedef {object} SheetLayout
 * @property {boolean} isSidebar The sheet opens beside the image instead of below it.
 * @property {number} bottom Distance from the bottom of the screen.
 * @property {number} height
 * @property {number} maxHeight The height of an expanded sheet, which ends below the header.
 */

/**
 * @param {import('../../../engine/camera').Size} screenSize
 * @param {{topInset: number, tabBarHeight: number}} bars
 * @returns {SheetLayout}
 */
export function getSheetLayout(screenSize, {topInset, tabBarHeight}) {
  const isSidebar = canFitSidebar(screenSize);
  const maxHeight =
    screenSize.height - topInset - sizes.header - spacing.sm - tabBarHeight;
  const height = isSidebar
    ? maxHeight
    : Math.min(
        Math.floor(screenSize.height * MAX_COVERED_FRACTION) - tabBarHeight,
        MAX_SHEET_HEIGHT,
      );
  return {isSidebar, bottom: tabBarHeight, height, maxHeight};
}
