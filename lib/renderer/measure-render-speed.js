import {waitForDuration} from '../cancellation';
import {createAccumulator} from './accumulator';
import {scaleSize} from './image-size';

/** Each timed step runs this often and the fastest run counts, because the first fills caches. */
const RUN_COUNT = 2;

const SAMPLING_DURATION_MS = 100;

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
 * @property {number} setupMs Spent once by a job of any size.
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
    speed.setupMs +
    speed.histogramMs * workload.histogramCount +
    speed.sampleMs * workload.sampleCount +
    speed.pixelMs * workload.pixelCount
  );
}

async function measureSampling(
  workerPool,
  project,
  {width, height, isParallel, signal},
) {
  const scale = Math.min(
    1,
    Math.sqrt(MAX_HISTOGRAM_PIXEL_COUNT / (width * height)),
  );
  let sampleCount = 0;
  const accumulators = Array.from(
    {length: isParallel ? 1 : workerPool.workerCount},
    () =>
      createAccumulator(workerPool, project, {
        signal,
        isParallel,
        onBatch(_, batchSampleCount) {
          sampleCount += batchSampleCount;
        },
      }),
  );
  try {
    const startTime = performance.now();
    await Promise.all(
      accumulators.map(({start}) => start(scaleSize({width, height}, scale))),
    );
    const samplingTime = performance.now();
    const shouldStop = () =>
      performance.now() - samplingTime > SAMPLING_DURATION_MS;
    await Promise.all(
      accumulators.map(({sampleUntil}) => sampleUntil(Infinity, {shouldStop})),
    );
    return {
      histogramMs: (samplingTime - startTime) / accumulators.length,
      sampleMs: (performance.now() - samplingTime) / sampleCount,
    };
  } finally {
    accumulators.forEach(({close}) => close());
  }
}

/**
 * Times the sampling of `project`, then a small real job, whose remaining time is that of its
 * pixels. Other requests wait during each timed run.
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {object} options
 * @param {number} options.width
 * @param {number} options.height
 * @param {boolean} options.isParallel See `createAccumulator`.
 * @param {(workerPool: object) => Promise<{setupMs: number, durationMs: number}>} options.runTrial
 *   Runs the small job. `durationMs` excludes `setupMs`.
 * @param {Workload} options.trialWorkload
 * @param {number} [options.pauseMs] The time that other requests get before each run.
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<RenderSpeed>}
 */
export async function measureRenderSpeed(workerPool, project, options) {
  const {runTrial, trialWorkload, pauseMs = 0, signal} = options;

  async function measureMinima(measureRun) {
    const minima = {};
    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
      await waitForDuration(pauseMs, signal);
      const durations = await workerPool.runExclusively((sender) =>
        measureRun({...workerPool, ...sender}),
      );
      Object.entries(durations).forEach(([name, durationMs]) => {
        minima[name] = Math.min(durationMs, minima[name] ?? Infinity);
      });
    }
    return minima;
  }

  const sampling = await measureMinima((pool) =>
    measureSampling(pool, project, options),
  );
  const {setupMs, durationMs} = await measureMinima(runTrial);
  const samplingMs = estimateDuration(trialWorkload, {
    ...sampling,
    setupMs: 0,
    pixelMs: 0,
  });
  const pixelMs =
    Math.max(0, durationMs - samplingMs) / trialWorkload.pixelCount;
  return {...sampling, setupMs, pixelMs};
}
