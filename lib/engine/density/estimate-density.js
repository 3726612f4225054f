import {createGrid, downsampleGrid} from '../grid';
import {MIN_COARSE_COUNT, splitDensity} from './split-density';

/** Returns 16 times the bilinear interpolation at one corner of the block at `index`. */
const sumCorner = (values, index, columnStep, rowStep) =>
  9 * values[index] +
  3 * (values[index + columnStep] + values[index + rowStep]) +
  values[index + columnStep + rowStep];

/**
 * Returns the detail of `sums` plus its interpolated haze. Each coarse cell is weighted by its haze
 * fraction, so that the samples of a dense line do not leak into the faint area beside it.
 */
function refineDensity(sums, coarse, options) {
  const {startRow, endRow} = options;
  const {cellFractions, blockFractions, haze} = splitDensity(sums, coarse, {
    ...options,
    startRow: startRow - 1,
    endRow: endRow + 1,
  });
  const {width, height, values} = sums;
  const {values: coarseValues} = coarse;
  const {values: hazeValues} = haze;
  const density = createGrid(sums);
  const output = density.values;
  for (
    let row = Math.max(0, startRow & ~1);
    row < Math.min(endRow, height);
    row += 2
  ) {
    const up = row > 0 ? -haze.width : 0;
    const down = row + 2 < height ? haze.width : 0;
    const nextRow = row + 1 < height ? 4 * width : 0;
    let blockIndex = (haze.width * row) / 2;
    for (let column = 0; column < width; column += 2, blockIndex++) {
      if (coarseValues[4 * blockIndex + 3] >= MIN_COARSE_COUNT) {
        const left = column > 0 ? -1 : 0;
        const right = column + 2 < width ? 1 : 0;
        // At the edge of an odd-sized grid, some of the four cells coincide, and the last write wins.
        let offset11 = 4 * (width * row + column);
        let offset12 = column + 1 < width ? offset11 + 4 : offset11;
        let offset21 = offset11 + nextRow;
        let offset22 = offset12 + nextRow;
        const fraction11 = cellFractions[offset11 >> 2];
        const fraction12 = cellFractions[offset12 >> 2];
        const fraction21 = cellFractions[offset21 >> 2];
        const fraction22 = cellFractions[offset22 >> 2];
        // A coarse cell covers 4 cells.
        const weight11 =
          fraction11 / (4 * sumCorner(blockFractions, blockIndex, left, up));
        const weight12 =
          fraction12 / (4 * sumCorner(blockFractions, blockIndex, right, up));
        const weight21 =
          fraction21 / (4 * sumCorner(blockFractions, blockIndex, left, down));
        const weight22 =
          fraction22 / (4 * sumCorner(blockFractions, blockIndex, right, down));

        // This is `sumCorner` for each channel, with the array reads shared among the corners.
        const leftStep = 4 * left;
        const rightStep = 4 * right;
        let center = 4 * blockIndex;
        for (const end = center + 4; center < end; center++) {
          const above = center + 4 * up;
          const below = center + 4 * down;
          const aboveCenter = 3 * hazeValues[above];
          const middleCenter = 3 * hazeValues[center];
          const belowCenter = 3 * hazeValues[below];
          const middleLeft = 3 * (middleCenter + hazeValues[center + leftStep]);
          const middleRight =
            3 * (middleCenter + hazeValues[center + rightStep]);
          output[offset22] =
            (1 - fraction22) * values[offset22] +
            weight22 *
              (middleRight + belowCenter + hazeValues[below + rightStep]);
          output[offset21] =
            (1 - fraction21) * values[offset21] +
            weight21 *
              (middleLeft + belowCenter + hazeValues[below + leftStep]);
          output[offset12] =
            (1 - fraction12) * values[offset12] +
            weight12 *
              (middleRight + aboveCenter + hazeValues[above + rightStep]);
          output[offset11] =
            (1 - fraction11) * values[offset11] +
            weight11 *
              (middleLeft + aboveCenter + hazeValues[above + leftStep]);
          offset11++;
          offset12++;
          offset21++;
          offset22++;
        }
      }
    }
  }
  return density;
}

/**
 * The third stage: removes sampling noise and keeps edges. It works down a pyramid of ever finer
 * grids. Each level keeps the samples that show structure and takes the rest from the coarser
 * level, so the blur is as wide as an area is smooth, and vanishes as samples accumulate.
 * @param {import('../grid').Grid} sums The summed colors and the counts of independent samples.
 * @param {import('../grid').Grid} coarseDensity The density of the same area, after one or more
 *   calls of `downsampleGrid`.
 * @param {Partial<import('./split-density').DensityOptions>} options `countScale` is required.
 * @returns {import('../grid').Grid} The expected value of `sums`.
 */
export function estimateDensity(
  sums,
  coarseDensity,
  {countScale, level = 0, startRow = 0, endRow = sums.height},
) {
  const isNextLevel =
    2 * coarseDensity.width >= sums.width &&
    2 * coarseDensity.height >= sums.height;
  const nextDensity = isNextLevel
    ? coarseDensity
    : estimateDensity(downsampleGrid(sums), coarseDensity, {
        countScale,
        level: level + 1,
        startRow: Math.floor(startRow / 2) - 2,
        endRow: Math.ceil(endRow / 2) + 2,
      });
  return refineDensity(sums, nextDensity, {
    countScale,
    level,
    startRow,
    endRow,
  });
}
