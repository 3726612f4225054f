import {createFullBand} from '../engine/plotter';
import {createStream} from '../engine/sampler';
import {adaptWorkSize} from './request-size';

const BAND = createFullBand({width: 1080, height: 1080});
const REQUEST_COUNT = 6;
const INITIAL_ROUND_COUNT = 32;
const TARGET_REQUEST_MS = 20;

/** The share of a job's time that goes to sampling; the rest is accumulation and transport. */
const SAMPLING_SHARE = 0.5;

async function measureWorkerRate(workerPool, project, options) {
  let stream = createStream(0, 0);
  let roundCount = INITIAL_ROUND_COUNT;
  const rates = [];
  for (let index = 0; index < REQUEST_COUNT; index++) {
    const reply = await workerPool.sendRequest(
      {
        type: 'sampleBatch',
        project,
        stream,
        band: BAND,
        roundCount,
        densityHitQuota: 0,
        isEveryCopyPlotted: options.isEveryCopyPlotted,
      },
      options.control,
    );
    stream = reply.stream;
    roundCount = adaptWorkSize(roundCount, reply.durationMs, TARGET_REQUEST_MS);
    rates.push(
      (1000 * reply.batch.sampleCount) / Math.max(reply.durationMs, 1),
    );
  }
  // The median ignores a request that a garbage collection or a screen transition slowed down.
  return rates.sort((first, second) => first - second)[REQUEST_COUNT / 2];
}

/**
 * Samples `project` on all workers at once for about a tenth of a second. The rate is measured
 * for each project, because it varies several times over with the bends.
 * @param {import('./worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {object} options
 * @param {boolean} options.isEveryCopyPlotted True for the frames of a clip.
 * @param {import('./job-control').JobControl} [options.control]
 * @returns {Promise<number>} The work that a job does in a second on this device, in samples.
 */
export async function measureSampleRate(workerPool, project, options) {
  const rates = await Promise.all(
    Array.from({length: workerPool.workerCount}, () =>
      measureWorkerRate(workerPool, project, options),
    ),
  );
  return SAMPLING_SHARE * rates.reduce((sum, rate) => sum + rate, 0);
}
