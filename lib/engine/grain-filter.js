import {createGrainGains} from './grain-gains';

/** Share of the blur that the densest pixels keep, to soften their edges. */
const MIN_STRENGTH = 0.3;

/** Samples in a 3 × 3 neighborhood at which the strength is halfway from 1 to its minimum. */
const HALF_STRENGTH_COUNT = 120;

/**
 * Fills the `strengths` and `gains` of one row. An empty neighborhood gets the strength 0, which
 * makes `filterChannel` skip its pixel.
 */
function computeRowWeights([above, center, below], gainsByCount, rowWeights) {
  const {strengths, gains} = rowWeights;
  const lastColumn = strengths.length - 1;
  const gainCount = gainsByCount.length;
  const numerator = (1 - MIN_STRENGTH) * HALF_STRENGTH_COUNT;
  let current = above[0] + center[0] + below[0];
  let previous = current;
  for (let column = 0; column <= lastColumn; column++) {
    const nextColumn = column < lastColumn ? column + 1 : column;
    const next = above[nextColumn] + center[nextColumn] + below[nextColumn];
    const count = previous + current + next;
    if (count === 0) {
      strengths[column] = 0;
    } else {
      strengths[column] =
        MIN_STRENGTH + numerator / (HALF_STRENGTH_COUNT + count);
      gains[column] = count < gainCount ? gainsByCount[count] : 1;
    }
    previous = current;
    current = next;
  }
}

/**
 * Blends one channel of `center` toward its binomial blur, by a sliding window of column sums, and
 * multiplies its difference from `backgroundValue` by the gain.
 */
function filterChannel(
  [above, center, below],
  {strengths, gains},
  {channel, backgroundValue},
  output,
) {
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
      const blended = value + strength * (blurred - value);
      output[index] =
        backgroundValue + gains[column] * (blended - backgroundValue);
      previous = current;
      current = next;
    }
  }
}

/**
 * Softens edges and grain with a 3 × 3 blur that is strongest where samples are few, and restores
 * the brightness that the grain costs.
 * @param {import('./tone-mapping').ShadedRows} shadedRows
 * @returns {Uint8ClampedArray} The selected rows, filtered.
 */
export function filterGrain(shadedRows) {
  const {width, pixels, counts, startRow, endRow, tone} = shadedRows;
  const {r, g, b, a} = tone.background;
  // The alpha channel of an opaque image is constant.
  const backgroundValues = a === 0 ? [r, g, b, a] : [r, g, b];
  const lastRow = counts.length / width - 1;
  const output = pixels.slice(4 * width * startRow, 4 * width * endRow);
  const gainsByCount = createGrainGains(tone);
  const rowWeights = {
    strengths: new Float64Array(width),
    gains: new Float64Array(width),
  };
  for (let row = startRow; row < endRow; row++) {
    const offsets = [Math.max(row - 1, 0), row, Math.min(row + 1, lastRow)].map(
      (sourceRow) => width * sourceRow,
    );
    const countRows = offsets.map((offset) => counts.subarray(offset));
    const pixelRows = offsets.map((offset) => pixels.subarray(4 * offset));
    const outputRow = output.subarray(4 * width * (row - startRow));
    computeRowWeights(countRows, gainsByCount, rowWeights);
    backgroundValues.forEach((backgroundValue, channel) =>
      filterChannel(
        pixelRows,
        rowWeights,
        {channel, backgroundValue},
        outputRow,
      ),
    );
  }
  return output;
}
