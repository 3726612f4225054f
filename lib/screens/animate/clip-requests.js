import {CLIP_SIZES} from '../../project/limits';
import {parseSize, scaleSize} from '../../renderer/image-size';

/** Fewer than for an image, because motion hides noise and every frame repeats them. */
const CLIP_PASSES = {draft: 2, good: 6, fine: 16, best: 40};

/** A larger GIF takes hundreds of megabytes, and messaging apps refuse it. */
export const SIZES_BY_FORMAT = {gif: ['480x480', '720x720'], mp4: CLIP_SIZES};

/**
 * A low-resolution loop that is ready quickly, then a sharper one. For both aspect ratios of
 * `CLIP_SIZES`, these pixel counts give sides that are multiples of 16, which any encoder accepts.
 * The density filter blurs sparse samples, so passes sharpen a loop at less cost than pixels do.
 */
const PREVIEW_STAGES = [
  {pixelCount: 192 ** 2, passes: 4},
  {pixelCount: 384 ** 2, passes: 3},
];
const PREVIEW_FPS = 15;

/** @typedef {import('../../exporter/output-plan').RenderRequest} RenderRequest */

/**
 * @param {import('../../project/types').Clip} clip
 * @returns {string} Its size, or the largest one that its format can carry.
 */
export function getSupportedSize({format, size}) {
  const sizes = SIZES_BY_FORMAT[format];
  return sizes.includes(size) ? size : sizes[sizes.length - 1];
}

/**
 * @param {import('../../project/types').Project} project
 * @param {import('../../project/types').Clip} clip
 * @returns {RenderRequest}
 */
export function createExportRequest(project, clip) {
  return {
    outputType: 'clip',
    project: {...project, clip},
    ...parseSize(getSupportedSize(clip)),
    passes: CLIP_PASSES[clip.quality],
  };
}

/**
 * @param {import('../../project/types').Project} project
 * @param {Pick<import('../../project/types').Clip, 'changes' | 'durationSec' | 'loopMode'>} motion
 * @param {number} aspectRatio Width over height.
 * @returns {RenderRequest[]} Small MP4s, the quickest first.
 */
export function createPreviewRequests(project, motion, aspectRatio) {
  const clip = {...motion, fps: PREVIEW_FPS, format: 'mp4'};
  return PREVIEW_STAGES.map(({pixelCount, passes}) => ({
    outputType: 'clip',
    project: {...project, clip},
    ...scaleSize(
      {width: aspectRatio, height: 1},
      Math.sqrt(pixelCount / aspectRatio),
    ),
    passes,
  }));
}
