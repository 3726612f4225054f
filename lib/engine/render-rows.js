import {computeBloom} from './bloom';
import {getViewportRectangle} from './camera';
import {readColorSums} from './color-sums';
import {measureCoverage} from './coverage';
import {estimateDensity} from './density/estimate-density';
import {measureExposure} from './exposure';
import {finishPixels} from './finishing';
import {downsampleGrid, getRows} from './grid';
import {toneMapGrid} from './tone-mapping';

/**
 * A cell of level i covers 2ⁱ × 2ⁱ pixels. The levels from this one up are estimated once for the
 * whole band, and the finer ones for a few rows at a time.
 */
const FIRST_SHARED_LEVEL = 2;
const COARSEST_LEVEL = 6;

/** The rows on each side of a pixel that the finer levels and the anti-aliasing read. */
const ROW_MARGIN = 16;

/**
 * The density estimation leaves no seam if each band of an image starts at a multiple of
 * `BAND_ALIGNMENT`, and includes `BAND_MARGIN` rows on each side of those that are read.
 */
export const BAND_ALIGNMENT = 2 ** COARSEST_LEVEL;
export const BAND_MARGIN = 2 * BAND_ALIGNMENT;

/**
 * What all rows of a histogram share, whatever the tone.
 * @typedef {object} HistogramSummary
 * @property {number} sampleCount The histogram's samples when it was summarized.
 * @property {import('./exposure').Exposure} exposure
 * @property {import('./grid').Grid[]} densities The density of each level, from
 *   `FIRST_SHARED_LEVEL` on.
 * @property {ReturnType<typeof measureCoverage>} status
 */

/**
 * All that `renderRows` needs, so that any worker can run it.
 * @typedef {object} RowSource
 * @property {import('./grid').Grid | null} sums The rows and their margins, at the output's level.
 * @property {import('./grid').Grid} coarseDensity The same area, at the nearest shared level.
 * @property {number} marginRowCount The rows of the output's level before the first selected one.
 * @property {import('./histogram').Band} band The selected rows of the reduced image.
 * @property {import('./tone').Tone} tone
 * @property {import('./bloom').Bloom | null} bloom
 */

/** A view would take the whole of its buffer along to another worker. */
function copyRows(grid, startRow, endRow) {
  const rows = getRows(grid, startRow, endRow);
  return {...rows, values: rows.values.slice()};
}

/** Returns the densities of the levels from `level` up. `sums` are at `level`. */
function estimateLevels(sums, level, countScale) {
  if (level === COARSEST_LEVEL) {
    return [sums];
  }
  const coarser = estimateLevels(downsampleGrid(sums), level + 1, countScale);
  return [estimateDensity(sums, coarser[0], {countScale, level}), ...coarser];
}

/**
 * @param {import('./histogram').Histogram} histogram
 * @returns {HistogramSummary}
 */
export function summarizeHistogram(histogram) {
  const {imageSums} = histogram;
  const exposure = measureExposure(histogram);
  return {
    sampleCount: imageSums.sampleCount,
    exposure,
    densities: estimateLevels(
      readColorSums(imageSums, 0, imageSums.height, 2 ** FIRST_SHARED_LEVEL),
      FIRST_SHARED_LEVEL,
      exposure.countScale,
    ),
    status: measureCoverage(histogram),
  };
}

/**
 * @param {import('./histogram').Histogram} histogram
 * @param {HistogramSummary} summary It can be older than `histogram` for a `reduction` of 4 or more.
 * @param {import('./tone').ToneSettings} toneSettings
 * @param {object} [options]
 * @param {number} [options.maxCount] Replaces the measured one.
 * @param {1 | 2} [options.bloomReduction] With 2, the bloom is softer and has a quarter of the cells.
 * @returns {(rows: {startRow: number, endRow: number, reduction?: number}) => RowSource} Takes rows
 *   of the full-size image. `reduction` is a power of two up to 32 that divides `startRow`.
 */
export function createRowExtractor(
  histogram,
  summary,
  toneSettings,
  {maxCount = summary.exposure.maxCount, bloomReduction = 1} = {},
) {
  const {band, imageSums} = histogram;
  const tone = {...toneSettings, ...summary.exposure, maxCount};
  const bloom =
    tone.bloom > 0
      ? computeBloom(histogram, tone, summary.sampleCount, bloomReduction)
      : null;

  return ({startRow, endRow, reduction = 1}) => {
    const level = Math.log2(reduction);
    const coarseLevel = Math.max(level, FIRST_SHARED_LEVEL);
    const cellSize = 2 ** coarseLevel;
    const margin = Math.max(ROW_MARGIN, cellSize);
    const startCell = Math.max(
      0,
      Math.floor((startRow - band.startRow - margin) / cellSize),
    );
    const endCell = Math.ceil((endRow - band.startRow + margin) / cellSize);
    const reduceLength = (length) => Math.ceil(length / reduction);
    return {
      sums:
        level < coarseLevel
          ? readColorSums(
              imageSums,
              cellSize * startCell,
              cellSize * endCell,
              reduction,
            )
          : null,
      coarseDensity: copyRows(
        summary.densities[coarseLevel - FIRST_SHARED_LEVEL],
        startCell,
        endCell,
      ),
      marginRowCount:
        (startRow - band.startRow - cellSize * startCell) / reduction,
      band: {
        width: reduceLength(band.width),
        height: reduceLength(band.height),
        viewport: band.viewport,
        startRow: startRow / reduction,
        endRow: reduceLength(endRow),
      },
      tone: {...tone, countScale: tone.countScale / reduction ** 2},
      bloom,
    };
  };
}

/**
 * Runs the last three stages: estimates the density, tone maps it and finishes it.
 * @param {RowSource} source
 * @returns {Uint8ClampedArray} RGBA with straight alpha.
 */
export function renderRows(source) {
  const {sums, coarseDensity, marginRowCount, band, tone} = source;
  const rowCount = band.endRow - band.startRow;
  // The anti-aliasing reads one row on each side.
  const startRow = Math.max(0, marginRowCount - 1);
  const endRow = marginRowCount + rowCount + 1;
  const density = sums
    ? estimateDensity(sums, coarseDensity, {
        countScale: tone.countScale,
        startRow,
        endRow,
      })
    : getRows(coarseDensity, startRow, endRow);
  const firstRow = marginRowCount - startRow;
  const viewport = getViewportRectangle(band);
  const colors = toneMapGrid(density, tone, {
    ...viewport,
    y: viewport.y - band.startRow + firstRow,
  });
  return finishPixels(getRows(colors, firstRow, firstRow + rowCount), source);
}
