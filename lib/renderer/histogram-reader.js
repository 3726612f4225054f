import {pMapIterable} from 'p-map';

import {createTone} from '../engine/tone-mapping';
import {
  requestFinishRows,
  requestMeasureExposure,
  requestShadeRows,
  requestToneMapRows,
} from '../workers/requests';

/** Keeps each request short, because a running request cannot be interrupted. */
const PIXELS_PER_REQUEST = 2 ** 16;

/**
 * @typedef {object} ReadOptions
 * @property {number} width The width of the image in pixels.
 * @property {number} startRow
 * @property {number} endRow Exclusive.
 * @property {number} [stride] Takes every `stride`th row and column.
 * @property {boolean} [isFiltered] Needs a `stride` of 1.
 * @property {boolean} [isTransparent]
 * @property {(pixels: Uint8ClampedArray) => unknown} [mapPixels] Runs for several groups of rows
 *   at once. `onRows` then receives its result instead of the pixels.
 */

/**
 * @typedef {object} HistogramReader
 * @property {(options: ReadOptions, onRows: (pixels: Uint8ClampedArray, startRow: number) =>
 *   unknown) => Promise<import('../engine/exposure').Exposure>} readRows Tone maps a few rows at a
 *   time, and awaits `onRows` for each group in order.
 * @property {(options: ReadOptions) => Promise<{frame: import('../service-types').Frame,
 *   exposure: import('../engine/exposure').Exposure}>} readFrame
 */

/**
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {object} options
 * @param {import('../workers/worker-pool').WorkerSession} options.session Holds the histogram.
 * @param {AbortSignal} [options.signal]
 * @returns {HistogramReader}
 */
export function createHistogramReader(workerPool, project, {session, signal}) {
  /** The filter takes most of the time and needs no histogram, so any worker can apply it. */
  async function toneMapRows(tone, rows) {
    if (!rows.isFiltered) {
      return requestToneMapRows(session, {tone, rows});
    }
    const shadedRows = await requestShadeRows(session, {
      tone,
      rows,
    });
    return requestFinishRows(workerPool, {shadedRows}, signal);
  }

  async function readRows(options, onRows) {
    const {width, startRow, endRow, stride = 1, isFiltered = false} = options;
    const {mapPixels = (pixels) => pixels} = options;
    const exposure = await requestMeasureExposure(session);
    const tone = createTone(project, exposure, options.isTransparent);
    // A multiple of `stride`, with about `PIXELS_PER_REQUEST` pixels left after the striding.
    const rowsPerGroup =
      stride * Math.ceil((stride * PIXELS_PER_REQUEST) / width);
    const groupStartRows = Array.from(
      {length: Math.ceil((endRow - startRow) / rowsPerGroup)},
      (_, index) => startRow + index * rowsPerGroup,
    );
    async function readGroup(row) {
      const {pixels} = await toneMapRows(tone, {
        startRow: row,
        endRow: Math.min(row + rowsPerGroup, endRow),
        stride,
        isFiltered,
      });
      return {row, group: await mapPixels(pixels)};
    }
    const concurrency = workerPool.workerCount + 1;
    for await (const {row, group} of pMapIterable(groupStartRows, readGroup, {
      concurrency,
    })) {
      await onRows(group, row);
    }
    return exposure;
  }

  async function readFrame(options) {
    const {startRow, endRow, stride = 1} = options;
    const width = Math.ceil(options.width / stride);
    const height = Math.ceil((endRow - startRow) / stride);
    const pixels = new Uint8ClampedArray(4 * width * height);
    const exposure = await readRows(options, (rowPixels, row) =>
      pixels.set(rowPixels, (4 * width * (row - startRow)) / stride),
    );
    return {frame: {width, height, pixels}, exposure};
  }

  return {readRows, readFrame};
}
