import {REFERENCE_DENSITY} from '../exposure';
import {createGrid} from '../grid';
import {computeStructureScores} from './structure-scores';

// A `levelFactor` multiplies the other counts or scores of its constant at each coarser level.

/**
 * A cell with this count is at least half haze. The count is `relative` times that of an average
 * pixel while samples are few, and approaches `max`, so that the filter withdraws as they grow.
 * `min` applies to a nearly empty view, at every level.
 */
const HAZE_COUNT = {relative: 0.5, min: 1.5, max: 16, levelFactor: 2.75};

/** A cell with this score is at least half haze. Noise stands out in an even area, which adds `even`. */
const HAZE_SCORE = {uneven: 3, even: 8, levelFactor: 0.78};

/** At the finest level, each sample of a block adds this to its score, since its noise is fainter. */
const SCORE_PER_SAMPLE = 1 / 42;

/**
 * Structure on an empty background hides no haze. Each 1 of its score adds `gain` to the weight of
 * its counts, and half as much over a background of `halfCount`.
 */
const ISOLATION = {gain: 0.05, halfCount: 0.008, levelFactor: 16};

/**
 * The haze of a sparse, uneven area is divided by 1 + `gain`, and by less from `halfCount` on. The
 * tone curve is concave, so samples that are spread over unresolved structure would look too bright.
 */
const ATTENUATION = {gain: 0.8, halfCount: 70};

/**
 * An empty cell is a gap, and stays empty, if its haze fraction is below a threshold. That is `min`
 * in a sparse block, and halfway to 1 in a block of `halfCount` samples, where chance leaves few gaps.
 */
const GAP_THRESHOLD = {min: 0.28, halfCount: 80};

/**
 * On a background with fewer samples than this in a block, a cell can be empty by chance. It
 * takes the background's fraction of the block, or it would be a black speck beside a bright line.
 */
const MAX_BACKGROUND_COUNT = 24;

/** This many samples of a block are no evidence of detail, or each stray one would be a speck. */
const CHANCE_COUNT = 2;

/** A block stays empty if its coarse cell holds less than this count. */
export const MIN_COARSE_COUNT = 1e-4;

/**
 * @typedef {object} DensityOptions
 * @property {number} countScale That of the exposure, for the cells of level 0.
 * @property {number} level The number of times that the grid was downsampled.
 * @property {number} startRow With `endRow`, limits the rows that are computed.
 * @property {number} endRow Exclusive.
 */

function getHazeCount({countScale, level}) {
  const {relative, min, max, levelFactor} = HAZE_COUNT;
  const meanCount = REFERENCE_DENSITY / countScale;
  return Math.max(
    min,
    levelFactor ** level / (1 / max + 1 / (relative * meanCount)),
  );
}

function getEmptyCellFraction(hazeFraction, blockCount, backgroundCount) {
  const {min, halfCount} = GAP_THRESHOLD;
  const range = (1 - min) / (1 + blockCount / halfCount);
  const fillCount =
    backgroundCount * (1 - backgroundCount / MAX_BACKGROUND_COUNT);
  return Math.max(0, 1 - (1 - hazeFraction) / range, fillCount / blockCount);
}

/**
 * Divides the samples of each cell into detail, which stays in the cell, and haze, which the
 * coarser level replaces. The ratio of haze to detail is (hazeScore / score + hazeCount / count)²,
 * so detail needs both a high score and many samples.
 * @param {import('../grid').Grid} sums
 * @param {import('../grid').Grid} coarse The density of `sums`, with one cell for each 2 × 2 block.
 * @param {DensityOptions} options
 * @returns {{cellFractions: Float32Array, blockFractions: Float32Array, haze: import('../grid').Grid}}
 *   The haze fraction of each cell, its mean in each block, and the part of `coarse` that is haze.
 */
