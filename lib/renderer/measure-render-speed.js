import {createBand} from '../engine/histogram';
import {createProject} from '../project/create-project';
import {
  requestCreateHistogram,
  requestCreateStreams,
  requestSampleIntoHistogram,
} from '../workers/requests';
import {adaptSampleCount, INITIAL_SAMPLE_COUNT} from './request-size';

const BAND = createBand({width: 480, height: 480});
const REQUEST_COUNT = 6;

/** In a job, a sample also pays for its transport, the density grid and the burn-in. */
const SAMPLE_OVERHEAD_FACTOR = 1.25;

/**
 * A unit of work is one sample of the Blank project.
 * @typedef {object} RenderSpeed
 * @property {number} workRate The units of work that this device does in a second.
 * @property {number} sampleCost The units of work in one sample of a project. It varies several
 *   times over with the bends.
 */

async function measureWorkerRate(session, project) {
  const rates = [];
  let [stream] = (await requestCreateStreams(session, {project})).streams;
  let sampleCount = INITIAL_SAMPLE_COUNT;
  await requestCreateHistogram(session, {
    band: BAND,
    project,
    stream,
  });
  while (rates.length < REQUEST_COUNT) {
    const reply = await requestSampleIntoHistogram(session, {
      project,
      stream,
      sampleCount,
    });
    rates.push(
      (1000 * (reply.stream.sampleCount - stream.sampleCount)) /
        Math.max(reply.durationMs, 1),
    );
    stream = reply.stream;
    sampleCount = adaptSampleCount(sampleCount, reply.durationMs);
  }
  // The median ignores a request that a garbage collection or a screen transition slowed down.
  return rates.sort((first, second) => first - second)[REQUEST_COUNT / 2];
}

/** Resolves with the samples of `project` that all workers make in a second. */
async function measureSampleRate(workerPool, project, {signal}) {
  const sessions = Array.from({length: workerPool.workerCount}, () =>
    workerPool.openSession(signal),
  );
  try {
    const rates = await Promise.all(
      sessions.map((session) => measureWorkerRate(session, project)),
    );
    return rates.reduce((sum, rate) => sum + rate, 0);
  } finally {
    sessions.forEach((session) => session.close());
  }
}

/**
 * Samples the Blank project, then `project`, each for about a tenth of a second.
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {object} options
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<RenderSpeed>}
 */
export async function measureRenderSpeed(workerPool, project, options) {
  const workRate = await measureSampleRate(
    workerPool,
    createProject(),
    options,
  );
  const sampleRate = await measureSampleRate(workerPool, project, options);
  return {
    workRate,
    sampleCost: (SAMPLE_OVERHEAD_FACTOR * workRate) / sampleRate,
  };
}
