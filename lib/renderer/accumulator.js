import {DENSITY_HIT_QUOTA} from '../engine/exposure';
import {BURN_IN_ROUND_RANGE} from '../engine/frame-render';
import {getSamplesPerRound} from '../engine/sample-batch';
import {createStream} from '../engine/sampler';
import {createTone} from '../engine/tone-mapping';
import {WALKER_COUNT} from '../engine/walkers';
import {adaptSampleCount, INITIAL_SAMPLE_COUNT} from './request-size';

/** Fixed, so that the image does not depend on the number of workers. */
const DEFAULT_STREAM_COUNT = 12;

/** A running request cannot be interrupted, so each one is kept about this short. */
const TARGET_REQUEST_MS = 20;
const PIXELS_PER_REQUEST = 2 ** 16;

/**
 * Drives one histogram. All workers sample, and the worker that holds the histogram adds their
 * batches. Call one method at a time, starting with `startBand`.
 * @typedef {object} Accumulator
 * @property {(band: import('../engine/plotter').Band, options?: {isContinued: boolean}) =>
 *   Promise<void>} startBand Clears the histogram. The streams start again, so that every band
 *   sees the same samples, unless `isContinued`.
 * @property {(sampleCount: number) => Promise<void>} sampleUntil Samples until the band has seen
 *   `sampleCount` samples in all, rounded up to whole rounds.
 * @property {(options: ReadOptions, onRows: (pixels: Uint8ClampedArray) => unknown) =>
 *   Promise<import('../engine/exposure').Exposure>} readRows Tone maps a few rows at a time, and
 *   awaits `onRows` for each group.
 * @property {(options?: ReadOptions) => Promise<{frame: import('../service-types').Frame,
 *   exposure: import('../engine/exposure').Exposure}>} readFrame
 * @property {() => void} close Frees the histogram.
 */

/**
 * @typedef {object} ReadOptions
 * @property {number} [startRow] Defaults to the band's.
 * @property {number} [endRow] Exclusive. Defaults to the band's.
 * @property {number} [stride] Takes every `stride`th row and column.
 * @property {boolean} [isFiltered]
 * @property {boolean} [isTransparent]
 */

/**
 * @param {import('./worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {object} options
 * @param {number} [options.burnInRoundCount]
 * @param {import('./job-control').JobControl} [options.control]
 * @param {number} [options.streamCount] At most this many workers sample at once.
 * @param {boolean} [options.isEveryCopyPlotted] Otherwise each iteration yields one sample.
 * @param {(iterationCount: number) => unknown} [options.onBatch] Awaited after each batch, with
 *   its iterations after the burn-in.
 * @returns {Accumulator}
 */
export function createAccumulator(workerPool, project, options) {
  const {
    control,
    onBatch,
    streamCount = DEFAULT_STREAM_COUNT,
    burnInRoundCount = BURN_IN_ROUND_RANGE.max,
    isEveryCopyPlotted = false,
  } = options;
  const session = workerPool.openSession(control);
  const samplesPerRound = getSamplesPerRound(project, isEveryCopyPlotted);

  let samplesPerRequest = INITIAL_SAMPLE_COUNT;
  let band;
  let streams;
  let densityHitQuotas;
  let failure = null;

  async function startBand(nextBand, {isContinued = false} = {}) {
    band = nextBand;
    if (!streams || !isContinued) {
      streams = Array.from({length: streamCount}, (_, seed) =>
        createStream(seed, burnInRoundCount),
      );
    }
    densityHitQuotas = streams.map(() =>
      Math.ceil(DENSITY_HIT_QUOTA / streamCount),
    );
    streams = streams.map((stream) => ({
      ...stream,
      roundIndex: Math.min(stream.roundIndex, 0),
    }));
    await session.sendRequest({
      type: 'createHistogram',
      band,
      palette: project.palette,
    });
  }

  /** A single stream gains nothing from other workers, so its records stay in one. */
  async function accumulateBatch(request) {
    if (streamCount === 1) {
      return session.sendRequest({...request, type: 'sampleIntoHistogram'});
    }
    const reply = await workerPool.sendRequest(
      {...request, type: 'sampleBatch'},
      control,
    );
    await session.sendRequest({type: 'addBatch', batch: reply.batch});
    return reply;
  }

  async function sampleNextBatch(streamIndex, endRoundIndex) {
    const {roundIndex} = streams[streamIndex];
    // A round of the burn-in plots no copies.
    const roundCost = roundIndex < 0 ? WALKER_COUNT : samplesPerRound;
    const lastRoundIndex = roundIndex < 0 ? 0 : endRoundIndex;
    const {batch, stream, durationMs} = await accumulateBatch({
      project,
      stream: streams[streamIndex],
      band,
      roundCount: Math.min(
        Math.ceil(samplesPerRequest / roundCost),
        lastRoundIndex - roundIndex,
      ),
      densityHitQuota: densityHitQuotas[streamIndex],
      isEveryCopyPlotted,
    });
    streams[streamIndex] = stream;
    densityHitQuotas[streamIndex] -= batch.densityHitCount;
    if (batch.sampleCount >= samplesPerRequest) {
      samplesPerRequest = adaptSampleCount(
        batch.sampleCount,
        durationMs,
        TARGET_REQUEST_MS,
      );
    }
    await onBatch?.((batch.sampleCount / samplesPerRound) * WALKER_COUNT);
  }

  async function sampleUntil(sampleCount) {
    const roundCount = Math.ceil(sampleCount / samplesPerRound);
    // Every stream stops before an error is thrown, so that none outlives the session.
    const runStream = async (_, streamIndex) => {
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

  async function readRows(readOptions, onRows) {
    const {
      startRow,
      endRow,
      stride = 1,
      isFiltered = false,
      isTransparent,
    } = {...band, ...readOptions};
    const exposure = await session.sendRequest({type: 'measureExposure'});
    const tone = createTone(project, exposure, isTransparent);
    const rowsPerRequest =
      stride * Math.ceil((stride * PIXELS_PER_REQUEST) / band.width);
    for (let row = startRow; row < endRow; row += rowsPerRequest) {
      const rows = {
        startRow: row,
        endRow: Math.min(row + rowsPerRequest, endRow),
        stride,
        isFiltered,
      };
      const {pixels} = await session.sendRequest({
        type: 'toneMapRows',
        tone,
        rows,
      });
      await onRows(pixels);
    }
    return exposure;
  }

  async function readFrame(readOptions) {
    const {startRow, endRow, stride = 1} = {...band, ...readOptions};
    const width = Math.ceil(band.width / stride);
    const height = Math.ceil((endRow - startRow) / stride);
    const pixels = new Uint8ClampedArray(4 * width * height);
    let offset = 0;
    const exposure = await readRows(readOptions, (rowPixels) => {
      pixels.set(rowPixels, offset);
      offset += rowPixels.length;
    });
    return {frame: {width, height, pixels}, exposure};
  }

  return {startBand, sampleUntil, readRows, readFrame, close: session.close};
}
