import tinycolor from 'tinycolor2';

import {colors} from '../theme';

/**
 * @param {string} fillColor
 * @returns {string} Black or white, whichever is more legible on `fillColor`.
 */
export function getContrastColor(fillColor) {
  return tinycolor
    .mostReadable(fillColor, ['#000000', '#ffffff'])
    .toHexString();
}

/** @returns {boolean} Whether the app's text is legible on the color `background`. */
export const isDarkBackground = (background) =>
  tinycolor.isReadable(background, colors.secondary);
