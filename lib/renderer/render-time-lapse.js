import {getFrameCount} from '../project/clip';
import {createAccumulator} from './accumulator';

/** The frame rate of every time-lapse. */
export const TIME_LAPSE_FPS = 30;

/** The bounds of `durationSec`. */
export const TIME_LAPSE_DURATION_RANGE = {min: 10, max: 30};

/** A capture is one step of sampling, followed by tone mapping. */
const FRAMES_PER_CAPTURE = 2;

/** Samples for each pixel from which the geometric growth starts: a few scattered dots. */
const BASE_DENSITY = 0.001;

/** Tone mapping one pixel of a capture, in the units of `RenderSpeed`. */
const PIXEL_COST = 3.5;

/** What the H.264 encoders of phones accept. */
const VIDEO_LIMITS = {minSide: 128, maxShortSide: 1080, maxLongSide: 1920};

const getCaptureCount = (durationSec) =>
  getFrameCount({durationSec, fps: TIME_LAPSE_FPS / FRAMES_PER_CAPTURE});

/** Index 0 is the empty histogram, which only frame 0 shows. */
const getCaptureIndex = (frameIndex) =>
  Math.ceil(frameIndex / FRAMES_PER_CAPTURE);

/**
 * @param {import('../engine/camera').Size} size
 * @returns {import('../engine/camera').Size} The nearest size that an MP4 can have: at most 1080p,
 *   with even sides.
 */
export function fitVideoSize({width, height}) {
  const {minSide, maxShortSide, maxLongSide} = VIDEO_LIMITS;
  const scale = Math.min(
    1,
    maxShortSide / Math.min(width, height),
    maxLongSide / Math.max(width, height),
  );
  const fitSide = (side) =>
    Math.max(minSide, 2 * Math.round((side * scale) / 2));
  return {width: fitSide(width), height: fitSide(height)};
}

/** The sample count grows geometrically, because equal ratios look like equal steps. */
function getSampleCount(options, captureIndex) {
  const {width, height, passes, durationSec} = options;
  const growth = passes / BASE_DENSITY;
  const fraction = captureIndex / getCaptureCount(durationSec);
  return width * height * passes * ((growth ** fraction - 1) / (growth - 1));
}

function getCompletedWorkSize(options, captureIndex) {
  const {width, height, sampleCost = 1} = options;
  const captureCost = width * height * PIXEL_COST;
  return (
    sampleCost * getSampleCount(options, captureIndex) +
    captureCost * captureIndex
  );
}

/**
 * @param {{width: number, height: number, passes: number, durationSec: number,
 *   sampleCost?: number}} options
 * @returns {number} The work of `renderTimeLapse`, in the units of `RenderSpeed`.
 */
export function getTimeLapseWorkSize(options) {
  return getCompletedWorkSize(options, getCaptureCount(options.durationSec));
}

/** @returns {import('../exporter/clip-encoder').FrameSource} */
function createFrameSource(accumulator, options) {
  let capture = null;
  return {
    width: options.width,
    height: options.height,
    fps: TIME_LAPSE_FPS,
    frameCount: FRAMES_PER_CAPTURE * getCaptureCount(options.durationSec),
    concurrency: 1,
    async getFrame(frameIndex) {
      const captureIndex = getCaptureIndex(frameIndex);
      if (capture?.index !== captureIndex) {
        await accumulator.sampleUntil(getSampleCount(options, captureIndex));
        const {frame} = await accumulator.readFrame();
        capture = {index: captureIndex, frame};
      }
      return capture.frame;
    },
  };
}

/**
 * Renders an MP4 in which `project` emerges from its background. The last frame has the pixels
 * of `renderImage` at the same size and passes.
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {import('./render-clip').ClipJobOptions & {durationSec: number}} options The size is a
 *   result of `fitVideoSize`.
 * @returns {Promise<void>}
 */
export async function renderTimeLapse(workerPool, project, options) {
  const {clipEncoder, outputPath, signal, onProgress, onPreview} = options;
  const accumulator = createAccumulator(workerPool, project, {signal});

  function reportFrame(frame, frameIndex) {
    const captureIndex = getCaptureIndex(frameIndex);
    const progress =
      getCompletedWorkSize(options, captureIndex) /
      getTimeLapseWorkSize(options);
    onPreview?.(frame);
    onProgress?.({progress, isEncoding: false});
  }

  try {
    await accumulator.start(options);
    await clipEncoder.encodeClip(createFrameSource(accumulator, options), {
      format: 'mp4',
      outputPath,
      workerPool,
      signal,
      onFrame: reportFrame,
      onEncoding: () => onProgress?.({progress: 1, isEncoding: true}),
    });
  } finally {
    accumulator.close();
  }
}
