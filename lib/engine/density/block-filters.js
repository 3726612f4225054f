/** The filters work on 2 × 2 blocks, whose cells share most of their array reads. */

/** The weight of a neighbor along a direction without structure, relative to the cell's own. */
const AXIAL_WEIGHT = 0.68;
const DIAGONAL_WEIGHT = 0.45;

/** A direction's weight is full up to the score `min`, half at `half`, and 0 from `max` on. */
const DIRECTION_SCORES = {min: 0.2, half: 1.3, max: 12};

function getDirectionWeight(score) {
  const {min, half, max} = DIRECTION_SCORES;
  const excess = score > min ? (score - min) / (half - min) : 0;
  return score < max ? 1 / (1 + excess * excess) : 0;
}

/**
 * Adds `weight` times a 3 × 3 blur of `sums` to one 2 × 2 block of `output`. The blur runs only in
 * the directions with low `scores`: along a line or an edge, and not across it.
 * @param {Float32Array} output The values of a grid of the size of `sums`.
 * @param {import('../grid').Grid} sums
 * @param {Float32Array} scores The values of the result of `computeStructureScores`.
 * @param {number} scoreOffset The offset of the block's scores.
 * @param {number} row The block's first row, which is even, as is `column`.
 * @param {number} column
 * @param {number} weight
 */
export function addBlurredBlock(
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

/**
 * Writes `weight` times the bilinear interpolation of `coarse` to one 2 × 2 block of `density`.
 * @param {import('../grid').Grid} density
 * @param {import('../grid').Grid} coarse One cell for each block.
 * @param {number} row The block's first row, which is even, as is `column`.
 * @param {number} column
 * @param {number} weight
 */
export function writeCoarseBlock(density, coarse, row, column, weight) {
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
