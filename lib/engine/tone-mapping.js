import tinycolor from 'tinycolor2';

import {filterGrain} from './grain-filter';
import {readPixelSums} from './histogram';
import {computeAlpha} from './tone-curve';

/** Counts below this have their alpha cached, because `log` and `pow` are slow on Hermes. */
const ALPHA_CACHE_SIZE = 4096;

const TRANSPARENT_BACKGROUND = {r: 0, g: 0, b: 0, a: 0};

/**
 * @typedef {object} Tone
 * @property {number} countScale See `Exposure`.
 * @property {number} maxCount See `Exposure`.
 * @property {number} brightness
 * @property {number} gamma
 * @property {{r: number, g: number, b: number, a: 0 | 1}} background
 */

/**
 * @typedef {object} RowSelection
 * @property {number} startRow A row of the image, inside the histogram's band.
 * @property {number} endRow Exclusive.
 * @property {number} [stride] Takes every `stride`th row and column.
 * @property {boolean} [isFiltered] Applies the grain filter. `stride` must then be 1, and the band
 *   must also hold the image's rows next to the selected ones.
 */

/**
 * @typedef {object} ShadedRows
 * @property {number} width
 * @property {Uint8ClampedArray} pixels Premultiplied RGBA.
 * @property {Uint8ClampedArray} counts The samples of each pixel, up to 255.
 * @property {number} startRow Of the selected rows within `pixels`, which also holds the
 *   neighbors that the filter reads.
 * @property {number} endRow Exclusive.
 * @property {boolean} isFiltered
 * @property {Tone} tone
 */

/**
 * @param {import('../project/types').Project} project
 * @param {{countScale: number, maxCount: number}} exposure
 * @param {boolean} [isTransparent]
 * @returns {Tone}
 */
export function createTone(
  project,
  {countScale, maxCount},
  isTransparent = false,
) {
  return {
    countScale,
    maxCount,
    brightness: project.brightness,
    gamma: project.gamma,
    background: isTransparent
      ? TRANSPARENT_BACKGROUND
      : tinycolor(project.background).toRgb(),
  };
}

function createBackgroundPixels(pixelCount, {r, g, b, a}) {
  const [word] = new Uint32Array(Uint8Array.of(r, g, b, 255 * a).buffer);
  return new Uint8ClampedArray(new Uint32Array(pixelCount).fill(word).buffer);
}

/** Returns the `width`, `pixels` and `counts` of `ShadedRows`. */
function shadePixels(histogram, tone, {startRow, endRow, stride}) {
  const {band, levels} = histogram;
  const {background} = tone;
  const {r: backgroundRed, g: backgroundGreen, b: backgroundBlue} = background;
  const isTransparent = background.a === 0;
  const columnCount = Math.ceil(band.width / stride);
  const rowCount = Math.ceil((endRow - startRow) / stride);
  const pixels = createBackgroundPixels(columnCount * rowCount, background);
  const counts = new Uint8ClampedArray(columnCount * rowCount);
  const alphaCache = new Float64Array(ALPHA_CACHE_SIZE);
  const [words] = levels;
  const sums = {};

  let pixelOffset = 0;
  for (let row = startRow; row < endRow; row += stride) {
    const rowStart = band.width * (row - band.startRow);
    const rowEnd = rowStart + band.width;
    for (let pixelIndex = rowStart; pixelIndex < rowEnd; pixelIndex += stride) {
      if (words[pixelIndex] > 0) {
        const {count, red, green, blue} = readPixelSums(
          levels,
          pixelIndex,
          sums,
        );
        counts[pixelOffset / 4] = count;
        let alpha = count < ALPHA_CACHE_SIZE ? alphaCache[count] : 0;
        if (alpha === 0) {
          alpha = computeAlpha(tone, count);
          if (count < ALPHA_CACHE_SIZE) {
            alphaCache[count] = alpha;
          }
        }
        const colorScale = alpha / count;
        const backgroundScale = alpha < 1 ? 1 - alpha : 0;
        pixels[pixelOffset] =
          red * colorScale + backgroundRed * backgroundScale;
        pixels[pixelOffset + 1] =
          green * colorScale + backgroundGreen * backgroundScale;
        pixels[pixelOffset + 2] =
          blue * colorScale + backgroundBlue * backgroundScale;
        if (isTransparent) {
          pixels[pixelOffset + 3] = 255 * alpha;
        }
      }
      pixelOffset += 4;
    }
  }
  return {width: columnCount, pixels, counts};
}

/**
 * The first half of `toneMapRows`, which reads the histogram.
 * @param {import('./histogram').Histogram} histogram
 * @param {Tone} tone
 * @param {RowSelection} rows
 * @returns {ShadedRows}
 */
export function shadeRows(
  histogram,
  tone,
  {startRow, endRow, stride = 1, isFiltered = false},
) {
  const margin = isFiltered ? 1 : 0;
  const firstRow = Math.max(startRow - margin, 0);
  const sourceRows = {
    startRow: firstRow,
    endRow: Math.min(endRow + margin, histogram.band.height),
    stride,
  };
  return {
    ...shadePixels(histogram, tone, sourceRows),
    startRow: startRow - firstRow,
    endRow: endRow - firstRow,
    isFiltered,
    tone,
  };
}

function unpremultiplyPixels(pixels) {
  const {length} = pixels;
  for (let offset = 0; offset < length; offset += 4) {
    const alpha = pixels[offset + 3];
    if (alpha > 0 && alpha < 255) {
      const scale = 255 / alpha;
      pixels[offset] *= scale;
      pixels[offset + 1] *= scale;
      pixels[offset + 2] *= scale;
    }
  }
}

/**
 * The second half of `toneMapRows`, which any worker can run.
 * @param {ShadedRows} shadedRows
 * @returns {Uint8ClampedArray} RGBA with straight alpha.
 */
export function finishRows(shadedRows) {
  const pixels = shadedRows.isFiltered
    ? filterGrain(shadedRows)
    : shadedRows.pixels;
  if (shadedRows.tone.background.a === 0) {
    unpremultiplyPixels(pixels);
  }
  return pixels;
}

/**
 * Converts rows of `histogram` to colors.
 * @param {import('./histogram').Histogram} histogram
 * @param {Tone} tone
 * @param {RowSelection} rows
 * @returns {Uint8ClampedArray} RGBA with straight alpha.
 */
export function toneMapRows(histogram, tone, rows) {
  return finishRows(shadeRows(histogram, tone, rows));
}
