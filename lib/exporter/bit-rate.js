import {clampToRange} from '../math/scalar';

/** Thin filaments and noise take most of the bits. With fewer, dark gradients break into blocks. */
const BITS_PER_PIXEL = 1;

/** `max` is the limit of H.264 level 4, the lowest level that carries 1080 × 1920 at 30 fps. */
const BIT_RATE_RANGE = {min: 1e6, max: 20e6};

/**
 * @param {{width: number, height: number, fps: number}} format
 * @returns {number} The bits for each second of an MP4.
 */
export function getBitRate({width, height, fps}) {
  return clampToRange(
    Math.round(width * height * fps * BITS_PER_PIXEL),
    BIT_RATE_RANGE,
  );
}
