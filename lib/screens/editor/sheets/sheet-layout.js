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
 * @property {number} maxTop Bounds `bottom + height`, so that the sheet stays below the header.
 */

/**
 * @param {import('../../../engine/camera').Size} screenSize
 * @param {{topInset: number, tabBarHeight: number}} bars
 * @returns {SheetLayout}
 */
export function getSheetLayout(screenSize, {topInset, tabBarHeight}) {
  const isSidebar = canFitSidebar(screenSize);
  const maxTop = screenSize.height - topInset - sizes.header - spacing.sm;
  const height = isSidebar
    ? maxTop - tabBarHeight
    : Math.min(
        Math.floor(screenSize.height * MAX_COVERED_FRACTION) - tabBarHeight,
        MAX_SHEET_HEIGHT,
      );
  return {isSidebar, bottom: tabBarHeight, height, maxTop};
}

/**
 * @param {SheetLayout} layout
 * @param {number} keyboardHeight
 * @returns {{bottom: number, height: number}} The sheet between the keyboard and the header.
 */
export function getSheetBounds(layout, keyboardHeight) {
  const bottom = Math.max(layout.bottom, keyboardHeight);
  return {bottom, height: Math.min(layout.height, layout.maxTop - bottom)};
}
