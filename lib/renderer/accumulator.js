import {createBand} from '../engine/histogram';
import {
  requestAddBatch,
  requestCreateHistogram,
  requestCreateStreams,
  requestSampleBatch,
  requestSampleIntoHistogram,
} from '../workers/requests';
import {createHistogramReader} from './histogram-reader';
import {adaptSampleCount, INITIAL_SAMPLE_COUNT} from './request-size';

/** It is fixed, so that the image does not depend on the number of workers. */
const PARALLEL_STREAM_COUNT = 12;

/**
 * Drives one histogram, which one worker holds. Call one method at a time, beginning with `start`.
 * @typedef {object} Accumulator
 * @property {(size: import('../engine/camera').Size | import('../engine/histogram').Band) =>
 *   Promise<void>} start Clears the histogram. Every start is followed by the same samples.
 * @property {(sampleCount: number, options?: {shouldStop?: () => boolean}) => Promise<void>}
 *   sampleUntil Samples until the histogram has seen at least `sampleCount` samples in all. It
 *   requests no more batches once `shouldStop` returns true.
 * @property {HistogramReader['readRows']} readRows
 * @property {HistogramReader['readFrame']} readFrame
 * @property {() => void} close Frees the histogram.
 */

/** @typedef {import('./histogram-reader').HistogramReader} HistogramReader */

/**
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {object} options
 * @param {AbortSignal} [options.signal]
 * @param {boolean} [options.isParallel] Whether every worker samples and filters. Otherwise the one
 *   that holds the histogram does all the work, and no samples pass between workers.
 * @param {number} [options.streamCount] The number of batches in flight. The image depends on it.
 * @param {(sampleCount: number) => void} [options.onBatch] Receives the samples of each batch.
 * @returns {Accumulator}
 */
export function createAccumulator(workerPool, project, options) {
  const {signal, onBatch, isParallel = true} = options;
  const {streamCount = isParallel ? PARALLEL_STREAM_COUNT : 1} = options;
  const hasOtherWorkers = isParallel && workerPool.workerCount > 1;
  const session = workerPool.openSession(signal);
  const reader = createHistogramReader(workerPool, session, {
    isParallel: hasOtherWorkers,
    signal,
  });

  let samplesPerRequest = INITIAL_SAMPLE_COUNT;
  let band;
  let initialStreams;
  let streams;
  let failure = null;

  async function start(size) {
    initialStreams ??= (
      await requestCreateStreams(session, {
        project,
        options: {streamCount},
      })
    ).streams;
    band = createBand(size);
    streams = [...initialStreams];
    await requestCreateHistogram(session, {project, band, stream: streams[0]});
  }

  async function accumulateBatch(stream, sampleCount) {
    if (!hasOtherWorkers) {
      return requestSampleIntoHistogram(session, {stream, sampleCount});
    }
    const reply = await requestSampleBatch(
      workerPool,
      {project, band, stream, sampleCount},
      signal,
    );
    await requestAddBatch(session, {batch: reply.batch});
    return reply;
  }

  async function sampleNextBatch(streamIndex, endSampleCount) {
    const startSampleCount = streams[streamIndex].sampleCount;
    const requestedCount = samplesPerRequest;
    const {stream, durationMs} = await accumulateBatch(
      streams[streamIndex],
      Math.min(requestedCount, endSampleCount - startSampleCount),
    );
    const sampleCount = stream.sampleCount - startSampleCount;
    streams[streamIndex] = stream;
    // A shortened last batch says little about the duration of a full one.
    if (sampleCount >= requestedCount) {
      samplesPerRequest = adaptSampleCount(sampleCount, durationMs);
    }
    onBatch?.(sampleCount);
  }

  async function sampleUntil(sampleCount, {shouldStop} = {}) {
    // Every stream stops before an error is thrown, so that none outlives the session.
    async function runStream({granularity}, streamIndex) {
      // The streams take turns with blocks of `granularity` samples.
      const blockCount = Math.ceil(sampleCount / granularity);
      const endSampleCount =
        granularity * Math.ceil((blockCount - streamIndex) / streamCount);
      try {
        while (
          !failure &&
          !shouldStop?.() &&
          streams[streamIndex].sampleCount < endSampleCount
        ) {
          await sampleNextBatch(streamIndex, endSampleCount);
        }
      } catch (error) {
        failure ??= error;
      }
    }
    await Promise.all(streams.map(runStream));
    if (failure) {
      throw failure;
    }
  }

  const addDefaults = (readOptions) => ({...band, project, ...readOptions});

  return {
    start,
    sampleUntil,
    readRows: (readOptions, onRows) =>
      reader.readRows(addDefaults(readOptions), onRows),
    readFrame: (readOptions) => reader.readFrame(addDefaults(readOptions)),
    close: session.close,
  };
}
