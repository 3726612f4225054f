import {createFullBand} from '../engine/plotter';
import {createStream} from '../engine/sampler';
import {WALKER_COUNT} from '../engine/walkers';
import {adaptSampleCount, INITIAL_SAMPLE_COUNT} from './request-size';

const BAND = createFullBand({width: 1080, height: 1080});
const REQUEST_COUNT = 6;

/** The share of a job's time that goes to sampling; the rest is accumulation and transport. */
const SAMPLING_SHARE = 0.4;

async function measureWorkerRate(workerPool, project, control) {
  const rates = [];
  let stream = createStream(0, 0);
  let sampleCount = INITIAL_SAMPLE_COUNT;
  while (rates.length < REQUEST_COUNT) {
    const reply = await workerPool.sendRequest(
      {
        type: 'sampleBatch',
        project,
        stream,
        band: BAND,
        roundCount: Math.ceil(sampleCount / WALKER_COUNT),
        densityHitQuota: 0,
        isEveryCopyPlotted: false,
      },
      control,
    );
    rates.push((1000 * sampleCount) / Math.max(reply.durationMs, 1));
    stream = reply.stream;
    sampleCount = adaptSampleCount(sampleCount, reply.durationMs);
  }
  // The median ignores a request that a garbage collection or a screen transition slowed down.
  return rates.sort((first, second) => first - second)[REQUEST_COUNT / 2];
}

/**
 * Samples `project` on all workers at once for about a tenth of a second. The rate is measured
 * for each project, because it varies several times over with the bends.
 * @param {import('./worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {import('./job-control').JobControl} [control]
 * @returns {Promise<number>} The work that a job does in a second on this device, in samples.
 */
export async function measureSampleRate(workerPool, project, control) {
  const rates = await Promise.all(
    Array.from({length: workerPool.workerCount}, () =>
      measureWorkerRate(workerPool, project, control),
    ),
  );
  return SAMPLING_SHARE * rates.reduce((sum, rate) => sum + rate, 0);
}
