import {waitForDuration} from '../cancellation';
import {clampToRange} from '../math/scalar';
import {createAccumulator} from './accumulator';
import {scaleSize} from './image-size';

/** A step is timed in this many periods, of which the first mostly fills caches. */
const PERIOD_COUNT = 2;
const PERIOD_MS = 250;

/** Enough for one full request to read rows. */
const MIN_TRIAL_PIXELS_PER_WORKER = 2 ** 16;

/** A histogram of this size already misses the processor's caches, as a larger one does. */
const MAX_HISTOGRAM_PIXEL_COUNT = 2 ** 20;

/**
 * What a job does.
 * @typedef {object} Workload
 * @property {number} histogramCount
 * @property {number} sampleCount
 * @property {number} pixelCount The pixels that it reads and encodes, over all frames.
 */

/**
 * The wall-clock duration of each unit of a `Workload`, with all workers in use.
 * @typedef {object} RenderSpeed
 * @property {number} [setupMs] Spent once by a job of any size.
 * @property {number} histogramMs
 * @property {number} sampleMs
 * @property {number} pixelMs
 */

/**
 * @param {Workload} workload
 * @param {RenderSpeed} speed
 * @returns {number} Milliseconds.
 */
export function estimateDuration(workload, speed) {
  return (
    (speed.setupMs ?? 0) +
    speed.histogramMs * workload.histogramCount +
    speed.sampleMs * workload.sampleCount +
    speed.pixelMs * workload.pixelCount
  );
}

/** Repeats `measureRun` while other requests wait, and resolves with the smaller of its last two results. */
async function measureMinimum(workerPool, measureRun, {pauseMs = 0, signal}) {
  const results = [];
  for (let periodIndex = 0; periodIndex < PERIOD_COUNT; periodIndex++) {
    await waitForDuration(pauseMs, signal);
    await workerPool.runExclusively(async (sender) => {
      const endTime = performance.now() + PERIOD_MS;
      while (performance.now() < endTime) {
        results.push(await measureRun({...workerPool, ...sender}));
      }
    });
  }
  return Math.min(...results.slice(-2));
}

async function measureSampling(workerPool, project, options) {
  const {width, height, isParallel, signal} = options;
  const scale = Math.sqrt(MAX_HISTOGRAM_PIXEL_COUNT / (width * height));
  const size = scaleSize({width, height}, Math.min(1, scale));
  const accumulatorCount = isParallel ? 1 : workerPool.workerCount;
  let accumulators = [];
  let histogramMs;
  let sampleCount;

  function onBatch(batchSampleCount) {
    sampleCount += batchSampleCount;
  }

  async function startAccumulators(sender) {
    const startTime = performance.now();
    accumulators = Array.from({length: accumulatorCount}, () =>
      createAccumulator(sender, project, {signal, isParallel, onBatch}),
    );
    await Promise.all(accumulators.map(({start}) => start(size)));
    return (performance.now() - startTime) / accumulatorCount;
  }

  async function measureRun(sender) {
    histogramMs ??= await startAccumulators(sender);
    const startTime = performance.now();
    const shouldStop = () => performance.now() - startTime > PERIOD_MS;
    sampleCount = 0;
    await Promise.all(
      accumulators.map(({sampleUntil}) => sampleUntil(Infinity, {shouldStop})),
    );
    return (performance.now() - startTime) / sampleCount;
  }

  try {
    const sampleMs = await measureMinimum(workerPool, measureRun, options);
    return {histogramMs, sampleMs};
  } finally {
    accumulators.forEach(({close}) => close());
  }
}

/**
 * Times the sampling of `project`, then a small real job, whose remaining time is that of its
 * pixels. Other requests wait during each timed period.
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {object} options
 * @param {number} options.width
 * @param {number} options.height
 * @param {boolean} options.isParallel See `createAccumulator`.
 * @param {(workerPool: object, pixelCount: number) =>
 *   Promise<{workload: Workload, durationMs: number}>} options.runTrial Runs the job with few frames
 *   of about `pixelCount` pixels.
 * @param {number} [options.pauseMs] The time that other requests get before each period.
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<RenderSpeed>}
 */
export async function measureRenderSpeed(workerPool, project, options) {
  const {width, height, isParallel, runTrial} = options;
  const sampling = await measureSampling(workerPool, project, options);
  const pixelCountRange = {
    min:
      MIN_TRIAL_PIXELS_PER_WORKER * (isParallel ? workerPool.workerCount : 1),
    max: width * height,
  };
  let nextPixelCount = 0;

  // A fast device gets a larger trial, whose use of memory is closer to the job's.
  async function measureRun(sender) {
    const pixelCount = clampToRange(nextPixelCount, pixelCountRange);
    const {workload, durationMs} = await runTrial(sender, pixelCount);
    const samplingMs = estimateDuration(workload, {...sampling, pixelMs: 0});
    nextPixelCount = (pixelCount * PERIOD_MS) / 2 / durationMs;
    return Math.max(0, durationMs - samplingMs) / workload.pixelCount;
  }

  const pixelMs = await measureMinimum(workerPool, measureRun, options);
  return {...sampling, pixelMs};
}
