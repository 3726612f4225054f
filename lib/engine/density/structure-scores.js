import {blurGrid, createHalfSizeGrid} from '../grid';

/** Added to the variance, so that two or three samples in one cell are not taken for structure. */
const VARIANCE_FLOOR = 1;

/** The weight of a squared color difference, in units of 255², relative to one of the counts. */
const COLOR_WEIGHT = 0.4 / 255 ** 2;

/**
 * Compares four pairs of counts. Under Poisson noise, the expected squared difference of a pair
 * equals its sum, so the result is 0 on average where the density is constant.
 */
function scoreCounts(a1, b1, a2, b2, a3, b3, a4, b4) {
  const variance = a1 + b1 + a2 + b2 + a3 + b3 + a4 + b4;
  const d1 = a1 - b1;
  const d2 = a2 - b2;
  const d3 = a3 - b3;
  const d4 = a4 - b4;
  return (
    (d1 * d1 + d2 * d2 + d3 * d3 + d4 * d4 - variance) /
    (variance + VARIANCE_FLOOR)
  );
}

/** Compares the mean colors of two cells, which finds the edges that the counts do not show. */
function scoreColors(values, first, second) {
  const firstCount = values[first + 3];
  const secondCount = values[second + 3];
  if (firstCount === 0 || secondCount === 0) {
    return 0;
  }
  const red = values[first] * secondCount - values[second] * firstCount;
  const green =
    values[first + 1] * secondCount - values[second + 1] * firstCount;
  const blue =
    values[first + 2] * secondCount - values[second + 2] * firstCount;
  return (
    (COLOR_WEIGHT * (red * red + green * green + blue * blue)) /
    (firstCount * secondCount * (firstCount + secondCount))
  );
}

/**
 * Measures how much more adjacent cells differ than sampling noise explains.
 * @param {import('../grid').Grid} sums
 * @returns {import('../grid').Grid} Four scores for the neighborhood of each 2 × 2 block: along the
 *   rows, the columns, the falling diagonal and the rising diagonal. A score is the ratio of the
 *   signal's variance to the noise's.
 */
export function computeStructureScores(sums) {
  const {width, height, values} = sums;
  const scores = createHalfSizeGrid(sums);
  const output = scores.values;
  const rowLength = 4 * width;
  let offset = 0;
  for (let row = 0; row < height; row += 2) {
    // `yN` and `xN` are the offsets of the rows and columns N cells from the block's corner.
    const y0 = rowLength * row;
    const y1 = rowLength * Math.min(row + 1, height - 1);
    const y2 = rowLength * Math.min(row + 2, height - 1);
    for (let x0 = 0; x0 < rowLength; x0 += 8, offset += 4) {
      const x1 = x0 + 4 < rowLength ? x0 + 4 : x0;
      const x2 = x1 + 4 < rowLength ? x1 + 4 : x1;
      const n00 = values[y0 + x0 + 3];
      const n01 = values[y0 + x1 + 3];
      const n02 = values[y0 + x2 + 3];
      const n10 = values[y1 + x0 + 3];
      const n11 = values[y1 + x1 + 3];
      const n12 = values[y1 + x2 + 3];
      const n20 = values[y2 + x0 + 3];
      const n21 = values[y2 + x1 + 3];
      const n22 = values[y2 + x2 + 3];
      // A single sample scores 0 in every direction.
      if (n00 + n01 + n02 + n10 + n11 + n12 + n20 + n21 + n22 > 1) {
        const colorScore =
          scoreColors(values, y0 + x1, y1 + x0) +
          scoreColors(values, y1 + x1, y2 + x2);
        output[offset] =
          colorScore + scoreCounts(n00, n01, n01, n02, n10, n11, n11, n12);
        output[offset + 1] =
          colorScore + scoreCounts(n00, n10, n10, n20, n01, n11, n11, n21);
        output[offset + 2] =
          colorScore + scoreCounts(n00, n11, n01, n12, n10, n21, n11, n22);
        output[offset + 3] =
          colorScore + scoreCounts(n01, n10, n02, n11, n11, n20, n12, n21);
      }
    }
  }
  return blurGrid(scores);
}
