import {canFitSidebar} from '../../../components';
import {sizes} from '../../../theme';

/** The fraction of the screen's height that a sheet and the tab bar may cover together. */
const MAX_COVERED_FRACTION = 0.495;
const MAX_SHEET_HEIGHT = 456;

/**
 * @typedef {object} SheetLayout
 * @property {boolean} isSidebar The sheet opens beside the picture instead of below it.
 * @property {number} bottom Distance from the bottom of the screen.
 * @property {number} height
 */

/**
 * @param {import('../../../engine/camera').Size} screenSize
 * @param {{topInset: number, tabBarHeight: number}} bars
 * @returns {SheetLayout}
 */
export function getSheetLayout(screenSize, {topInset, tabBarHeight}) {
  const isSidebar = canFitSidebar(screenSize);
  const height = isSidebar
    ? screenSize.height - topInset - sizes.header - tabBarHeight
    : Math.min(
        Math.floor(screenSize.height * MAX_COVERED_FRACTION) - tabBarHeight,
        MAX_SHEET_HEIGHT,
      );
  return {isSidebar, bottom: tabBarHeight, height};
}
