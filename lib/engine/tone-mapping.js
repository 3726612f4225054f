import tinycolor from 'tinycolor2';

import {filterGrain} from './grain-filter';
import {FIELD_SCALE, readPixelSums, SPILL_FLAG} from './histogram';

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

/** Returns premultiplied RGBA for every `stride`th column of every `stride`th row. */
function shadePixels(histogram, tone, {startRow, endRow, stride}) {
  const {band, sums} = histogram;
  const {countScale, maxCount, brightness, gamma, background} = tone;
  const {r: backgroundRed, g: backgroundGreen, b: backgroundBlue} = background;
  const isTransparent = background.a === 0;
  const columnCount = Math.ceil(band.width / stride);
  const rowCount = Math.ceil((endRow - startRow) / stride);
  const pixels = createBackgroundPixels(columnCount * rowCount, background);
  const logScale = brightness / Math.log(1 + maxCount);
  const alphaCache = new Float64Array(ALPHA_CACHE_SIZE);
  // Hermes keeps locals in registers, but loads an imported constant at each use.
  const fieldScale = FIELD_SCALE;
  const spillFlag = SPILL_FLAG;
  const sumStride = 2 * stride;

  let pixelOffset = 0;
  for (let row = startRow; row < endRow; row += stride) {
    const rowStart = 2 * band.width * (row - band.startRow);
    const rowEnd = rowStart + 2 * band.width;
    for (let sumIndex = rowStart; sumIndex < rowEnd; sumIndex += sumStride) {
      const countRed = sums[sumIndex];
      const greenBlue = sums[sumIndex + 1];
      if (countRed + greenBlue > 0) {
        // Unpacked here because a call and an object for each pixel would triple the time.
        let count = (countRed / fieldScale) | 0;
        let red = countRed - count * fieldScale;
        let green = (greenBlue / fieldScale) | 0;
        let blue = greenBlue - green * fieldScale;
        if (greenBlue >= spillFlag) {
          ({count, red, green, blue} = readPixelSums(histogram, sumIndex));
        }
        let alpha = count < ALPHA_CACHE_SIZE ? alphaCache[count] : 0;
        if (alpha === 0) {
          alpha = (Math.log(1 + count * countScale) * logScale) ** (1 / gamma);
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
  return pixels;
}

function shadeFilteredPixels(histogram, tone, {startRow, endRow}) {
  const sourceRows = {
    startRow: Math.max(startRow - 1, 0),
    endRow: Math.min(endRow + 1, histogram.band.height),
  };
  const pixels = shadePixels(histogram, tone, {...sourceRows, stride: 1});
  const channelCount = tone.background.a === 0 ? 4 : 3;
  return filterGrain(
    histogram,
    {...sourceRows, pixels},
    {startRow, endRow, channelCount},
  );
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
 * Converts rows of `histogram` to colors, with
 * alpha = (log(1 + count) · brightness / log(1 + maxCount)) ^ (1 / gamma).
 * @param {import('./histogram').Histogram} histogram
 * @param {Tone} tone
 * @param {object} options
 * @param {number} options.startRow A row of the image, inside the histogram's band.
 * @param {number} options.endRow Exclusive.
 * @param {number} [options.stride] Takes every `stride`th row and column, unfiltered.
 * @param {boolean} [options.isFiltered] Applies the grain filter. The band must then also hold the
 *   image's rows next to the requested ones.
 * @returns {Uint8ClampedArray} RGBA with straight alpha.
 */
export function toneMapRows(
  histogram,
  tone,
  {startRow, endRow, stride = 1, isFiltered = false},
) {
  const pixels =
    isFiltered && stride === 1
      ? shadeFilteredPixels(histogram, tone, {startRow, endRow})
      : shadePixels(histogram, tone, {startRow, endRow, stride});
  if (tone.background.a === 0) {
    unpremultiplyPixels(pixels);
  }
  return pixels;
}
