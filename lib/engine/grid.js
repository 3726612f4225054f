/** A smaller alpha changes no channel by as much as half of 1 in 255. */
export const MIN_VISIBLE_ALPHA = 0.0004;

/**
 * Cells in row-major order, with four values each: red, green, blue, and a count or an alpha by
 * which those three are multiplied.
 * @typedef {object} Grid
 * @property {number} width
 * @property {number} height
 * @property {Float32Array} values
 */

/**
 * @param {{width: number, height: number}} size
 * @returns {Grid} Filled with 0.
 */
export function createGrid({width, height}) {
  return {width, height, values: new Float32Array(4 * width * height)};
}

/**
 * @param {{width: number, height: number}} size
 * @returns {Grid} One cell, filled with 0, for each 2 × 2 block of `size`.
 */
export function createHalfSizeGrid({width, height}) {
  return createGrid({
    width: Math.ceil(width / 2),
    height: Math.ceil(height / 2),
  });
}

/**
 * @param {Grid} grid
 * @param {number} startRow
 * @param {number} endRow Exclusive. It can exceed the height.
 * @returns {Grid} A view that shares the memory of `grid`.
 */
export function getRows({width, height, values}, startRow, endRow) {
  return {
    width,
    height: Math.min(endRow, height) - startRow,
    values: values.subarray(4 * width * startRow, 4 * width * endRow),
  };
}

/**
 * Sums each block of 2 × 2 cells. The last block of an odd side overlaps the one before it.
 * @param {Grid} grid
 * @returns {Grid}
 */
export function downsampleGrid({width, height, values}) {
  const output = createHalfSizeGrid({width, height});
  const sums = output.values;
  const lastColumn = Math.max(0, width - 2);
  const columnStep = width > 1 ? 4 : 0;
  const rowStep = height > 1 ? 4 * width : 0;
  let offset = 0;
  for (let row = 0; row < height; row += 2) {
    const rowOffset = rowStep * Math.min(row, height - 2);
    for (let column = 0; column < width; column += 2) {
      const topLeft =
        rowOffset + 4 * (column < lastColumn ? column : lastColumn);
      const topRight = topLeft + columnStep;
      const bottomLeft = topLeft + rowStep;
      const bottomRight = topRight + rowStep;
      const count =
        values[topLeft + 3] +
        values[topRight + 3] +
        values[bottomLeft + 3] +
        values[bottomRight + 3];
      if (count > 0) {
        sums[offset] =
          values[topLeft] +
          values[topRight] +
          values[bottomLeft] +
          values[bottomRight];
        sums[offset + 1] =
          values[topLeft + 1] +
          values[topRight + 1] +
          values[bottomLeft + 1] +
          values[bottomRight + 1];
        sums[offset + 2] =
          values[topLeft + 2] +
          values[topRight + 2] +
          values[bottomLeft + 2] +
          values[bottomRight + 2];
        sums[offset + 3] = count;
      }
      offset += 4;
    }
  }
  return output;
}

/**
 * @param {Grid} grid
 * @returns {Grid} `grid` after a 3 × 3 binomial blur, which conserves the total of each channel.
 */
export function blurGrid({width, height, values}) {
  const blurred = createGrid({width, height});
  const output = blurred.values;
  const rowLength = 4 * width;
  for (let row = 0; row < height; row++) {
    const up = row > 0 ? -rowLength : 0;
    const down = row < height - 1 ? rowLength : 0;
    const rowEnd = rowLength * (row + 1);
    for (let channel = 0; channel < 4; channel++) {
      // Three column sums slide along the row.
      let offset = rowLength * row + channel;
      let current =
        values[offset + up] + 2 * values[offset] + values[offset + down];
      let previous = current;
      for (let next = offset + 4; next < rowEnd; offset = next, next += 4) {
        const following =
          values[next + up] + 2 * values[next] + values[next + down];
        const sum = previous + 2 * current + following;
        if (sum !== 0) {
          output[offset] = sum / 16;
        }
        previous = current;
        current = following;
      }
      output[offset] = (previous + 3 * current) / 16;
    }
  }
  return blurred;
}
