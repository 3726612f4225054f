import {renderFrameSync} from '../../lib/engine/frame-render';

const SIZE = 48;
const MIN_VISIBLE_CHANNEL = 48;

/**
 * @param {import('../../lib/project/types').Project} project Its background must be dark.
 * @returns {boolean[]} Whether each pixel of a small render is clearly visible.
 */
export function renderVisibilityMask(project) {
  const {pixels} = renderFrameSync(project, {
    width: SIZE,
    height: SIZE,
    sampleCount: 10 * SIZE * SIZE,
  }).frame;
  return Array.from(
    {length: SIZE * SIZE},
    (_, index) =>
      Math.max(
        pixels[4 * index],
        pixels[4 * index + 1],
        pixels[4 * index + 2],
      ) >= MIN_VISIBLE_CHANNEL,
  );
}

/**
 * @param {import('../../lib/project/types').Project} project Its background must be dark.
 * @returns {number} The share of the pixels of a small render that are clearly visible.
 */
export function measureVisibleFraction(project) {
  const mask = renderVisibilityMask(project);
  return mask.filter(Boolean).length / mask.length;
}
