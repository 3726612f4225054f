import {createGrid, downsampleGrid} from '../grid';
import {MIN_COARSE_COUNT, splitDensity} from './split-density';

/** From this detail fraction on, a cell is an edge or, if it is empty, a gap. */
const SHARP_FRACTION = 0.72;

/** The haze of its neighbors fades out of a cell on an edge, and never fills a gap. */
function getHazeWeight(count, detailFraction) {
  if (detailFraction > SHARP_FRACTION) {
    return count > 0 ? (1 - detailFraction) / (1 - SHARP_FRACTION) : 0;
  }
  return count > 0 ? 1 : 1 - detailFraction / SHARP_FRACTION;
}

/** Returns the detail of `sums` plus the bilinear interpolation of its haze. */
function refineDensity(sums, coarse, options) {
  const {startRow, endRow} = options;
  const {detailFractions, haze} = splitDensity(sums, coarse, {
    ...options,
    startRow: startRow - 1,
    endRow: endRow + 1,
  });
  const {width, height, values} = sums;
  const {values: coarseValues} = coarse;
  const {values: hazeValues} = haze;
  const density = createGrid(sums);
  const output = density.values;
  const hazeRowLength = 4 * haze.width;
  for (
    let row = Math.max(0, startRow & ~1);
    row < Math.min(endRow, height);
    row += 2
  ) {
    const up = row > 0 ? -hazeRowLength : 0;
    const down = row + 2 < height ? hazeRowLength : 0;
    const nextRow = row + 1 < height ? 4 * width : 0;
    for (let column = 0; column < width; column += 2) {
      let center = (hazeRowLength * row) / 2 + 2 * column;
      if (coarseValues[center + 3] >= MIN_COARSE_COUNT) {
        const left = column > 0 ? -4 : 0;
        const right = column + 2 < width ? 4 : 0;
        // At the edge of an odd-sized grid, some of the four cells coincide, and the last write wins.
        let offset11 = 4 * (width * row + column);
        let offset12 = column + 1 < width ? offset11 + 4 : offset11;
        let offset21 = offset11 + nextRow;
        let offset22 = offset12 + nextRow;
        const fraction11 = detailFractions[offset11 >> 2];
        const fraction12 = detailFractions[offset12 >> 2];
        const fraction21 = detailFractions[offset21 >> 2];
        const fraction22 = detailFractions[offset22 >> 2];
        const hazeWeight11 = getHazeWeight(values[offset11 + 3], fraction11);
        const hazeWeight12 = getHazeWeight(values[offset12 + 3], fraction12);
        const hazeWeight21 = getHazeWeight(values[offset21 + 3], fraction21);
        const hazeWeight22 = getHazeWeight(values[offset22 + 3], fraction22);
        // A cell that takes less haze keeps more of its own samples.
        const ownWeight11 = 1 - (1 - fraction11) * hazeWeight11;
        const ownWeight12 = 1 - (1 - fraction12) * hazeWeight12;
        const ownWeight21 = 1 - (1 - fraction21) * hazeWeight21;
        const ownWeight22 = 1 - (1 - fraction22) * hazeWeight22;
        for (const end = center + 4; center < end; center++) {
          const above = center + up;
          const below = center + down;
          const aboveCenter = 3 * hazeValues[above];
          const middleCenter = 3 * hazeValues[center];
          const belowCenter = 3 * hazeValues[below];
          const middleLeft = 3 * (middleCenter + hazeValues[center + left]);
          const middleRight = 3 * (middleCenter + hazeValues[center + right]);
          // The weights (1, 3) on both axes sum to 16, and a coarse cell covers 4 cells.
          output[offset22] =
            ownWeight22 * values[offset22] +
            (hazeWeight22 *
              (middleRight + belowCenter + hazeValues[below + right])) /
              64;
          output[offset21] =
            ownWeight21 * values[offset21] +
            (hazeWeight21 *
              (middleLeft + belowCenter + hazeValues[below + left])) /
              64;
          output[offset12] =
            ownWeight12 * values[offset12] +
            (hazeWeight12 *
              (middleRight + aboveCenter + hazeValues[above + right])) /
              64;
          output[offset11] =
            ownWeight11 * values[offset11] +
            (hazeWeight11 *
              (middleLeft + aboveCenter + hazeValues[above + left])) /
              64;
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
