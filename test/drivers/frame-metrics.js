/** @typedef {import('../../lib/service-types').Frame} Frame */

const getPixelOffset = ({width}, x, y) =>
  4 * (Math.floor(y) * width + Math.floor(x));

/**
 * @param {Frame} frame
 * @returns {number[]} Red, green, blue and alpha of the pixel that contains (x, y).
 */
export function getPixel(frame, x, y) {
  const offset = getPixelOffset(frame, x, y);
  return [0, 1, 2, 3].map((channel) => frame.pixels[offset + channel]);
}

/**
 * @param {Frame} frame
 * @returns {number} The mean of all color channels, from 0 to 255.
 */
export function getMeanBrightness({width, height, pixels}) {
  const sum = pixels.reduce(
    (total, value, index) => (index % 4 === 3 ? total : total + value),
    0,
  );
  return sum / (3 * width * height);
}

/**
 * Resamples the disc in the middle of `frame`; pixels outside it are 0.
 * @param {Frame} frame
 * @param {{degrees?: number, isMirrored?: boolean, centerY?: number}} [options]
 * @returns {Frame} A square frame.
 */
export function extractDisc(
  frame,
  {degrees = 0, isMirrored = false, centerY = frame.height / 2} = {},
) {
  const side = Math.min(frame.width, frame.height);
  const radius = side / 2;
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const pixels = new Uint8ClampedArray(4 * side * side);
  for (let index = 0; index < side * side; index++) {
    const x = ((index % side) + 0.5 - radius) * (isMirrored ? -1 : 1);
    const y = Math.floor(index / side) + 0.5 - radius;
    if (x * x + y * y < (radius - 1) ** 2) {
      const offset = getPixelOffset(
        frame,
        frame.width / 2 + cos * x - sin * y,
        centerY + sin * x + cos * y,
      );
      for (let channel = 0; channel < 4; channel++) {
        pixels[4 * index + channel] = frame.pixels[offset + channel];
      }
    }
  }
  return {width: side, height: side, pixels};
}
