import {Dimensions} from 'react-native';

import {
  isValidDimension,
  parseSize,
  scaleSize,
} from '../../renderer/image-size';
import {fitVideoSize} from '../../renderer/render-time-lapse';

/** The size id of the device's own screen. */
export const SCREEN_SIZE_ID = 'screen';
const SQUARE_SIZE_ID = '1080x1080';

/** A size id is `screen` or `WIDTHxHEIGHT`. The `lastRenderSize` setting holds one. */
export const SIZE_PRESETS = [
  {id: SCREEN_SIZE_ID, label: 'Screen'},
  {id: SQUARE_SIZE_ID, label: 'Square'},
  {id: '1080x1350', label: 'Portrait'},
  {id: '3840x2160', label: '4K', videoLabel: 'HD'},
];

/** The noise of a larger image is finer, so fewer passes look as smooth. */
const PASS_TIERS = [
  {maxPixelCount: 1.6e6, passes: {draft: 15, good: 60, fine: 150, best: 400}},
  {maxPixelCount: 12e6, passes: {draft: 8, good: 25, fine: 80, best: 250}},
  {maxPixelCount: Infinity, passes: {draft: 3, good: 8, fine: 25, best: 100}},
];

/**
 * @param {string} sizeId An invalid one, from a corrupt settings file, gives the square.
 * @returns {import('../../engine/camera').Size} The size in physical pixels.
 */
export function resolveSize(sizeId) {
  if (sizeId === SCREEN_SIZE_ID) {
    const screen = Dimensions.get('screen');
    return scaleSize(screen, screen.scale);
  }
  const size = parseSize(sizeId);
  return Object.values(size).every(isValidDimension)
    ? size
    : parseSize(SQUARE_SIZE_ID);
}

/**
 * @param {'image' | 'wallpaper' | 'timeLapse'} outputType
 * @param {string} sizeId
 * @returns {import('../../engine/camera').Size} The size of the file.
 */
export function getOutputSize(outputType, sizeId) {
  const size = resolveSize(sizeId);
  return outputType === 'timeLapse' ? fitVideoSize(size) : size;
}

/**
 * @param {import('../../engine/camera').Size} size
 * @returns {Record<string, number>} The passes of each quality level.
 */
export function getPassesByQuality({width, height}) {
  return PASS_TIERS.find((tier) => width * height <= tier.maxPixelCount).passes;
}
