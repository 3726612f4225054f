import {BURN_IN_ROUND_RANGE} from '../engine/burn-in';
import {DENSITY_HIT_QUOTA} from '../engine/exposure';
import {getSamplesPerRound} from '../engine/sample-batch';
import {createStream} from '../engine/sampler';
import {WALKER_COUNT} from '../engine/walkers';
import {
  requestAddBatch,
  requestCreateHistogram,
  requestSampleBatch,
  requestSampleIntoHistogram,
} from '../workers/requests';
import {createHistogramReader} from './histogram-reader';
import {adaptSampleCount, INITIAL_SAMPLE_COUNT} from './request-size';

/** Fixed, so that the image does not depend on the number of workers. */
const DEFAULT_STREAM_COUNT = 12;

/**
 * Drives one histogram. All workers sample, and the worker that holds the histogram adds their
 * batches. Call one method at a time, starting with `startBand`.
 * @typedef {object} Accumulator
 * @property {(band: import('../engine/plotter').Band, options?: {isContinued: boolean}) =>
 *   Promise<void>} startBand Clears the histogram. The streams start again, so that every band
 *   sees the same samples, unless `isContinued`.
 * @property {(sampleCount: number) => Promise<void>} sampleUntil Samples until the band has seen
 *   `sampleCount` samples in all, rounded up to whole rounds.
 * @property {HistogramReader['readRows']} readRows Its options default to the band's.
 * @property {HistogramReader['readFrame']} readFrame Its options default to the band's.
 * @property {() => void} close Frees the histogram.
 */

/** @typedef {import('./histogram-reader').HistogramReader} HistogramReader */

/** Counts the stream's rounds from 0 again, but keeps its walkers and any remaining burn-in. */
const resetRoundIndex = (stream) => ({
  ...stream,
  roundIndex: Math.min(stream.roundIndex, 0),
});

/**
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {object} options
 * @param {number} [options.burnInRoundCount]
 * @param {AbortSignal} [options.signal]
 * @param {number} [options.streamCount] At most this many workers sample at once.
 * @param {boolean} [options.isEveryCopyPlotted] Otherwise each iteration yields one sample.
 * @param {(iterationCount: number) => unknown} [options.onBatch] Awaited after each batch, with
 *   its iterations after the burn-in.
 * @returns {Accumulator}
 */
export function createAccumulator(workerPool, project, options) {
  const {
    signal,
    onBatch,
    streamCount = DEFAULT_STREAM_COUNT,
    burnInRoundCount = BURN_IN_ROUND_RANGE.max,
    isEveryCopyPlotted = false,
  } = options;
  const session = workerPool.openSession(signal);
  const reader = createHistogramReader(workerPool, project, {session, signal});
  const samplesPerRound = getSamplesPerRound(project, isEveryCopyPlotted);

  let samplesPerRequest = INITIAL_SAMPLE_COUNT;
  let band;
  let streams;
  let densityHitQuotas;
  let failure = null;

  async function startBand(nextBand, {isContinued = false} = {}) {
    band = nextBand;
    streams =
      isContinued && streams
        ? streams.map(resetRoundIndex)
        : Array.from({length: streamCount}, (_, seed) =>
            createStream(seed, burnInRoundCount),
          );
    densityHitQuotas = streams.map(() =>
      Math.ceil(DENSITY_HIT_QUOTA / streamCount),
    );
    await requestCreateHistogram(session, {
      band,
      palette: project.palette,
    });
  }

  /** A single stream cannot run in parallel, so the worker that holds the histogram samples it. */
  async function accumulateBatch(request) {
    if (streamCount === 1) {
      return requestSampleIntoHistogram(session, request);
    }
    const reply = await requestSampleBatch(workerPool, request, signal);
    await requestAddBatch(session, {batch: reply.batch});
    return reply;
  }

  async function sampleNextBatch(streamIndex, endRoundIndex) {
    const {roundIndex} = streams[streamIndex];
    // The burn-in gets batches of its own, because its rounds plot no copies and so cost less.
    const isBurnIn = roundIndex < 0;
    const roundCost = isBurnIn ? WALKER_COUNT : samplesPerRound;
    const remainingRoundCount = (isBurnIn ? 0 : endRoundIndex) - roundIndex;
    const {batch, stream, durationMs} = await accumulateBatch({
      project,
      stream: streams[streamIndex],
      band,
      roundCount: Math.min(
        Math.ceil(samplesPerRequest / roundCost),
        remainingRoundCount,
      ),
      densityHitQuota: densityHitQuotas[streamIndex],
      isEveryCopyPlotted,
    });
    streams[streamIndex] = stream;
    densityHitQuotas[streamIndex] -= batch.densityHitCount;
    // The burn-in and a shortened last batch say little about the time of a full one.
    if (batch.sampleCount >= samplesPerRequest) {
      samplesPerRequest = adaptSampleCount(batch.sampleCount, durationMs);
    }
    await onBatch?.((batch.sampleCount / samplesPerRound) * WALKER_COUNT);
  }

  async function sampleUntil(sampleCount) {
    const roundCount = Math.ceil(sampleCount / samplesPerRound);
    // Every stream stops before an error is thrown, so that none outlives the session.
    const runStream = async (_, streamIndex) => {
      // Round i of the band belongs to the stream i % streamCount.
      const endRoundIndex = Math.ceil((roundCount - streamIndex) / streamCount);
      try {
        while (!failure && streams[streamIndex].roundIndex < endRoundIndex) {
          await sampleNextBatch(streamIndex, endRoundIndex);
        }
      } catch (error) {
        failure ??= error;
      }
    };
    await Promise.all(streams.slice(0, roundCount).map(runStream));
    if (failure) {
      throw failure;
    }
  }

  return {
    startBand,
    sampleUntil,
    readRows: (readOptions, onRows) =>
      reader.readRows({...band, ...readOptions}, onRows),
    readFrame: (readOptions) => reader.readFrame({...band, ...readOptions}),
    close: session.close,
  };
}
