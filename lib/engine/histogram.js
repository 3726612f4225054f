import {addDensityRecords, createDensityGrid} from './exposure';
import {createColorTable} from './palette';

/**
 * A word is one double that packs a count and three 15-bit color sums:
 * `count · COUNT_UNIT + red · RED_UNIT + green · GREEN_UNIT + blue`. A hit is then one addition to
 * 8 bytes, which matters because nearly every hit is a cache miss.
 */
const COUNT_UNIT = 2 ** 45;
const RED_UNIT = 2 ** 30;
const GREEN_UNIT = 2 ** 15;
const FIELD_MASK = GREEN_UNIT - 1;

/**
 * One unit of a level equals this many units of the level below. A word carries when its count
 * exceeds this, before its sums can overflow. It keeps a count of 1, so a word of 0 never carried.
 */
const LEVEL_BASE = 127;

const CARRY_THRESHOLD = (LEVEL_BASE + 1) * COUNT_UNIT;

/**
 * The count and the summed color of each pixel of a band. Every total is an exact integer, so the
 * order of the batches does not matter.
 * @typedef {object} Histogram
 * @property {import('./plotter').Band} band
 * @property {Float64Array[]} levels One word for each pixel. A level is added when first needed.
 * @property {Float64Array} hitWords What one hit adds, by palette index.
 * @property {import('./exposure').DensityGrid} densityGrid
 * @property {number} sampleCount Samples taken, inside the band or not.
 * @property {number} recordCount Samples inside the band.
 */

/**
 * @param {import('./plotter').Band} band
 * @param {import('../project/types').Palette} palette
 * @param {Histogram} [previous] A discarded histogram, whose memory is reused if it suffices.
 * @returns {Histogram}
 */
export function createHistogram(band, palette, previous) {
  const pixelCount = band.width * (band.endRow - band.startRow);
  const previousWords = previous?.levels[0];
  const hitWords = createColorTable(palette.stops).map(
    ({r, g, b}) => COUNT_UNIT + r * RED_UNIT + g * GREEN_UNIT + b,
  );
  return {
    band,
    levels: [
      previousWords?.length >= pixelCount
        ? previousWords.fill(0)
        : new Float64Array(pixelCount),
    ],
    hitWords: new Float64Array(hitWords),
    densityGrid: createDensityGrid(),
    sampleCount: 0,
    recordCount: 0,
  };
}

/** Returns the quotient by `LEVEL_BASE` of the color field at `unit`, in the same field. */
function divideField(word, unit) {
  const sum = (word / unit) & FIELD_MASK;
  return ((sum / LEVEL_BASE) | 0) * unit;
}

/** Moves the quotients of the word's fields by `LEVEL_BASE` up one level, and keeps the remainders. */
function carryWord(levels, levelIndex, pixelIndex) {
  const words = levels[levelIndex];
  const word = words[pixelIndex];
  const carry =
    COUNT_UNIT +
    divideField(word, RED_UNIT) +
    divideField(word, GREEN_UNIT) +
    divideField(word, 1);
  words[pixelIndex] = word - carry * LEVEL_BASE;

  levels[levelIndex + 1] ??= new Float64Array(words.length);
  levels[levelIndex + 1][pixelIndex] += carry;
  if (levels[levelIndex + 1][pixelIndex] >= CARRY_THRESHOLD) {
    carryWord(levels, levelIndex + 1, pixelIndex);
  }
}

/**
 * Adds the records from `start` on, and returns the index of the first whose word must carry. The
 * loop holds no call, so that the processor can overlap more of its cache misses.
 */
function addRecordsUntilCarry(words, hitWords, records, start) {
  const recordCount = records.length;
  const carryThreshold = CARRY_THRESHOLD;
  for (let index = start; index < recordCount; index++) {
    const record = records[index];
    const pixelIndex = record >>> 8;
    const word = words[pixelIndex] + hitWords[record & 0xff];
    words[pixelIndex] = word;
    if (word >= carryThreshold) {
      return index;
    }
  }
  return recordCount;
}

function addRecords({levels, hitWords}, records) {
  let index = addRecordsUntilCarry(levels[0], hitWords, records, 0);
  while (index < records.length) {
    carryWord(levels, 0, records[index] >>> 8);
    index = addRecordsUntilCarry(levels[0], hitWords, records, index + 1);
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

/**
 * Unpacks a pixel's totals into `sums`. The caller reuses that object, because allocating one for
 * each pixel is slow on Hermes.
 * @param {Histogram['levels']} levels
 * @param {number} pixelIndex Within the band.
 * @param {object} [sums]
 * @returns {{count: number, red: number, green: number, blue: number}} `sums`.
 */
export function readPixelSums(levels, pixelIndex, sums = {}) {
  let count = 0;
  let red = 0;
  let green = 0;
  let blue = 0;
  let scale = 1;
  let word = levels[0][pixelIndex];
  for (let levelIndex = 1; word > 0; levelIndex++) {
    count += scale * ((word / COUNT_UNIT) | 0);
    red += scale * ((word / RED_UNIT) & FIELD_MASK);
    green += scale * ((word / GREEN_UNIT) & FIELD_MASK);
    blue += scale * (word & FIELD_MASK);
    scale *= LEVEL_BASE;
    word = levelIndex < levels.length ? levels[levelIndex][pixelIndex] : 0;
  }
  sums.count = count;
  sums.red = red;
  sums.green = green;
  sums.blue = blue;
  return sums;
}
