import {createGrid} from '../grid';

/**
 * The haze of an uneven area is divided by up to 1 + this. The tone curve is concave, so samples
 * that are spread over unresolved structure would look too bright.
 */
const ATTENUATION = 0.45;

/** A block with a smaller count holds no visible haze. */
const MIN_BLOCK_COUNT = 1e-4;

/**
 * The part of a density that is haze, with one cell for each 2 × 2 block.
 * @typedef {import('../grid').Grid & {areas: Float32Array}} Haze `areas` holds the sum of the haze
 *   fractions of each block, so a count divided by its area is the density of the haze.
 */

/**
 * @param {import('../grid').Grid} sums
 * @param {import('../grid').Grid} coarse The density of `sums`, with one cell for each block.
 * @param {{fractions: Float32Array, evenness: Float32Array}} options The haze fraction of each cell
 *   of `sums`, and the evenness of each block.
 * @returns {Haze} `coarse`, times the fraction of each block's samples that is haze.
 */
export function extractHaze(sums, coarse, {fractions, evenness}) {
  const {width, height, values} = sums;
  const {values: coarseValues} = coarse;
  const haze = createGrid(coarse);
  const output = haze.values;
  const areas = new Float32Array(evenness.length).fill(4);
  // As in `downsampleGrid`, the last block of an odd side overlaps the one before it.
  const lastColumn = Math.max(0, width - 2);
  const columnStep = width > 1 ? 1 : 0;
  const rowStep = height > 1 ? width : 0;
  for (let row = 0, blockIndex = 0; row < height; row += 2) {
    const rowStart = rowStep * Math.min(row, height - 2);
    for (let column = 0; column < width; column += 2, blockIndex++) {
      const offset = 4 * blockIndex;
      if (coarseValues[offset + 3] >= MIN_BLOCK_COUNT) {
        const top = rowStart + (column < lastColumn ? column : lastColumn);
        const bottom = top + rowStep;
        const f0 = fractions[top];
        const f1 = fractions[top + columnStep];
        const f2 = fractions[bottom];
        const f3 = fractions[bottom + columnStep];
        const n0 = values[4 * top + 3];
        const n1 = values[4 * (top + columnStep) + 3];
        const n2 = values[4 * bottom + 3];
        const n3 = values[4 * (bottom + columnStep) + 3];
        const count = n0 + n1 + n2 + n3;
        const unevenness = 1 - evenness[blockIndex];
        const gain =
          (count > 0 ? (f0 * n0 + f1 * n1 + f2 * n2 + f3 * n3) / count : 1) /
          (1 + ATTENUATION * unevenness * unevenness);
        output[offset] = gain * coarseValues[offset];
        output[offset + 1] = gain * coarseValues[offset + 1];
        output[offset + 2] = gain * coarseValues[offset + 2];
        output[offset + 3] = gain * coarseValues[offset + 3];
        areas[blockIndex] = f0 + f1 + f2 + f3;
      }
    }
  }
  return {...haze, areas};
}
