import {getFrameCount} from '../project/clip';
import {getBandCount} from '../renderer/image-size';
import {renderClip} from '../renderer/render-clip';
import {renderImage} from '../renderer/render-image';
import {renderTimeLapse, TIME_LAPSE_FPS} from '../renderer/render-time-lapse';
import {getBitRate} from './bit-rate';

const FILE_FORMATS = {
  png: {extension: 'png', mimeType: 'image/png'},
  gif: {extension: 'gif', mimeType: 'image/gif'},
  mp4: {extension: 'mp4', mimeType: 'video/mp4'},
};

/** Typical of flames. A larger file that fills the disk fails as it is written. */
const BYTES_PER_PIXEL = {png: 1.5, gif: 0.4};

/**
 * @typedef {object} RenderRequest
 * @property {'image' | 'wallpaper' | 'timeLapse' | 'clip'} outputType
 * @property {import('../project/types').Project} project
 * @property {number} width
 * @property {number} height
 * @property {number} passes
 * @property {number} [pixelCost] The time of one pixel, in samples. It weights the progress.
 * @property {boolean} [isTransparent] Applies only to an image.
 * @property {number} [durationSec] Applies only to a time-lapse.
 */

/**
 * @typedef {object} OutputPlan
 * @property {{extension: string, mimeType: string}} format
 * @property {number} frameCount
 * @property {number} [durationSec] The duration of a clip or a time-lapse.
 * @property {import('../renderer/measure-render-speed').Workload} workload
 * @property {typeof renderImage | typeof renderClip} renderOutput
 */

/**
 * @param {RenderRequest} request
 * @returns {OutputPlan}
 */
export function planOutput(request) {
  const {outputType, project, width, height, passes, durationSec} = request;
  const createWorkload = (histogramCount, frameCount) => ({
    histogramCount,
    sampleCount: histogramCount * width * height * passes,
    pixelCount: frameCount * width * height,
  });
  if (outputType === 'clip') {
    const frameCount = getFrameCount(project.clip);
    return {
      format: FILE_FORMATS[project.clip.format],
      frameCount,
      durationSec: project.clip.durationSec,
      workload: createWorkload(frameCount, frameCount),
      renderOutput: renderClip,
    };
  }
  if (outputType === 'timeLapse') {
    const frameCount = getFrameCount({durationSec, fps: TIME_LAPSE_FPS});
    return {
      format: FILE_FORMATS.mp4,
      frameCount,
      durationSec,
      workload: createWorkload(1, frameCount),
      renderOutput: renderTimeLapse,
    };
  }
  return {
    format: FILE_FORMATS.png,
    frameCount: 1,
    workload: createWorkload(getBandCount(request), 1),
    renderOutput: renderImage,
  };
}

/**
 * @param {RenderRequest} request
 * @returns {number} The expected size of its file, in bytes.
 */
export function estimateFileSize(request) {
  const {format, frameCount, durationSec, workload} = planOutput(request);
  if (format === FILE_FORMATS.mp4) {
    const bitRate = getBitRate({...request, fps: frameCount / durationSec});
    return (bitRate * durationSec) / 8;
  }
  return workload.pixelCount * BYTES_PER_PIXEL[format.extension];
}
