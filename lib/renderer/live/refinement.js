import {createAccumulator} from '../accumulator';
import {scaleSize} from '../image-size';
import {createRateLimiter} from './rate-limiter';

/** Iterations for each second, across all workers, by live quality. */
const LIVE_ITERATION_RATES = {low: 200e3, med: 1e6, high: 4e6};

const CONVERGED_SAMPLES_PER_PIXEL = 30;
const MIN_CONVERGENCE_MS = 5000;

/** Each frame has this many times the samples for each pixel of the frame before it. */
const DENSITY_GROWTH = 1.4;

/** The resolutions below the view's own, as fractions of it. Each shows one frame. */
const INTERMEDIATE_SCALES = [1 / 6, 1 / 3, 1 / 2];

/** A density is the samples for each pixel of the largest square that fits in the frame. */
const getSquareArea = ({width, height}) => Math.min(width, height) ** 2;

/**
 * Sharpens an image until it has converged: first in steps of resolution, then at the view's own.
 * No frame has fewer samples for each pixel than the one before it.
 * @param {import('../../workers/worker-pool').WorkerPool} workerPool
 * @param {import('.').LiveScene} scene
 * @param {object} options
 * @param {import('./draft').Draft} options.draft The frame on display.
 * @param {AbortSignal} options.signal
 * @param {import('../../cancellation').PauseController} options.pauseController
 * @param {(result: {frame: import('../../service-types').Frame,
 *   coverage: import('../../engine/coverage').Coverage}) => void} options.onResult
 * @returns {Promise<void>}
 */
export async function refineScene(
  workerPool,
  scene,
  {draft, signal, pauseController, onResult},
) {
  const {project, size, liveQuality, isTransparent} = scene;
  const startTime = performance.now();
  const convergedSampleCount =
    CONVERGED_SAMPLES_PER_PIXEL * getSquareArea(size);
  const intermediateSizes = INTERMEDIATE_SCALES.map((scale) =>
    scaleSize(size, scale),
  ).filter(({width}) => width > draft.frame.width);
  const limitRate = createRateLimiter(
    LIVE_ITERATION_RATES[liveQuality],
    signal,
  );
  const accumulator = createAccumulator(workerPool, project, {
    signal,
    async onBatch(iterationCount) {
      await limitRate(iterationCount);
      await pauseController.waitUntilResumed(signal);
    },
  });
  let density = draft.sampleCount / getSquareArea(draft.frame);

  function getNextSampleCount(frameSize) {
    density *= DENSITY_GROWTH;
    return density * getSquareArea(frameSize);
  }

  try {
    for (const intermediateSize of intermediateSizes) {
      await accumulator.start(intermediateSize);
      await accumulator.sampleUntil(getNextSampleCount(intermediateSize));
      onResult(await accumulator.readFrame({isTransparent}));
    }
    await accumulator.start(size);
    let sampleCount = 0;
    let isConverged = false;
    while (!isConverged) {
      // One frame stops exactly at convergence. More follow only until `MIN_CONVERGENCE_MS`.
      const maxSampleCount =
        sampleCount < convergedSampleCount ? convergedSampleCount : Infinity;
      sampleCount = Math.min(getNextSampleCount(size), maxSampleCount);
      await accumulator.sampleUntil(sampleCount);
      isConverged =
        sampleCount >= convergedSampleCount &&
        performance.now() - startTime >= MIN_CONVERGENCE_MS;
      onResult(await accumulator.readFrame({isTransparent}));
    }
  } finally {
    accumulator.close();
  }
}
