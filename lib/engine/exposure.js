import {getCentralSquare} from './camera';

/** Cells along each side of the grid that covers the image's central square. */
export const DENSITY_GRID_SIZE = 128;

/** Hits after which the grid's maximum is stable, so that further samples need not be counted. */
export const DENSITY_HIT_QUOTA = 2 ** 21;

/** Counts are expressed as if the central square held this many samples for each pixel. */
export const REFERENCE_DENSITY = 8;

/** A typical `maxCount`, for a picture that lies wholly outside the central square. */
const DEFAULT_MAX_COUNT = 256;

/** A dot can straddle the corner of four cells. */
const MAX_DOT_CELL_COUNT = 4;

/**
 * @typedef {object} DensityGrid
 * @property {Uint32Array} cells Hits of each cell.
 * @property {number} hitCount Sum of `cells`.
 * @property {number} sampleCount Samples that were tested against the grid.
 */

/**
 * What the tone mapper needs to make brightness independent of size and pass count.
 * @typedef {object} Exposure
 * @property {number} countScale Converts a pixel's samples to the reference density.
 * @property {number} maxCount The densest cell, at the reference density.
 * @property {'normal' | 'empty' | 'collapsed'} coverage `collapsed` means a single dot.
 */

/** @returns {DensityGrid} */
export function createDensityGrid() {
  return {
    cells: new Uint32Array(DENSITY_GRID_SIZE ** 2),
    hitCount: 0,
    sampleCount: 0,
  };
}

/**
 * @param {DensityGrid} grid
 * @param {import('./sample-batch').SampleBatch} batch
 */
export function addDensityRecords(grid, {densityRecords, densitySampleCount}) {
  const {cells} = grid;
  const recordCount = densityRecords.length;
  for (let index = 0; index < recordCount; index++) {
    cells[densityRecords[index] >>> 8]++;
  }
  grid.hitCount += recordCount;
  grid.sampleCount += densitySampleCount;
}

function summarizeCells(cells) {
  const cellCount = cells.length;
  let maxCellHitCount = 0;
  let litCellCount = 0;
  for (let index = 0; index < cellCount; index++) {
    const hitCount = cells[index];
    if (hitCount > 0) {
      litCellCount++;
      if (hitCount > maxCellHitCount) {
        maxCellHitCount = hitCount;
      }
    }
  }
  return {maxCellHitCount, litCellCount};
}

/**
 * @param {import('./histogram').Histogram} histogram
 * @returns {Exposure} Its `countScale` and `maxCount` are equal for all bands of an image.
 */
export function measureExposure({band, densityGrid, sampleCount, recordCount}) {
  const referenceHitCount =
    REFERENCE_DENSITY * getCentralSquare(band).side ** 2;
  if (densityGrid.hitCount === 0) {
    return {
      countScale: referenceHitCount / Math.max(1, sampleCount),
      maxCount: DEFAULT_MAX_COUNT,
      coverage: recordCount === 0 ? 'empty' : 'normal',
    };
  }
  const {maxCellHitCount, litCellCount} = summarizeCells(densityGrid.cells);
  const hitCount =
    (sampleCount * densityGrid.hitCount) / densityGrid.sampleCount;
  const meanCellHitCount = densityGrid.hitCount / densityGrid.cells.length;
  const isCollapsed =
    litCellCount <= MAX_DOT_CELL_COUNT && hitCount > recordCount / 2;
  return {
    countScale: referenceHitCount / hitCount,
    maxCount: (REFERENCE_DENSITY * maxCellHitCount) / meanCellHitCount,
    coverage: isCollapsed ? 'collapsed' : 'normal',
  };
}
