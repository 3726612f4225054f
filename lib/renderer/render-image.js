import {createPngWriter} from '../formats/png';
import {requestCompressPngRows} from '../workers/requests';
import {createAccumulator} from './accumulator';
import {assertImageSize, getBandCount} from './image-size';

const MAX_PREVIEW_DIMENSION = 1350;

/** Fractions of a band's samples after which the preview is refreshed. */
const PREVIEW_FRACTIONS = [0.002, 0.01, 0.04, 0.12, 0.3, 0.6, 1];

/** Tone mapping and compressing one pixel, in the units of `RenderSpeed`. */
const PIXEL_COST = 8;

/**
 * @param {{width: number, height: number, passes: number, sampleCost?: number}} options
 * @returns {number} The work of `renderImage`, in the units of `RenderSpeed`.
 */
export function getImageWorkSize({width, height, passes, sampleCost = 1}) {
  const bandCount = getBandCount({width, height});
  return width * height * (passes * bandCount * sampleCost + PIXEL_COST);
}

/** Each range starts at a multiple of `stride`, so that its rows line up in the preview. */
function splitRows(height, bandCount, stride) {
  const rowCount = stride * Math.ceil(height / bandCount / stride);
  return Array.from({length: Math.ceil(height / rowCount)}, (_, index) => ({
    startRow: index * rowCount,
    endRow: Math.min((index + 1) * rowCount, height),
  }));
}

/**
 * Adds one row above and one below `rows`, which the noise filter reads. The first band gets two
 * below instead, so that no later band is larger and its buffer can be reused.
 */
function createOverlappingBand({width, height}, rows) {
  const startRow = Math.max(rows.startRow - 1, 0);
  const endRow = Math.min(startRow + rows.endRow - rows.startRow + 2, height);
  return {width, height, startRow, endRow};
}

/** Returns a function that pastes a band's frame into the preview and reports a copy of it. */
function createPreviewUpdater({width, height, onPreview}, stride) {
  const size = {
    width: Math.ceil(width / stride),
    height: Math.ceil(height / stride),
  };
  const pixels = new Uint8ClampedArray(4 * size.width * size.height);
  return (bandFrame, startRow) => {
    pixels.set(bandFrame.pixels, 4 * size.width * (startRow / stride));
    onPreview({...size, pixels: pixels.slice()});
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
 * @param {number} options.passes Iterations for each pixel.
 * @param {(bytes: Uint8Array) => unknown} options.writeBytes Awaited with each part of the file.
 * @param {boolean} [options.isTransparent]
 * @param {number} [options.sampleCost] Keeps the progress proportional to time. See `RenderSpeed`.
 * @param {AbortSignal} [options.signal]
 * @param {(status: {progress: number, isEncoding: boolean}) => void} [options.onProgress]
 *   `isEncoding` becomes true when the last band has all its samples.
 * @param {(frame: import('../service-types').Frame) => void} [options.onPreview] Receives the
 *   image so far, downscaled.
 * @returns {Promise<void>}
 */
export async function renderImage(workerPool, project, options) {
  assertImageSize(options);
  const {width, height, passes, writeBytes, signal, onProgress, onPreview} =
    options;
  const {isTransparent = false, sampleCost = 1} = options;
  const sampleCount = width * height * passes;
  const stride = Math.ceil(Math.max(width, height) / MAX_PREVIEW_DIMENSION);
  const rowRanges = splitRows(height, getBandCount(options), stride);
  const updatePreview = onPreview && createPreviewUpdater(options, stride);
  const workSize = getImageWorkSize(options);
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
    onBatch: (iterationCount) => reportWork(iterationCount * sampleCost),
  });
  const format = {width, height, hasAlpha: isTransparent};
  const pngWriter = createPngWriter(format);

  async function sampleBand(rows) {
    await accumulator.startBand(createOverlappingBand(options, rows));
    for (const fraction of updatePreview ? PREVIEW_FRACTIONS : []) {
      await accumulator.sampleUntil(fraction * sampleCount);
      const isFiltered = fraction === 1 && stride === 1;
      const {frame} = await accumulator.readFrame({
        ...rows,
        stride,
        isFiltered,
        isTransparent,
      });
      updatePreview(frame, rows.startRow);
    }
    await accumulator.sampleUntil(sampleCount);
  }

  async function encodeBand(rows) {
    const mapPixels = (pixels) =>
      requestCompressPngRows(workerPool, {pixels, format}, signal);
    await accumulator.readRows(
      {...rows, isFiltered: true, isTransparent, mapPixels},
      async (compressedRows) => {
        await writeBytes(pngWriter.appendRows(compressedRows));
        reportWork(
          compressedRows.rowCount * width * PIXEL_COST,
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
  } finally {
    accumulator.close();
  }
}
