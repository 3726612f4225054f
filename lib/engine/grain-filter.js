import {FIELD_SCALE} from './histogram';

/** Share of the blur that the densest pixels keep, to soften their edges. */
const MIN_STRENGTH = 0.3;

/** Samples in a 3 × 3 neighborhood at which the strength is halfway from 1 to its minimum. */
const HALF_STRENGTH_COUNT = 120;

/** Fills `strengths` for `row`. It is 0 where a neighborhood is empty, so blurring has no effect. */
function computeStrengths({band, sums}, [rowAbove, row, rowBelow], strengths) {
  const {width} = band;
  const [above, center, below] = [rowAbove, row, rowBelow].map(
    (imageRow) => 2 * width * (imageRow - band.startRow),
  );
  // The packed sums stand in for the counts: red adds at most 4 parts in a million.
  const halfStrengthSum = HALF_STRENGTH_COUNT * FIELD_SCALE;
  const numerator = (1 - MIN_STRENGTH) * halfStrengthSum;
  let current = sums[above] + sums[center] + sums[below];
  let previous = current;
  for (let column = 0; column < width; column++) {
    const offset = 2 * column + 2;
    const next =
      column + 1 < width
        ? sums[above + offset] + sums[center + offset] + sums[below + offset]
        : current;
    const total = previous + current + next;
    strengths[column] =
      total === 0 ? 0 : MIN_STRENGTH + numerator / (halfStrengthSum + total);
    previous = current;
    current = next;
  }
}

/** Blends one channel of `center` toward its binomial blur, by a sliding window of column sums. */
function blurChannel([above, center, below], strengths, channel, output) {
  const lastColumn = strengths.length - 1;
  let current = above[channel] + 2 * center[channel] + below[channel];
  let previous = current;
  for (let column = 0; column <= lastColumn; column++) {
    const strength = strengths[column];
    // In an empty neighborhood the three column sums are equal, so the window stays valid.
    if (strength > 0) {
      const index = 4 * column + channel;
      const nextIndex = column < lastColumn ? index + 4 : index;
      const next = above[nextIndex] + 2 * center[nextIndex] + below[nextIndex];
      const value = center[index];
      const blurred = (previous + 2 * current + next) / 16;
      output[index] = value + strength * (blurred - value);
      previous = current;
      current = next;
    }
  }
}

/**
 * Softens edges and grain with a 3 × 3 blur that is strongest where samples are few.
 * @param {import('./histogram').Histogram} histogram
 * @param {object} source Tone-mapped rows: those to filter, and their neighbors in the image.
 * @param {Uint8ClampedArray} source.pixels Premultiplied RGBA.
 * @param {number} source.startRow
 * @param {number} source.endRow Exclusive.
 * @param {{startRow: number, endRow: number, channelCount: number}} options The rows to filter,
 *   and 3 or 4 channels.
 * @returns {Uint8ClampedArray} The filtered rows.
 */
export function filterGrain(
  histogram,
  source,
  {startRow, endRow, channelCount},
) {
  const rowLength = 4 * histogram.band.width;
  const getSourceOffset = (row) => rowLength * (row - source.startRow);
  const output = source.pixels.slice(
    getSourceOffset(startRow),
    getSourceOffset(endRow),
  );
  const strengths = new Float64Array(histogram.band.width);
  for (let row = startRow; row < endRow; row++) {
    const rows = [
      Math.max(row - 1, source.startRow),
      row,
      Math.min(row + 1, source.endRow - 1),
    ];
    const sourceRows = rows.map((sourceRow) =>
      source.pixels.subarray(getSourceOffset(sourceRow)),
    );
    const outputRow = output.subarray(rowLength * (row - startRow));
    computeStrengths(histogram, rows, strengths);
    for (let channel = 0; channel < channelCount; channel++) {
      blurChannel(sourceRows, strengths, channel, outputRow);
    }
  }
  return output;
}
