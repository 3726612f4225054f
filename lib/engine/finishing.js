import tinycolor from 'tinycolor2';

import {getBloomMapping} from './bloom';
import {getViewportRectangle} from './camera';
import {readInterpolatedRow} from './grid';

/**
 * The squared radii at which the vignette starts and is complete. The middle of each edge of the
 * viewport is at 1, and each corner at 2.
 */
const VIGNETTE_RANGE = {min: 0.05, max: 1.8};

/** Screens `bloomRow` onto `colors`, which brightens a pixel without clipping it. */
function screenRow(colors, bloomRow) {
  const {length} = colors;
  for (let offset = 0; offset < length; offset += 4) {
    const red = colors[offset];
    const green = colors[offset + 1];
    const blue = colors[offset + 2];
    const alpha = colors[offset + 3];
    colors[offset] = red + bloomRow[offset] * (1 - red / 255);
    colors[offset + 1] = green + bloomRow[offset + 1] * (1 - green / 255);
    colors[offset + 2] = blue + bloomRow[offset + 2] * (1 - blue / 255);
    colors[offset + 3] = alpha + bloomRow[offset + 3] * (1 - alpha);
  }
}

/** Fades `colors`, which are one row of an image of `size`, with the distance from the center. */
function applyVignette(colors, row, size, strength) {
  const {x, y, width, height} = getViewportRectangle(size);
  const {min, max} = VIGNETTE_RANGE;
  const rowPosition =
    (((2 * (row + 0.5 - y)) / height) ** 2 - min) / (max - min);
  const columnScale = (2 / width) ** 2 / (max - min);
  const {length} = colors;
  for (
    let offset = 0, deltaX = 0.5 - x;
    offset < length;
    offset += 4, deltaX++
  ) {
    const position = rowPosition + columnScale * deltaX * deltaX;
    if (position > 0) {
      const remainder = position < 1 ? 1 - position : 0;
      const gain = 1 - strength * (1 - remainder * remainder * (1 + position));
      colors[offset] *= gain;
      colors[offset + 1] *= gain;
      colors[offset + 2] *= gain;
      colors[offset + 3] *= gain;
    }
  }
}

function compositeRow(colors, pixels, {r, g, b}) {
  const {length} = colors;
  for (let offset = 0; offset < length; offset += 4) {
    const transparency = 1 - colors[offset + 3];
    pixels[offset] = colors[offset] + r * transparency;
    pixels[offset + 1] = colors[offset + 1] + g * transparency;
    pixels[offset + 2] = colors[offset + 2] + b * transparency;
  }
}

function unpremultiplyRow(colors, pixels) {
  const {length} = colors;
  for (let offset = 0; offset < length; offset += 4) {
    const alpha = colors[offset + 3];
    // The color of a pixel whose alpha rounds to 0 would only enlarge the file.
    const scale = 255 * alpha > 0.5 ? 1 / alpha : 0;
    pixels[offset] = colors[offset] * scale;
    pixels[offset + 1] = colors[offset + 1] * scale;
    pixels[offset + 2] = colors[offset + 2] * scale;
    pixels[offset + 3] = 255 * alpha;
  }
}

/**
 * The last stage: adds bloom, the vignette and the background.
 * @param {import('./grid').Grid} colors The tone-mapped rows of `band`. They are overwritten.
 * @param {object} options
 * @param {import('./histogram').Band} options.band
 * @param {import('./tone').ToneSettings} options.tone
 * @param {import('./grid').Grid | null} options.bloom The result of `computeBloom`.
 * @returns {Uint8ClampedArray} RGBA with straight alpha.
 */
export function finishPixels({width, values}, {band, tone, bloom}) {
  const rowLength = 4 * width;
  const pixels = new Uint8ClampedArray(values.length).fill(255);
  const background = tinycolor(tone.background).toRgb();
  const bloomRow = new Float32Array(rowLength);
  for (let row = band.startRow; row < band.endRow; row++) {
    const offset = rowLength * (row - band.startRow);
    const colorRow = values.subarray(offset, offset + rowLength);
    const pixelRow = pixels.subarray(offset, offset + rowLength);
    if (bloom) {
      readInterpolatedRow(bloom, getBloomMapping(band), row, bloomRow);
      screenRow(colorRow, bloomRow);
    }
    if (tone.vignette > 0) {
      applyVignette(colorRow, row, band, tone.vignette);
    }
    if (tone.isTransparent) {
      unpremultiplyRow(colorRow, pixelRow);
    } else {
      compositeRow(colorRow, pixelRow, background);
    }
  }
  return pixels;
}
