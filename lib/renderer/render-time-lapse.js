import {getFrameCount} from '../project/clip';
import {createAccumulator} from './accumulator';

/** The frame rate of every time-lapse. */
export const TIME_LAPSE_FPS = 30;

/** The bounds of `durationSec`. */
export const TIME_LAPSE_DURATION_RANGE = {min: 10, max: 30};

/** At this time, the image has faded in, and has enough samples to be recognized. */
const RECOGNITION_TIME_SEC = 1.5;
const RECOGNITION_SAMPLE_COUNT = 20000;

/** What the H.264 encoders of phones accept. */
const VIDEO_LIMITS = {minSide: 128, maxShortSide: 1080, maxLongSide: 1920};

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

/**
 * Returns the total samples of each frame. They grow as a power of the time, which leaves most of
 * the time-lapse to the counts at which the image still changes visibly.
 */
function listSampleCounts({width, height, passes, durationSec}) {
  const lastIndex = getFrameCount({durationSec, fps: TIME_LAPSE_FPS}) - 1;
  const sampleCount = width * height * passes;
  const exponent = Math.max(
    1,
    Math.log(sampleCount / RECOGNITION_SAMPLE_COUNT) /
      Math.log(durationSec / RECOGNITION_TIME_SEC),
  );
  return Array.from(
    {length: lastIndex + 1},
    (_, index) => sampleCount * (index / lastIndex) ** exponent,
  );
}

/** Exposure does not depend on the sample count, so without this the first samples would flash. */
function applyFadeIn(project, frameIndex, durationSec) {
  // A speed trial is shorter than the fade, and faint frames would make it too fast.
  const fadeSec =
    RECOGNITION_TIME_SEC *
    Math.min(1, durationSec / TIME_LAPSE_DURATION_RANGE.min);
  const opacity = Math.min(1, frameIndex / (fadeSec * TIME_LAPSE_FPS));
  return {
    ...project,
    brightness: project.brightness * opacity ** project.gamma,
  };
}

/**
 * Renders an MP4 in which `project` emerges from its background. Every frame is a capture of its
 * own, and the last has the pixels of `renderImage`.
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {import('./render-clip').ClipJobOptions & {durationSec: number, pixelCost?: number}} options
 *   The size is a result of `fitVideoSize`. `pixelCost` is the time of one pixel of a frame, in
 *   samples, which keeps the progress proportional to time.
 * @returns {Promise<void>}
 */
export async function renderTimeLapse(workerPool, project, options) {
  const {clipEncoder, outputPath, signal, onProgress, onPreview} = options;
  const {width, height, pixelCost = 1} = options;
  const sampleCounts = listSampleCounts(options);
  const frameCount = sampleCounts.length;
  let sampleCount = 0;
  const accumulator = createAccumulator(workerPool, project, {
    signal,
    onBatch(batchSampleCount) {
      sampleCount += batchSampleCount;
    },
  });

  const getCost = (frameIndex) =>
    sampleCounts[frameIndex] + frameIndex * width * height * pixelCost;

  async function getFrame(frameIndex) {
    // A frame without new samples would repeat the one before it.
    await accumulator.sampleUntil(
      Math.max(sampleCounts[frameIndex], sampleCount + 1),
    );
    const {frame} = await accumulator.readFrame({
      project: applyFadeIn(project, frameIndex, options.durationSec),
    });
    return frame;
  }

  function reportFrame(frame, frameIndex) {
    onPreview?.(frame);
    onProgress?.({
      progress: getCost(frameIndex) / getCost(frameCount - 1),
      isEncoding: false,
    });
  }

  try {
    await accumulator.start({width, height});
    await clipEncoder.encodeClip(
      {
        width,
        height,
        fps: TIME_LAPSE_FPS,
        frameCount,
        concurrency: 1,
        getFrame,
      },
      {
        format: 'mp4',
        outputPath,
        workerPool,
        signal,
        onFrame: reportFrame,
        onEncoding: () => onProgress?.({progress: 1, isEncoding: true}),
      },
    );
  } finally {
    accumulator.close();
  }
}