export function splitDensity(sums, coarse, options) {
  const {width, height, values} = sums;
  const {level, startRow, endRow} = options;
  const hazeCount = getHazeCount(options);
  const unevenScore = HAZE_SCORE.uneven * HAZE_SCORE.levelFactor ** level;
  const evenScore = HAZE_SCORE.even * HAZE_SCORE.levelFactor ** level;
  const scorePerSample = level === 0 ? SCORE_PER_SAMPLE : 0;
  const isolationCount = ISOLATION.halfCount * ISOLATION.levelFactor ** level;
  const scores = computeStructureScores(sums);
  const cellFractions = new Float32Array(width * height);
  const blockFractions = new Float32Array(scores.length).fill(1);
  const haze = createGrid(coarse);
  const {values: coarseValues} = coarse;
  const {values: hazeValues} = haze;
  const rowLength = 4 * width;
  const coarseRowLength = 4 * coarse.width;
  // As in `downsampleGrid`, the last block of an odd side overlaps the one before it.
  const lastRow = Math.max(0, height - 2);
  const lastColumn = Math.max(0, width - 2);

  for (
    let row = Math.max(0, startRow & ~1);
    row < Math.min(endRow, height);
    row += 2
  ) {
    const up = row > 0 ? -coarseRowLength : 0;
    const down = row + 2 < height ? coarseRowLength : 0;
    // The block is the rows and columns 1 and 2 of a 4 × 4 window, which is clamped to the grid.
    const y1 = rowLength * Math.min(row, lastRow) + 3;
    const y0 = y1 > rowLength ? y1 - rowLength : y1;
    const y2 = height > 1 ? y1 + rowLength : y1;
    const y3 = row + 2 < height ? y2 + rowLength : y2;
    let center = (coarseRowLength * row) / 2 + 3;
    for (let column = 0; column < width; column += 2, center += 4) {
      const c4 = coarseValues[center];
      if (c4 >= MIN_COARSE_COUNT) {
        const x1 = 4 * (column < lastColumn ? column : lastColumn);
        const x0 = x1 > 0 ? x1 - 4 : x1;
        const x2 = x1 + 4 < rowLength ? x1 + 4 : x1;
        const x3 = x2 + 4 < rowLength ? x2 + 4 : x2;
        const left = x1 > 0 ? center - 4 : center;
        const right = x3 > x2 ? center + 4 : center;
        const c0 = coarseValues[left + up];
        const c1 = coarseValues[center + up];
        const c2 = coarseValues[right + up];
        const c3 = coarseValues[left];
        const c5 = coarseValues[right];
        const c6 = coarseValues[left + down];
        const c7 = coarseValues[center + down];
        const c8 = coarseValues[right + down];
        const minCount = Math.min(c0, c1, c2, c3, c4, c5, c6, c7, c8);
        const meanCount = (c0 + c1 + c2 + c3 + c4 + c5 + c6 + c7 + c8) / 9;
        // The evenness is 1 in a uniform area, and 0 beside an empty one.
        const evenness = minCount / meanCount;
        const score = scores[center >> 2] + c4 * scorePerSample;
        const scoreTerm =
          (unevenScore + evenScore * evenness * evenness) / score;
        const countWeight =
          1 + (ISOLATION.gain * score) / (1 + minCount / isolationCount);
        // A cell's count is taken as the mean of its block and its two other neighbors.
        const countTerm = (6 * hazeCount) / countWeight;
        // The four cells are written out, because they share array reads, which are slow on Hermes.
        const n11 = values[y1 + x1];
        const n12 = values[y1 + x2];
        const n21 = values[y2 + x1];
        const n22 = values[y2 + x2];
        const count = n11 + n12 + n21 + n22;
        const evidenceCount = count > CHANCE_COUNT ? count - CHANCE_COUNT : 0;
        const ratio11 =
          scoreTerm +
          countTerm / (evidenceCount + values[y0 + x1] + values[y1 + x0]);
        const ratio12 =
          scoreTerm +
          countTerm / (evidenceCount + values[y0 + x2] + values[y1 + x3]);
        const ratio21 =
          scoreTerm +
          countTerm / (evidenceCount + values[y3 + x1] + values[y2 + x0]);
        const ratio22 =
          scoreTerm +
          countTerm / (evidenceCount + values[y3 + x2] + values[y2 + x3]);
        const fraction11 = 1 / (1 + 1 / (ratio11 * ratio11));
        const fraction12 = 1 / (1 + 1 / (ratio12 * ratio12));
        const fraction21 = 1 / (1 + 1 / (ratio21 * ratio21));
        const fraction22 = 1 / (1 + 1 / (ratio22 * ratio22));
        cellFractions[(y1 + x1) >> 2] =
          n11 > 0 ? fraction11 : getEmptyCellFraction(fraction11, c4, minCount);
        cellFractions[(y1 + x2) >> 2] =
          n12 > 0 ? fraction12 : getEmptyCellFraction(fraction12, c4, minCount);
        cellFractions[(y2 + x1) >> 2] =
          n21 > 0 ? fraction21 : getEmptyCellFraction(fraction21, c4, minCount);
        cellFractions[(y2 + x2) >> 2] =
          n22 > 0 ? fraction22 : getEmptyCellFraction(fraction22, c4, minCount);
        blockFractions[center >> 2] =
          (fraction11 + fraction12 + fraction21 + fraction22) / 4;
        const blockHazeCount =
          fraction11 * n11 +
          fraction12 * n12 +
          fraction21 * n21 +
          fraction22 * n22;
        const attenuation =
          (ATTENUATION.gain * (1 - evenness) * (1 - evenness)) /
          (1 + meanCount / ATTENUATION.halfCount);
        const gain =
          (count > 0 ? blockHazeCount / count : 1) / (1 + attenuation);
        hazeValues[center - 3] = gain * coarseValues[center - 3];
        hazeValues[center - 2] = gain * coarseValues[center - 2];
        hazeValues[center - 1] = gain * coarseValues[center - 1];
        hazeValues[center] = gain * c4;
      }
    }
  }
  return {cellFractions, blockFractions, haze};
}
