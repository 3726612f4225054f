import {composeAffines} from '../../math/affine';

/**
 * A grid that samples are plotted into. It has fewer than 2²⁴ cells.
 * @typedef {object} PlotTarget
 * @property {number} width
 * @property {number} height
 * @property {import('../../math/affine').Affine} affine Maps world coordinates to cells.
 */

/**
 * @typedef {object} Plot
 * @property {Int32Array} records One for each sample inside the target: the cell index in the upper
 *   24 bits, and the palette index in the lower 8.
 * @property {number} sampleCount All samples, inside the target or not.
 */

/**
 * Appends a record for each of `samples` that is inside `target`.
 * @param {import('./sampler').Samples} samples
 * @param {PlotTarget} target
 * @param {Int32Array} records
 * @param {number} recordCount The number of records that are already written.
 * @returns {number} The new number of records.
 */
export function plotSamples(samples, target, records, recordCount) {
  const {points, color, isHidden, start, stride} = samples;
  const {length} = color;
  const {x: pointsX, y: pointsY} = points;
  const {a, b, c, d, e, f} = composeAffines(target.affine, samples.affine);
  const {width, height} = target;
  let recordIndex = recordCount;
  for (let index = start; index < length; index += stride) {
    const x = pointsX[index];
    const y = pointsY[index];
    const row = d * x + e * y + f;
    if (row >= 0 && row < height) {
      const column = a * x + b * y + c;
      if (column >= 0 && column < width && isHidden[index] === 0) {
        // Without its own truncation, `column` could round up to the next cell in the sum.
        const cellIndex = (row | 0) * width + (column | 0);
        records[recordIndex++] = (cellIndex << 8) | color[index];
      }
    }
  }
  return recordIndex;
}
