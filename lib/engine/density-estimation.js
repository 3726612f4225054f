import {createGrid, downsampleGrid} from './grid';
import {computeStructureScores} from './structure-scores';

/** The weight of a neighbor along a direction without structure, relative to the cell's own. */
const AXIAL_WEIGHT = 0.68;
const DIAGONAL_WEIGHT = 0.45;

/** A direction's weight is full up to the score `min`, half at `half`, and 0 from `max` on. */
const DIRECTION_SCORES = {min: 0.2, half: 0.9, max: 12};

/**
 * The mean score from which a block shows its own cells: in a smooth area of the coarser level,
 * where a high score is most likely noise, and in a structured one.
 */
const DETAIL_THRESHOLDS = {smooth: 0.75, structured: -0.25};

/** Over this much score above its threshold, a block fades from the coarser level to its own cells. */
const DETAIL_RAMP = 0.8;

/** The squared curvature, relative to the noise, at which the coarser level is half structured. */
const HALF_STRUCTURED_CURVATURE = 0.05;

/** A block stays empty if the coarser level holds less than this count around it. */
const MIN_COARSE_COUNT = 1e-3;

function getDirectionWeight(score) {
  const {min, half, max} = DIRECTION_SCORES;
  const excess = score > min ? (score - min) / (half - min) : 0;
  return score < max ? 1 / (1 + excess * excess) : 0;
}

/**
 * Adds `weight` times a 3 × 3 blur of `sums` to one 2 × 2 block of `output`. The blur runs only in
 * the directions with low `scores`: along a line or an edge, and not across it.
 */
function addBlurredBlock(
  output,
  {width, height, values},
  scores,
  scoreOffset,
  row,
  column,
  weight,
) {
  const horizontal = AXIAL_WEIGHT * getDirectionWeight(scores[scoreOffset]);
  const vertical = AXIAL_WEIGHT * getDirectionWeight(scores[scoreOffset + 1]);
  const falling = DIAGONAL_WEIGHT * getDirectionWeight(scores[scoreOffset + 2]);
  const rising = DIAGONAL_WEIGHT * getDirectionWeight(scores[scoreOffset + 3]);
  const scale = weight / (1 + 2 * (horizontal + vertical + falling + rising));
  // The block is the rows and columns 1 and 2 of a 4 × 4 window, which is clamped to the grid.
  const rowLength = 4 * width;
  const y1 = rowLength * row;
  const y0 = row > 0 ? y1 - rowLength : y1;
  const y2 = row + 1 < height ? y1 + rowLength : y1;
  const y3 = row + 2 < height ? y2 + rowLength : y2;
  let x1 = 4 * column;
  let x0 = column > 0 ? x1 - 4 : x1;
  let x2 = column + 1 < width ? x1 + 4 : x1;
  let x3 = column + 2 < width ? x2 + 4 : x2;
  for (const end = x0 + 4; x0 < end; x0++, x1++, x2++, x3++) {
    const v01 = values[y0 + x1];
    const v02 = values[y0 + x2];
    const v10 = values[y1 + x0];
    const v11 = values[y1 + x1];
    const v12 = values[y1 + x2];
    const v13 = values[y1 + x3];
    const v20 = values[y2 + x0];
    const v21 = values[y2 + x1];
    const v22 = values[y2 + x2];
    const v23 = values[y2 + x3];
    const v31 = values[y3 + x1];
    const v32 = values[y3 + x2];
    // At the edge of an odd-sized grid, some of the four cells coincide, and the last write wins.
    const base11 = output[y1 + x1];
    const base12 = output[y1 + x2];
    const base21 = output[y2 + x1];
    output[y2 + x2] +=
      scale *
      (v22 +
        horizontal * (v21 + v23) +
        vertical * (v12 + v32) +
        falling * (v11 + values[y3 + x3]) +
        rising * (v31 + v13));
    output[y2 + x1] =
      base21 +
      scale *
        (v21 +
          horizontal * (v20 + v22) +
          vertical * (v11 + v31) +
          falling * (v10 + v32) +
          rising * (values[y3 + x0] + v12));
    output[y1 + x2] =
      base12 +
      scale *
        (v12 +
          horizontal * (v11 + v13) +
          vertical * (v02 + v22) +
          falling * (v01 + v23) +
          rising * (v21 + values[y0 + x3]));
    output[y1 + x1] =
      base11 +
      scale *
        (v11 +
          horizontal * (v10 + v12) +
          vertical * (v01 + v21) +
          falling * (values[y0 + x0] + v22) +
          rising * (v20 + v02));
  }
}

