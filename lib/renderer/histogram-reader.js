import {pMapIterable} from 'p-map';

import {throwIfCancelled, waitForResult} from '../cancellation';
import {getToneSettings} from '../engine/tone';
import {
  requestExtractRows,
  requestReadRows,
  requestRenderRows,
  requestStartRead,
} from '../workers/requests';

/** Keeps each request short, because a running request cannot be interrupted. */
const PIXELS_PER_REQUEST = 2 ** 16;

/** A request also reads 32 rows around its own, so it takes a multiple of this many. */
const ROW_COUNT_STEP = 32;

/** Wider rows are filtered where the histogram is, because each worker would need about 50 MB. */
const MAX_PARALLEL_WIDTH = 4096;

/**
 * @typedef {object} ReadOptions
 * @property {import('../project/types').Project} [project] Supplies the `TONE_FIELDS`.
 * @property {boolean} [isTransparent]
 * @property {number} [maxCount] Replaces the exposure's own, so that a clip's frames can share one.
 * @property {1 | 2 | 4 | 8 | 16} [reduction] Divides the width and the height, rounding up.
 * @property {1 | 2} [bloomReduction] See `createRowExtractor`.
 * @property {boolean} [isStaleAllowed] For a `reduction` of 4 or more: shows the samples of the last
 *   read again, so that only the tone mapping and the finishing run.
 * @property {number} [startRow] A row of the full-size image, and a multiple of `reduction`.
 * @property {number} [endRow] Exclusive.
 * @property {AbortSignal} [signal] Cancels only this read.
 * @property {(pixels: Uint8ClampedArray, startRow: number) => unknown} [mapPixels] Runs for several
 *   groups of rows at once. `onRows` then receives its result instead of the pixels.
 */

/** @typedef {ReturnType<typeof import('../engine/coverage').measureCoverage>} ReadStatus */

/**
 * @typedef {object} HistogramReader
 * @property {(options: ReadOptions, onRows: (pixels: Uint8ClampedArray, startRow: number) =>
 *   unknown) => Promise<ReadStatus>} readRows Renders a few rows at a time, and awaits `onRows` for
 *   each group in order.
 * @property {(options?: ReadOptions) =>
 *   Promise<ReadStatus & {frame: import('../service-types').Frame}>} readFrame
 */

/**
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../workers/worker-pool').WorkerSession} session Holds the histogram.
 * @param {{isParallel: boolean, signal?: AbortSignal}} jobOptions See `createAccumulator`.
 * @returns {HistogramReader} Its options must include `project`, the rows and the image's `width`.
 */
export function createHistogramReader(workerPool, session, jobOptions) {
  const maxConcurrency = jobOptions.isParallel ? workerPool.workerCount + 1 : 2;

  async function renderRows(rows, {width, signal}) {
    // With a reduction, most of the work is the extraction, so another worker would save nothing.
    if (
      !jobOptions.isParallel ||
      rows.reduction > 1 ||
      width > MAX_PARALLEL_WIDTH
    ) {
      return requestReadRows(session, {rows});
    }
    const {source} = await requestExtractRows(session, {rows});
    throwIfCancelled(signal);
    return requestRenderRows(workerPool, {source}, jobOptions.signal);
  }

  async function readGroups(options, onRows) {
    const {width, startRow, endRow, reduction = 1, signal} = options;
    const {mapPixels = (pixels) => pixels} = options;
    const rowsPerGroup =
      ROW_COUNT_STEP *
      Math.ceil((reduction ** 2 * PIXELS_PER_REQUEST) / width / ROW_COUNT_STEP);
    const groupStartRows = Array.from(
      {length: Math.ceil((endRow - startRow) / rowsPerGroup)},
      (_, index) => startRow + index * rowsPerGroup,
    );
    async function readGroup(row) {
      const rows = {
        startRow: row,
        endRow: Math.min(row + rowsPerGroup, endRow),
        reduction,
      };
      const {pixels} = await waitForResult(renderRows(rows, options), signal);
      return {row, group: await mapPixels(pixels, row)};
    }
    // Reduced rows use one worker, where the queue of a cancelled read would delay the next read.
    const concurrency = reduction > 1 ? 1 : maxConcurrency;
    for await (const {row, group} of pMapIterable(groupStartRows, readGroup, {
      concurrency,
    })) {
      await onRows(group, row);
    }
  }

  async function readRows(options, onRows) {
    const {project, isTransparent, maxCount, isStaleAllowed, signal} = options;
    const statusPromise = waitForResult(
      requestStartRead(session, {
        toneSettings: getToneSettings(project, isTransparent),
        maxCount,
        bloomReduction: options.bloomReduction,
        isStaleAllowed,
      }),
      signal,
    );
    // A stale read requests its rows at once, so that they precede the batches still being sampled.
    if (!isStaleAllowed) {
      await statusPromise;
    }
    const [status] = await Promise.all([
      statusPromise,
      readGroups(options, onRows),
    ]);
    return status;
  }

  async function readFrame(options) {
    const {startRow, endRow, reduction = 1} = options;
    const width = Math.ceil(options.width / reduction);
    const height = Math.ceil((endRow - startRow) / reduction);
    const pixels = new Uint8ClampedArray(4 * width * height);
    const status = await readRows(options, (rowPixels, row) =>
      pixels.set(rowPixels, (4 * width * (row - startRow)) / reduction),
    );
    return {frame: {width, height, pixels}, ...status};
  }

  return {readRows, readFrame};
}
