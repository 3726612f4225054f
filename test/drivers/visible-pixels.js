import tinycolor from 'tinycolor2';

import {renderFrameSync} from '../../lib/engine/frame-render';

const SIZE = 48;
const MIN_CHANNEL_DIFFERENCE = 48;

/**
 * @param {import('../../lib/project/types').Project} project
 * @returns {boolean[]} Whether each pixel of a small render differs clearly from the background.
 */
export function renderVisibilityMask(project) {
  const {pixels} = renderFrameSync(project, {
    width: SIZE,
    height: SIZE,
    sampleCount: 10 * SIZE * SIZE,
  }).frame;
  const {r, g, b} = tinycolor(project.background).toRgb();
  return Array.from({length: SIZE * SIZE}, (_, index) =>
    [r, g, b].some(
      (value, channel) =>
        Math.abs(pixels[4 * index + channel] - value) >= MIN_CHANNEL_DIFFERENCE,
    ),
  );
}

/**
 * @param {import('../../lib/project/types').Project} project
 * @returns {number} The share of the pixels of a small render that are clearly visible.
 */
export function measureVisibleFraction(project) {
  const mask = renderVisibilityMask(project);
  return mask.filter(Boolean).length / mask.length;
}
