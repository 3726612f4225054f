import {createGrid, downsampleGrid} from '../grid';
import {addBlurredBlock, writeCoarseBlock} from './block-filters';
import {computeStructureScores} from './structure-scores';

/** The mean score below which a block shows none of its own cells. */
const MIN_DETAIL_SCORE = -0.15;

/**
 * The further score at which it shows only its own cells. An even area needs more, because noise
 * stands out there, but half as much more once a coarse cell holds `halfCount` samples.
 */
const DETAIL_RAMP = {uneven: 0.8, even: 10, halfCount: 50};

/**
 * Whatever its score, a block in a sparse haze takes `gain` times its evenness from the coarser
 * level, and half of that at `halfCount`. Otherwise empty cells beside a bright point would be black.
 * The fill fades to 0 at `maxCount`, where an empty cell is no longer explained by noise.
 */
const HAZE_FILL = {gain: 7, halfCount: 3.2, maxCount: 200};

/**
 * The fraction of the coarser level that is dropped at an evenness of 0. The tone curve is concave,
 * so samples that are spread over unresolved structure would look brighter than the converged image.
 */
const UNEVEN_ATTENUATION = 0.7;

/** A block stays empty if the coarse cells around it hold less than this mean count. */
const MIN_COARSE_COUNT = 1e-4;

/** Returns the fraction of a block that comes from its own cells, and not from the coarser level. */
function getDetailFraction(score, evenness, meanCount) {
  const {uneven, even, halfCount} = DETAIL_RAMP;
  const ramp = uneven + (even * evenness) / (1 + meanCount / halfCount);
  const minCount = evenness * meanCount;
  const hazeFraction =
    (HAZE_FILL.gain * evenness * (1 - minCount / HAZE_FILL.maxCount)) /
    (1 + minCount / HAZE_FILL.halfCount);
  return Math.max(
    0,
    Math.min((score - MIN_DETAIL_SCORE) / ramp, 1 - hazeFraction, 1),
  );
}

/** Takes smooth areas from `coarse`, which is half the size of `sums`, and detail from `sums`. */
function refineDensity(sums, coarse, startRow, endRow) {
  const {width, height} = sums;
  const scores = computeStructureScores(sums).values;
  const {values} = coarse;
  const rowLength = 4 * coarse.width;
  const density = createGrid(sums);
  const output = density.values;
  for (
    let row = Math.max(0, startRow & ~1);
    row < Math.min(endRow, height);
    row += 2
  ) {
    const up = row > 0 ? -rowLength : 0;
    const down = row + 2 < height ? rowLength : 0;
    let offset = (rowLength * row) / 2;
    for (let column = 0; column < width; column += 2, offset += 4) {
      const center = offset + 3;
      const left = column > 0 ? center - 4 : center;
      const right = column + 2 < width ? center + 4 : center;
      const n0 = values[left + up];
      const n1 = values[center + up];
      const n2 = values[right + up];
      const n3 = values[left];
      const n4 = values[center];
      const n5 = values[right];
      const n6 = values[left + down];
      const n7 = values[center + down];
      const n8 = values[right + down];
      const meanCount = (n0 + n1 + n2 + n3 + n4 + n5 + n6 + n7 + n8) / 9;
      if (meanCount >= MIN_COARSE_COUNT) {
        // The evenness is 1 in a uniform area, and 0 beside an empty one.
        const evenness =
          Math.min(n0, n1, n2, n3, n4, n5, n6, n7, n8) / meanCount;
        const scoreSum =
          scores[offset] +
          scores[offset + 1] +
          scores[offset + 2] +
          scores[offset + 3];
        const detail = getDetailFraction(scoreSum / 4, evenness, meanCount);
        const gain = 1 - UNEVEN_ATTENUATION * (1 - evenness) * (1 - evenness);
        if (detail < 1) {
          writeCoarseBlock(density, coarse, row, column, gain * (1 - detail));
        }
        if (detail > 0) {
          addBlurredBlock(output, sums, scores, offset, row, column, detail);
        }
      }
    }
  }
  return density;
}

/**
 * The third stage: removes sampling noise and keeps edges. It works down a pyramid of ever finer
 * grids. Each level adds its own cells only where they differ by more than noise explains, so the
 * blur is as wide as an area is smooth, and vanishes as samples accumulate.
 * @param {import('../grid').Grid} sums The summed colors and the counts of independent samples.
 * @param {import('../grid').Grid} coarseDensity The density of the same area, after one or more
 *   calls of `downsampleGrid`.
 * @param {number} [startRow] With `endRow`, limits the rows of the result that are computed.
 * @param {number} [endRow] Exclusive.
 * @returns {import('../grid').Grid} The expected value of `sums`.
 */
export function estimateDensity(
  sums,
  coarseDensity,
  startRow = 0,
  endRow = sums.height,
) {
  const isNextLevel =
    2 * coarseDensity.width >= sums.width &&
    2 * coarseDensity.height >= sums.height;
  const nextDensity = isNextLevel
    ? coarseDensity
    : estimateDensity(
        downsampleGrid(sums),
        coarseDensity,
        Math.floor(startRow / 2) - 1,
        Math.ceil(endRow / 2) + 1,
      );
  return refineDensity(sums, nextDensity, startRow, endRow);
}
