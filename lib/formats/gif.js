import {GIFEncoder, quantize} from 'gifenc';
import tinycolor from 'tinycolor2';

import {concatenateBytes} from './bytes';

const MAX_COLOR_COUNT = 256;

/** The time of `quantize` grows with the square of the number of distinct colors. */
const MAX_QUANTIZED_PIXEL_COUNT = 2048;

/** Keeps the top 5 bits of each channel of a pixel. */
const COARSE_COLOR_MASK = 0xf8f8f8f8;

/** A GIF stores each delay as a multiple of this. */
const DELAY_UNIT_MS = 10;

/** @typedef {number[][]} GifPalette `[red, green, blue]` entries. The first is the background. */

function sampleEvenly(words) {
  const stride = Math.ceil((2 * words.length) / MAX_QUANTIZED_PIXEL_COUNT);
  return Array.from(words.filter((_, index) => index % stride === 0));
}

/**
 * Chooses the one palette of a whole clip.
 * @param {Uint8ClampedArray[]} samples RGBA pixels from across the clip.
 * @param {string} background `#rrggbb`; kept exactly.
 * @returns {GifPalette}
 */
export function createGifPalette(samples, background) {
  const {r, g, b} = tinycolor(background).toRgb();
  const [backgroundWord] = new Uint32Array(Uint8Array.of(r, g, b, 255).buffer);
  const foregroundWords = new Uint32Array(
    concatenateBytes(samples).buffer,
  ).filter((word) => word !== backgroundWord);
  // Half of the samples go by area and half by variety, so that a small highlight gets colors too.
  const wordsByBin = new Map();
  foregroundWords.forEach((word) =>
    wordsByBin.set(word & COARSE_COLOR_MASK, word),
  );
  const sampledWords = Uint32Array.from(
    [foregroundWords, [...wordsByBin.values()]].flatMap(sampleEvenly),
  );
  const colors =
    sampledWords.length > 0
      ? quantize(new Uint8Array(sampledWords.buffer), MAX_COLOR_COUNT - 1)
      : [];
  return [[r, g, b], ...colors];
}

/** Rounds the timestamps instead of the delays, so that the delays add up to the true duration. */
function getDelayMs(frameIndex, fps) {
  const getTimestampMs = (index) =>
    DELAY_UNIT_MS * Math.round((1000 * index) / (fps * DELAY_UNIT_MS));
  return getTimestampMs(frameIndex + 1) - getTimestampMs(frameIndex);
}

/**
 * Encodes one frame of a looping GIF, independently of the others.
 * @param {Uint8Array} indices The palette index of each pixel.
 * @param {number} frameIndex
 * @param {{width: number, height: number, fps: number, frameCount: number, palette: GifPalette}}
 *   format
 * @returns {Uint8Array} The results for all frames, in order, are the file.
 */
export function encodeGifFrame(indices, frameIndex, format) {
  const {width, height, fps, frameCount, palette} = format;
  const encoder = GIFEncoder({auto: false});
  const isFirstFrame = frameIndex === 0;
  if (isFirstFrame) {
    encoder.writeHeader();
  }
  encoder.writeFrame(indices, width, height, {
    first: isFirstFrame,
    palette: isFirstFrame ? palette : null,
    delay: getDelayMs(frameIndex, fps),
  });
  if (frameIndex === frameCount - 1) {
    encoder.finish();
  }
  return encoder.bytes();
}
