import {downsampleGrid, getRows} from '../grid';
import {measureEvenness} from './evenness';
import {extractHaze} from './extract-haze';
import {computeHazeFractions, getLevelSettings} from './haze-fractions';
import {replaceHaze} from './replace-haze';
import {computeStructureScores} from './structure-scores';

/** The rows on each side of a cell that `refineDensity` reads. */
const ROW_RADIUS = 5;

/** `coarse` is the density of `sums`, with one cell for each 2 × 2 block. */
function refineDensity(sums, coarse, settings) {
  const scores = computeStructureScores(sums);
  const evenness = measureEvenness(coarse);
  const fractions = computeHazeFractions(sums, {...settings, scores, evenness});
  const haze = extractHaze(sums, coarse, {fractions, evenness});
  return replaceHaze(sums, fractions, haze);
}

/**
 * The third stage: removes sampling noise and keeps edges. It works down a pyramid of ever finer
 * grids. Each level keeps the samples that show structure and takes the rest from the coarser
 * level, so the blur is as wide as an area is smooth, and vanishes as samples accumulate.
 * @param {import('../grid').Grid} sums The summed colors and the counts of independent samples.
 * @param {import('../grid').Grid} coarseDensity The density of the same area, after one or more
 *   calls of `downsampleGrid`.
 * @param {object} options
 * @param {number} options.countScale That of the exposure, for the cells of level 0.
 * @param {number} [options.level] That of `sums` in the pyramid. The output's resolution is level 0.
 * @param {number} [options.startRow]
 * @param {number} [options.endRow] Exclusive. It can exceed the height.
 * @returns {import('../grid').Grid} The expected value of the selected rows of `sums`.
 */
export function estimateDensity(
  sums,
  coarseDensity,
  {countScale, level = 0, startRow = 0, endRow = sums.height},
) {
  const coarseStartRow = Math.max(0, Math.floor((startRow - ROW_RADIUS) / 2));
  const coarseEndRow = Math.ceil((endRow + ROW_RADIUS) / 2);
  const isNextLevel =
    2 * coarseDensity.width >= sums.width &&
    2 * coarseDensity.height >= sums.height;
  const nextDensity = isNextLevel
    ? getRows(coarseDensity, coarseStartRow, coarseEndRow)
    : estimateDensity(downsampleGrid(sums), coarseDensity, {
        countScale,
        level: level + 1,
        startRow: coarseStartRow,
        endRow: coarseEndRow,
      });
  const firstRow = 2 * coarseStartRow;
  const density = refineDensity(
    getRows(sums, firstRow, 2 * coarseEndRow),
    nextDensity,
    getLevelSettings(countScale, level),
  );
  return getRows(density, startRow - firstRow, endRow - firstRow);
}
