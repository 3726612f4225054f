import {BAND_ALIGNMENT, BAND_MARGIN} from '../engine/render-rows';
import {createPngWriter} from '../formats/png';
import {requestCompressPngRows} from '../workers/requests';
import {createAccumulator} from './accumulator';
import {assertImageSize, getBandCount} from './image-size';

const MAX_PREVIEW_DIMENSION = 1350;

/** Fractions of a band's samples after which the preview is refreshed. */
const PREVIEW_FRACTIONS = [0.005, 0.05, 0.3, 1];

/** The typical time of filtering and compressing one pixel, as a multiple of one sample's. */
const DEFAULT_PIXEL_COST = 10;

/** Splits the rows at multiples of `BAND_ALIGNMENT`. */
function splitRows(height, bandCount) {
  const rowCount =
    BAND_ALIGNMENT * Math.ceil(height / bandCount / BAND_ALIGNMENT);
  return Array.from({length: Math.ceil(height / rowCount)}, (_, index) => ({
    startRow: index * rowCount,
    endRow: Math.min((index + 1) * rowCount, height),
  }));
}

/**
 * Adds a margin above and below `rows`. The first band gets both below, so that no later band is
 * larger and its buffer can be reused.
 */
function createOverlappingBand({width, height}, rows) {
  const startRow = Math.max(rows.startRow - BAND_MARGIN, 0);
  const rowCount = rows.endRow - rows.startRow + 2 * BAND_MARGIN;
  return {
    width,
    height,
    startRow,
    endRow: Math.min(startRow + rowCount, height),
  };
}

/** Creates a reduced copy of the image, into which the bands' rows are pasted. */
function createPreview({width, height, onPreview}, reduction) {
  const size = {
    width: Math.ceil(width / reduction),
    height: Math.ceil(height / reduction),
  };
  const pixels = new Uint8ClampedArray(4 * size.width * size.height);
  return {
    reduction,
    pasteRows: (rowPixels, startRow) =>
      pixels.set(rowPixels, (4 * size.width * startRow) / reduction),
    publishFrame: () => onPreview({...size, pixels: pixels.slice()}),
  };
}

/**
 * Returns the preview of the sampling and, for an image that is small enough, a full-size one that
 * takes the rows of the file. Filtering those rows more than once would cost too much.
 */
function createPreviews(options) {
  if (!options.onPreview) {
    return {};
  }
  const ratio = Math.max(options.width, options.height) / MAX_PREVIEW_DIMENSION;
  return {
    reducedPreview: createPreview(
      options,
      2 ** Math.max(1, Math.ceil(Math.log2(ratio))),
    ),
    fullPreview: ratio <= 1 ? createPreview(options, 1) : null,
  };
}

/**
 * Renders `project` to a PNG, band by band, without holding the whole image in memory. The bytes
 * do not depend on the number of workers.
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {object} options
 * @param {number} options.width
 * @param {number} options.height
 * @param {number} options.passes Samples for each pixel.
 * @param {(bytes: Uint8Array) => unknown} options.writeBytes Awaited with each part of the file.
 * @param {boolean} [options.isTransparent]
 * @param {number} [options.pixelCost] Replaces `DEFAULT_PIXEL_COST` in the progress.
 * @param {Pick<import('../workers/worker-pool').WorkerPool, 'sendRequest'>} [options.compressor]
 *   Replaces `workerPool` in compressing the rows.
 * @param {AbortSignal} [options.signal]
 * @param {(status: {progress: number, isEncoding: boolean}) => void} [options.onProgress]
 *   `isEncoding` becomes true when the last band has all its samples.
 * @param {(frame: import('../service-types').Frame) => void} [options.onPreview] Receives the
 *   image so far, downscaled.
 * @returns {Promise<{rowGroups: import('../formats/png').RowGroup[]}>}
 */
export async function renderImage(workerPool, project, options) {
  assertImageSize(options);
  const {width, height, passes, writeBytes, signal, onProgress} = options;
  const {isTransparent = false, pixelCost = DEFAULT_PIXEL_COST} = options;
  const {compressor = workerPool} = options;
  const sampleCount = width * height * passes;
  const rowRanges = splitRows(height, getBandCount(options));
  const {reducedPreview, fullPreview} = createPreviews(options);
  const workSize = rowRanges.length * sampleCount + width * height * pixelCost;
  let completedWorkSize = 0;

  function reportWork(addedWorkSize, isEncoding = false) {
    completedWorkSize += addedWorkSize;
    onProgress?.({
      progress: Math.min(completedWorkSize / workSize, 1),
      isEncoding,
    });
  }

  const accumulator = createAccumulator(workerPool, project, {
    signal,
    onBatch: reportWork,
  });
  const format = {width, height, hasAlpha: isTransparent};
  const pngWriter = createPngWriter(format);

  async function sampleBand(rows) {
    await accumulator.start(createOverlappingBand(options, rows));
    for (const fraction of reducedPreview ? PREVIEW_FRACTIONS : []) {
      const {reduction, pasteRows, publishFrame} = reducedPreview;
      await accumulator.sampleUntil(fraction * sampleCount);
      await accumulator.readRows(
        {...rows, reduction, isTransparent},
        pasteRows,
      );
      publishFrame();
    }
    await accumulator.sampleUntil(sampleCount);
  }

  function compressRows(pixels, startRow) {
    fullPreview?.pasteRows(pixels, startRow);
    return requestCompressPngRows(compressor, {pixels, format}, signal);
  }

  async function encodeBand(rows) {
    await accumulator.readRows(
      {...rows, isTransparent, mapPixels: compressRows},
      async (compressedRows) => {
        await writeBytes(pngWriter.appendRows(compressedRows));
        reportWork(
          compressedRows.rowCount * width * pixelCost,
          rows.endRow === height,
        );
      },
    );
  }

  try {
    for (const rows of rowRanges) {
      await sampleBand(rows);
      await encodeBand(rows);
    }
    fullPreview?.publishFrame();
    return {rowGroups: pngWriter.rowGroups};
  } finally {
    accumulator.close();
  }
}
