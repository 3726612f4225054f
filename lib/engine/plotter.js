import {composeAffines} from '../math/affine';
import {createViewAffine} from './camera';

/**
 * A horizontal strip of an image. It holds fewer than 2²⁴ pixels.
 * @typedef {object} Band
 * @property {number} width Of the image.
 * @property {number} height Of the image.
 * @property {import('./camera').Viewport} [viewport]
 * @property {number} startRow
 * @property {number} endRow Exclusive.
 */

/**
 * @param {import('./camera').Size} size
 * @returns {Band} The band that covers the whole image.
 */
export function createFullBand({width, height, viewport}) {
  return {width, height, viewport, startRow: 0, endRow: height};
}

/** Appends a record for each sample inside `band`, and returns the new record count. */
function writeRecords(samples, start, end, affine, band, records, recordCount) {
  const {x: samplesX, y: samplesY, color: samplesColor} = samples;
  const {a, b, c, d, e, f} = affine;
  const {width, startRow, endRow} = band;
  let recordIndex = recordCount;
  for (let index = start; index < end; index++) {
    const x = samplesX[index];
    const y = samplesY[index];
    const row = d * x + e * y + f;
    if (row >= startRow && row < endRow) {
      const column = a * x + b * y + c;
      const color = samplesColor[index];
      if (column >= 0 && column < width && color > 0) {
        // Without its own truncation, `column` could round up to the next pixel in the sum.
        const pixelIndex = ((row | 0) - startRow) * width + (column | 0);
        records[recordIndex++] = (pixelIndex << 8) | color;
      }
    }
  }
  return recordIndex;
}

/**
 * Creates a buffer that turns samples into records. A record holds the pixel's index within the
 * band in its upper 24 bits, and the palette index in its lower 8.
 * @param {object} options
 * @param {import('./camera').Camera} options.camera
 * @param {Band} options.band
 * @param {import('../math/affine').Affine[]} options.copyAffines From the sampler.
 * @param {Int32Array} options.records Scratch memory for the largest number of records.
 * @returns {{plotSamples: import('./sampler').SampleVisitor, getSampleCount: () => number,
 *   getRecordCount: () => number, getRecords: () => Int32Array}}
 */
export function createPlotter({camera, band, copyAffines, records}) {
  const viewAffine = createViewAffine(camera, band);
  const affines = copyAffines.map((affine) =>
    composeAffines(viewAffine, affine),
  );
  let recordCount = 0;
  let sampleCount = 0;
  return {
    plotSamples(samples, start, end, copyIndex) {
      sampleCount += end - start;
      recordCount = writeRecords(
        samples,
        start,
        end,
        affines[copyIndex],
        band,
        records,
        recordCount,
      );
    },
    getSampleCount: () => sampleCount,
    getRecordCount: () => recordCount,
    getRecords: () => records.slice(0, recordCount),
  };
}
