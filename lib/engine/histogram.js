import {addDensityRecords, createDensityGrid} from './exposure';
import {createColorTable} from './palette';

/** A packed double holds `high · FIELD_SCALE + low`. */
export const FIELD_SCALE = 2 ** 26;

/** A pixel spills at this count, before a channel sum can exceed its 26 bits. */
const SPILL_COUNT = 2 ** 18;

/** The bit above green. It marks a spilled pixel, so that no other is looked up in `spills`. */
export const SPILL_FLAG = 2 ** 52;

/**
 * The count and the summed color of each pixel of a band. Every sum is an exact integer, so the
 * order of the batches does not matter.
 * @typedef {object} Histogram
 * @property {import('./plotter').Band} band
 * @property {Float64Array} sums Two packed doubles for each pixel: (count, red), (green, blue).
 *   Packing halves the memory and the array accesses of four separate sums.
 * @property {Map<number, PixelSums>} spills What was removed from `sums`, by index into `sums`.
 * @property {Float64Array} countRedTable What one hit adds to (count, red), by palette index.
 * @property {Float64Array} greenBlueTable What one hit adds to (green, blue).
 * @property {import('./exposure').DensityGrid} densityGrid
 * @property {number} sampleCount Samples taken, inside the band or not.
 * @property {number} recordCount Samples inside the band.
 */

/** @typedef {{count: number, red: number, green: number, blue: number}} PixelSums */

const ZERO_SUMS = {count: 0, red: 0, green: 0, blue: 0};

/**
 * @param {import('./plotter').Band} band
 * @param {import('../project/types').Palette} palette
 * @param {Histogram} [previous] A discarded histogram, whose memory is reused if it suffices.
 * @returns {Histogram}
 */
export function createHistogram(band, palette, previous) {
  const length = 2 * band.width * (band.endRow - band.startRow);
  const colors = createColorTable(palette.stops);
  return {
    band,
    sums:
      previous?.sums.length >= length
        ? previous.sums.fill(0, 0, length)
        : new Float64Array(length),
    spills: new Map(),
    countRedTable: new Float64Array(colors.map(({r}) => FIELD_SCALE + r)),
    greenBlueTable: new Float64Array(
      colors.map(({g, b}) => g * FIELD_SCALE + b),
    ),
    densityGrid: createDensityGrid(),
    sampleCount: 0,
    recordCount: 0,
  };
}

/**
 * @param {Histogram} histogram
 * @param {number} sumIndex Twice the pixel's index within the band.
 * @returns {PixelSums} The totals, including what was spilled.
 */
export function readPixelSums({sums, spills}, sumIndex) {
  const spill = spills.get(sumIndex) ?? ZERO_SUMS;
  const countRed = sums[sumIndex];
  const greenBlue = sums[sumIndex + 1] % SPILL_FLAG;
  return {
    count: spill.count + Math.floor(countRed / FIELD_SCALE),
    red: spill.red + (countRed % FIELD_SCALE),
    green: spill.green + Math.floor(greenBlue / FIELD_SCALE),
    blue: spill.blue + (greenBlue % FIELD_SCALE),
  };
}

function spillPixel(histogram, sumIndex) {
  histogram.spills.set(sumIndex, readPixelSums(histogram, sumIndex));
  histogram.sums[sumIndex] = 0;
  histogram.sums[sumIndex + 1] = SPILL_FLAG;
}

function addRecords(histogram, records) {
  const {sums, countRedTable, greenBlueTable} = histogram;
  const recordCount = records.length;
  const spillThreshold = SPILL_COUNT * FIELD_SCALE;
  for (let index = 0; index < recordCount; index++) {
    const record = records[index];
    const sumIndex = (record >>> 8) * 2;
    const paletteIndex = record & 0xff;
    const countRed = sums[sumIndex] + countRedTable[paletteIndex];
    sums[sumIndex] = countRed;
    sums[sumIndex + 1] += greenBlueTable[paletteIndex];
    if (countRed >= spillThreshold) {
      spillPixel(histogram, sumIndex);
    }
  }
}

/**
 * @param {Histogram} histogram
 * @param {import('./sample-batch').SampleBatch} batch Sampled for the histogram's band.
 */
export function addBatch(histogram, batch) {
  addRecords(histogram, batch.records);
  addDensityRecords(histogram.densityGrid, batch);
  histogram.sampleCount += batch.sampleCount;
  histogram.recordCount += batch.records.length;
}
