import {getFrameCount} from '../project/clip';
import {getClipWorkSize, renderClip} from '../renderer/render-clip';
import {getImageWorkSize, renderImage} from '../renderer/render-image';
import {
  getTimeLapseWorkSize,
  renderTimeLapse,
  TIME_LAPSE_FPS,
} from '../renderer/render-time-lapse';

/** `bytesPerPixel` is typical of flames. A larger file that fills the disk fails as it is written. */
const FILE_FORMATS = {
  png: {extension: 'png', mimeType: 'image/png', bytesPerPixel: 1.5},
  gif: {extension: 'gif', mimeType: 'image/gif', bytesPerPixel: 0.4},
  mp4: {extension: 'mp4', mimeType: 'video/mp4', bytesPerPixel: 0.04},
};

/**
 * @typedef {object} RenderRequest
 * @property {'image' | 'wallpaper' | 'timeLapse' | 'clip'} outputType
 * @property {import('../project/types').Project} project
 * @property {number} width
 * @property {number} height
 * @property {number} passes
 * @property {number} [sampleCost] See `RenderSpeed`.
 * @property {boolean} [isTransparent] Applies only to an image.
 * @property {number} [durationSec] Applies only to a time-lapse.
 */

/**
 * @typedef {object} OutputPlan
 * @property {{extension: string, mimeType: string, bytesPerPixel: number}} format
 * @property {number} frameCount
 * @property {number} [durationSec] The duration of a clip or a time-lapse.
 * @property {number} workSize The work in the units of `RenderSpeed`.
 * @property {typeof renderImage | typeof renderClip} renderOutput
 */

/**
 * @param {RenderRequest} request
 * @returns {OutputPlan}
 */
export function planOutput(request) {
  const {outputType, project, durationSec} = request;
  switch (outputType) {
    case 'clip':
      return {
        format: FILE_FORMATS[project.clip.format],
        frameCount: getFrameCount(project.clip),
        durationSec: project.clip.durationSec,
        workSize: getClipWorkSize(project.clip, request),
        renderOutput: renderClip,
      };
    case 'timeLapse':
      return {
        format: FILE_FORMATS.mp4,
        frameCount: getFrameCount({durationSec, fps: TIME_LAPSE_FPS}),
        durationSec,
        workSize: getTimeLapseWorkSize(request),
        renderOutput: renderTimeLapse,
      };
    default:
      return {
        format: FILE_FORMATS.png,
        frameCount: 1,
        workSize: getImageWorkSize(request),
        renderOutput: renderImage,
      };
  }
}
