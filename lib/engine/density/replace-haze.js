import {createGrid} from '../grid';

/**
 * Writes one row of `output`. Each column of blocks is interpolated vertically once, and kept for
 * the next iteration. Reading four blocks for each cell makes the whole filter 18% slower on Hermes.
 */
function writeRow(output, {width, height, values}, fractions, haze, row) {
  const {values: hazeValues, areas, width: blockColumnCount} = haze;
  // The row lies in the near blocks, which weigh 3 times as much as the far ones beside them.
  const neighborRow = row % 2 === 0 ? row - 1 : row + 1;
  const nearStart = blockColumnCount * (row >> 1);
  const farStart =
    blockColumnCount * (Math.max(0, Math.min(neighborRow, height - 1)) >> 1);
  let leftRed = 0;
  let leftGreen = 0;
  let leftBlue = 0;
  let leftCount = 0;
  let leftArea = 0;
  for (let column = 0, blockColumn = 0; column < width; blockColumn++) {
    const rightColumn =
      blockColumn < blockColumnCount ? blockColumn : blockColumn - 1;
    const near = 4 * (nearStart + rightColumn);
    const far = 4 * (farStart + rightColumn);
    const red = 3 * hazeValues[near] + hazeValues[far];
    const green = 3 * hazeValues[near + 1] + hazeValues[far + 1];
    const blue = 3 * hazeValues[near + 2] + hazeValues[far + 2];
    const count = 3 * hazeValues[near + 3] + hazeValues[far + 3];
    const area = 3 * areas[near >> 2] + areas[far >> 2];
    // These cells lie between the centers of the left and the right block.
    for (; column <= 2 * blockColumn && column < width; column++) {
      const index = width * row + column;
      const fraction = fractions[index];
      if (fraction < 1 || leftCount + count > 0) {
        const isInLeftBlock = column < 2 * blockColumn;
        const leftRatio = isInLeftBlock ? 3 : 1 / 3;
        const weight =
          fraction > 0 ? fraction / (leftRatio * leftArea + area) : 0;
        const leftWeight = leftRatio * weight;
        const detail = 1 - fraction;
        const offset = 4 * index;
        output[offset] =
          detail * values[offset] + leftWeight * leftRed + weight * red;
        output[offset + 1] =
          detail * values[offset + 1] + leftWeight * leftGreen + weight * green;
        output[offset + 2] =
          detail * values[offset + 2] + leftWeight * leftBlue + weight * blue;
        output[offset + 3] =
          detail * values[offset + 3] + leftWeight * leftCount + weight * count;
      }
    }
    leftRed = red;
    leftGreen = green;
    leftBlue = blue;
    leftCount = count;
    leftArea = area;
  }
}

/**
 * Replaces the haze of each cell by a bilinear interpolation of `haze`. That is divided by the
 * interpolated area, so a faint area keeps its density right up to a dense line.
 * @param {import('../grid').Grid} sums
 * @param {Float32Array} fractions The haze fraction of each cell.
 * @param {import('./extract-haze').Haze} haze
 * @returns {import('../grid').Grid}
 */
export function replaceHaze(sums, fractions, haze) {
  const density = createGrid(sums);
  for (let row = 0; row < sums.height; row++) {
    writeRow(density.values, sums, fractions, haze, row);
  }
  return density;
}
