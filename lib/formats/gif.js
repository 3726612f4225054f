import {GIFEncoder, quantize} from 'gifenc';
import tinycolor from 'tinycolor2';

import {concatenateBytes} from './bytes';

const MAX_COLOR_COUNT = 256;

/** The time of `quantize` grows with the square of the number of distinct colors. */
const MAX_QUANTIZED_PIXEL_COUNT = 2048;

/** A GIF stores each delay as a multiple of this. */
const DELAY_UNIT_MS = 10;

/** @typedef {number[][]} GifPalette `[red, green, blue]` entries. The first is the background. */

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
  const stride = Math.ceil(foregroundWords.length / MAX_QUANTIZED_PIXEL_COUNT);
  const sampledWords = foregroundWords.filter(
    (_, index) => index % stride === 0,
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
