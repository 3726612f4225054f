/** An 8 × 8 Bayer matrix of thresholds between 0 and 1. */
const THRESHOLDS = Float64Array.from({length: 64}, (_, index) => {
  const x = index & 7;
  const y = index >> 3;
  let rank = 0;
  for (let bit = 0; bit < 3; bit++) {
    rank = 4 * rank + 2 * (((x ^ y) >> bit) & 1) + ((y >> bit) & 1);
  }
  return (rank + 0.5) / 64;
});

/** Colors that agree in the top 6 bits of each channel share a pair of palette entries. */
const CELL_COUNT = 2 ** 18;

/** The cost of a pair's squared length, relative to its squared error. A long pair looks noisy. */
const PAIR_LENGTH_COST = 0.02;

/**
 * Returns the entry nearest to the color in the high byte, and in the low byte the other entry
 * whose mix with it comes nearest.
 */
function findEntryPair({reds, greens, blues}, red, green, blue) {
  let first = 0;
  let minCost = Infinity;
  for (let index = 0; index < reds.length; index++) {
    const r = red - reds[index];
    const g = green - greens[index];
    const b = blue - blues[index];
    const cost = r * r + g * g + b * b;
    if (cost < minCost) {
      first = index;
      minCost = cost;
    }
  }
  const redError = red - reds[first];
  const greenError = green - greens[first];
  const blueError = blue - blues[first];
  let second = first;
  minCost = Infinity;
  for (let index = 0; index < reds.length; index++) {
    const r = reds[index] - reds[first];
    const g = greens[index] - greens[first];
    const b = blues[index] - blues[first];
    const projection = r * redError + g * greenError + b * blueError;
    if (projection > 0) {
      const squaredLength = r * r + g * g + b * b;
      const cost =
        PAIR_LENGTH_COST * squaredLength -
        (projection * projection) / squaredLength;
      if (cost < minCost) {
        second = index;
        minCost = cost;
      }
    }
  }
  return (first << 8) | second;
}

/**
 * Creates an ordered dither: each color becomes a fixed pattern of two palette entries, so that a
 * gradient has no bands and an area that stands still does not flicker.
 * @param {number[][]} palette At most 256 `[red, green, blue]` entries. Pixels equal to the first
 *   are never dithered.
 * @returns {(frame: import('../service-types').Frame) => Uint8Array} Returns the palette index of
 *   each pixel. It caches its searches, so use one for all frames.
 */
export function createDitherer(palette) {
  const [reds, greens, blues] = [0, 1, 2].map((channel) =>
    Uint8Array.from(palette, (color) => color[channel]),
  );
  const channels = {reds, greens, blues};
  const pairsByCell = new Int32Array(CELL_COUNT).fill(-1);

  return function ditherFrame({width, height, pixels}) {
    const indices = new Uint8Array(width * height);
    for (let y = 0, index = 0; y < height; y++) {
      for (let x = 0; x < width; x++, index++) {
        const red = pixels[4 * index];
        const green = pixels[4 * index + 1];
        const blue = pixels[4 * index + 2];
        if (red !== reds[0] || green !== greens[0] || blue !== blues[0]) {
          const cell = ((red >> 2) << 12) | ((green >> 2) << 6) | (blue >> 2);
          if (pairsByCell[cell] < 0) {
            pairsByCell[cell] = findEntryPair(
              channels,
              (red & ~3) + 1.5,
              (green & ~3) + 1.5,
              (blue & ~3) + 1.5,
            );
          }
          const first = pairsByCell[cell] >> 8;
          const second = pairsByCell[cell] & 255;
          const r = reds[second] - reds[first];
          const g = greens[second] - greens[first];
          const b = blues[second] - blues[first];
          const projection =
            r * (red - reds[first]) +
            g * (green - greens[first]) +
            b * (blue - blues[first]);
          const threshold = THRESHOLDS[8 * (y & 7) + (x & 7)];
          indices[index] =
            projection > threshold * (r * r + g * g + b * b) ? second : first;
        }
      }
    }
    return indices;
  };
}
