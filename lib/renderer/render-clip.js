import {
  getFrameCount,
  getFrameProject,
  sampleFrameProjects,
} from '../project/clip';
import {
  requestCreateGifPalette,
  requestMeasureMaxCount,
} from '../workers/requests';
import {assertImageSize, scaleSize} from './image-size';
import {renderFrame} from './render-frame';

/** The exposure, and a GIF's palette, come from this many frames spread evenly over the clip. */
const SAMPLED_FRAME_COUNT = 9;
const PALETTE_FRAME_PIXEL_COUNT = 128 ** 2;
const PALETTE_FRAME_PASSES = 6;

/**
 * What the clip and time-lapse jobs share.
 * @typedef {object} ClipJobOptions
 * @property {number} width Even, for an MP4.
 * @property {number} height
 * @property {number} passes Samples for each pixel of a finished image.
 * @property {import('../exporter/clip-encoder').ClipEncoder} clipEncoder
 * @property {string} outputPath
 * @property {AbortSignal} [signal]
 * @property {(status: {progress: number, isEncoding: boolean}) => void} [onProgress]
 * @property {(frame: import('../service-types').Frame) => void} [onPreview] Receives each frame.
 */

/** The densest point of a frame can differ severalfold from the next frame's, which would flicker. */
async function measureMedianMaxCount(workerPool, stills, signal) {
  const replies = await Promise.all(
    stills.map((project) =>
      requestMeasureMaxCount(workerPool, {project}, signal),
    ),
  );
  const maxCounts = Float64Array.from(replies, ({maxCount}) => maxCount).sort();
  return maxCounts[Math.floor(maxCounts.length / 2)];
}

/** @returns {Promise<import('../exporter/clip-encoder').FrameSource>} */
async function createFrameSource(workerPool, project, options) {
  const {width, height, passes, signal} = options;
  const frameCount = getFrameCount(project.clip);
  const stills = sampleFrameProjects(project, SAMPLED_FRAME_COUNT);
  const maxCount = await measureMedianMaxCount(workerPool, stills, signal);

  async function createPalette() {
    const scale = Math.sqrt(PALETTE_FRAME_PIXEL_COUNT / (width * height));
    const size = scaleSize(options, scale);
    const frames = await Promise.all(
      stills.map((still) =>
        renderFrame(workerPool, still, {
          ...size,
          passes: PALETTE_FRAME_PASSES,
          maxCount,
          signal,
        }),
      ),
    );
    const samples = frames.map(({pixels}) => pixels);
    const {palette} = await requestCreateGifPalette(
      workerPool,
      {samples, background: project.background},
      signal,
    );
    return palette;
  }

  return {
    width,
    height,
    fps: project.clip.fps,
    frameCount,
    // A frame stays on one worker, so one more would delay the others, which wait for it in order.
    concurrency: workerPool.workerCount,
    getFrame: (frameIndex) =>
      renderFrame(workerPool, getFrameProject(project, frameIndex), {
        width,
        height,
        passes,
        maxCount,
        signal,
      }),
    createPalette,
  };
}

/**
 * Renders `project.clip` to a file in the clip's format. Every frame has the same seed, sample
 * count and exposure, so the parts of the image that stand still do not flicker.
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project Its `clip` is not null.
 * @param {ClipJobOptions} options
 * @returns {Promise<void>}
 */
export async function renderClip(workerPool, project, options) {
  assertImageSize(options);
  const {clipEncoder, outputPath, onProgress, onPreview, signal} = options;
  const source = await createFrameSource(workerPool, project, options);
  await clipEncoder.encodeClip(source, {
    format: project.clip.format,
    outputPath,
    workerPool,
    signal,
    onFrame(frame, frameIndex) {
      const progress = (frameIndex + 1) / source.frameCount;
      onPreview?.(frame);
      onProgress?.({progress, isEncoding: false});
    },
    onEncoding: () => onProgress?.({progress: 1, isEncoding: true}),
  });
}