/** Writes `weight` times the bilinear interpolation of `coarse` to one 2 × 2 block of `density`. */
function writeCoarseBlock(density, coarse, row, column, weight) {
  const {width, height, values: output} = density;
  const {values} = coarse;
  const rowLength = 4 * coarse.width;
  const left = column > 0 ? -4 : 0;
  const right = column + 2 < width ? 4 : 0;
  const up = row > 0 ? -rowLength : 0;
  const down = row + 2 < height ? rowLength : 0;
  const nextColumn = column + 1 < width ? 4 : 0;
  const nextRow = row + 1 < height ? 4 * width : 0;
  // The weights (1, 3) on both axes sum to 16, and a coarse cell covers 4 cells.
  const scale = weight / 64;
  let center = (rowLength * row) / 2 + 2 * column;
  let offset = 4 * (width * row + column);
  for (const end = offset + 4; offset < end; offset++, center++) {
    const above = center + up;
    const below = center + down;
    const aboveCenter = 3 * values[above];
    const middleCenter = 3 * values[center];
    const belowCenter = 3 * values[below];
    const middleLeft = 3 * (middleCenter + values[center + left]);
    const middleRight = 3 * (middleCenter + values[center + right]);
    output[offset + nextRow + nextColumn] =
      scale * (middleRight + belowCenter + values[below + right]);
    output[offset + nextRow] =
      scale * (middleLeft + belowCenter + values[below + left]);
    output[offset + nextColumn] =
      scale * (middleRight + aboveCenter + values[above + right]);
    output[offset] = scale * (middleLeft + aboveCenter + values[above + left]);
  }
}

/** Returns how much of a block comes from its own cells: none at 0 or less, and all from 1 on. */
function getDetailFraction(scores, offset, curvature) {
  const {smooth, structured} = DETAIL_THRESHOLDS;
  const threshold =
    smooth +
    ((structured - smooth) * curvature) /
      (curvature + HALF_STRUCTURED_CURVATURE);
  const scoreSum =
    scores[offset] +
    scores[offset + 1] +
    scores[offset + 2] +
    scores[offset + 3];
  return (scoreSum / 4 - threshold) / DETAIL_RAMP;
}

/** Takes smooth areas from `coarse`, which is half the size of `sums`, and detail from `sums`. */
function refineDensity(sums, coarse, startRow, endRow) {
  const {width, height} = sums;
  const scores = computeStructureScores(sums).values;
  const {values} = coarse;
  const rowLength = 4 * coarse.width;
  const density = createGrid(sums);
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
      const centerPair = 2 * values[center];
      const rowPair = values[left] + values[right];
      const columnPair = values[center + up] + values[center + down];
      const corners =
        values[left + up] +
        values[right + up] +
        values[left + down] +
        values[right + down];
      const count = centerPair + rowPair + columnPair + corners;
      if (count >= MIN_COARSE_COUNT) {
        const rowCurvature = rowPair - centerPair;
        const columnCurvature = columnPair - centerPair;
        const detail = getDetailFraction(
          scores,
          offset,
          (rowCurvature * rowCurvature + columnCurvature * columnCurvature) /
            count,
        );
        if (detail < 1) {
          writeCoarseBlock(
            density,
            coarse,
            row,
            column,
            detail > 0 ? 1 - detail : 1,
          );
        }
        if (detail > 0) {
          addBlurredBlock(
            density.values,
            sums,
            scores,
            offset,
            row,
            column,
            detail < 1 ? detail : 1,
          );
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
 * @param {import('./grid').Grid} sums The summed colors and the counts of independent samples.
 * @param {import('./grid').Grid} coarseDensity The density of the same area, after one or more
 *   calls of `downsampleGrid`.
 * @param {number} [startRow] With `endRow`, limits the rows of the result that are computed.
 * @param {number} [endRow] Exclusive.
 * @returns {import('./grid').Grid} The expected value of `sums`.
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
