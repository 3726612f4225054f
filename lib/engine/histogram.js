import {getBloomGridSize} from './bloom';
import {addExposurePlot, createExposureGrid} from './exposure';
import {createProjectColorTable} from './palette';

/**
 * A cell stops at this many hits, above which its color sums would overflow. Such a cell is far
 * beyond the peak of the tone curve.
 */
const MAX_HIT_COUNT = 2 ** 24;

/**
 * A horizontal strip of an image. It holds fewer than 2²⁴ pixels.
 * @typedef {import('./camera').Size & {startRow: number, endRow: number}} Band `endRow` is exclusive.
 */

/**
 * The samples of a band. Every total is an exact integer, so the order of the batches does not
 * matter.
 * @typedef {object} Histogram
 * @property {import('../project/types').Project} project
 * @property {Band} band
 * @property {import('./sampling/stream').Attractor} attractor
 * @property {import('./grid').Grid} sums The summed color, from 0 to 255, and the count of each pixel.
 * @property {number} sampleCount The samples taken, inside the band or not.
 * @property {number} hitCount The samples inside the band.
 * @property {import('./exposure').ExposureGrid} exposureGrid
 * @property {import('./grid').Grid} bloomSums Like `sums`, for a small image of the whole frame.
 * @property {number} bloomSampleCount
 * @property {Uint8Array[]} channelTables The red, green and blue of each palette index.
 */

/**
 * @param {import('./camera').Size & Partial<Band>} size
 * @returns {Band} Its rows default to the whole image.
 */
export function createBand({
  width,
  height,
  viewport,
  startRow = 0,
  endRow = height,
}) {
  return {width, height, viewport, startRow, endRow};
}

function createSums({width, height}, buffer) {
  const length = 4 * width * height;
  const values =
    buffer?.byteLength >= length * Uint32Array.BYTES_PER_ELEMENT
      ? new Uint32Array(buffer, 0, length).fill(0)
      : new Uint32Array(length);
  return {width, height, values};
}

/**
 * @param {Pick<Histogram, 'project' | 'band' | 'attractor'>} fields
 * @param {ArrayBuffer} [buffer] The memory of discarded `sums`, which is reused if it suffices.
 * @returns {Histogram}
 */
export function createHistogram({project, band, attractor}, buffer) {
  const colors = createProjectColorTable(project);
  return {
    project,
    band,
    attractor,
    sums: createSums(
      {width: band.width, height: band.endRow - band.startRow},
      buffer,
    ),
    sampleCount: 0,
    hitCount: 0,
    exposureGrid: createExposureGrid(),
    bloomSums: createSums(getBloomGridSize(band)),
    bloomSampleCount: 0,
    channelTables: ['r', 'g', 'b'].map(
      (channel) => new Uint8Array(colors.map((color) => color[channel])),
    ),
  };
}

function addRecords({values}, records, [reds, greens, blues]) {
  const recordCount = records.length;
  const maxHitCount = MAX_HIT_COUNT;
  for (let index = 0; index < recordCount; index++) {
    const record = records[index];
    const offset = 4 * (record >>> 8);
    const count = values[offset + 3];
    if (count < maxHitCount) {
      const paletteIndex = record & 0xff;
      values[offset] += reds[paletteIndex];
      values[offset + 1] += greens[paletteIndex];
      values[offset + 2] += blues[paletteIndex];
      values[offset + 3] = count + 1;
    }
  }
}

/**
 * The second stage: accumulates `batch`.
 * @param {Histogram} histogram
 * @param {import('./sampling/sample-batch').SampleBatch} batch Sampled for the histogram's band.
 */
export function addBatch(histogram, {image, exposure, bloom}) {
  addRecords(histogram.sums, image.records, histogram.channelTables);
  histogram.sampleCount += image.sampleCount;
  histogram.hitCount += image.records.length;
  addExposurePlot(histogram.exposureGrid, exposure);
  addRecords(histogram.bloomSums, bloom.records, histogram.channelTables);
  histogram.bloomSampleCount += bloom.sampleCount;
}
