import {createGrid} from '../grid';

/** Writes one row of `output`, from left to right between each two columns of blocks. */
function replaceRowHaze(output, {width, height, values}, fractions, haze, row) {
  const {values: hazeValues, areas, width: blockColumnCount} = haze;
  // The row lies in the near blocks, which weigh 3 times as much as the far ones beside them.
  const neighborRow = row % 2 === 0 ? row - 1 : row + 1;
  const nearStart = blockColumnCount * (row >> 1);
  const farStart =
    blockColumnCount * (Math.max(0, Math.min(neighborRow, height - 1)) >> 1);
  const lastBlockColumn = blockColumnCount - 1;
  let [red, green, blue, count, area] = [0, 0, 0, 0, 0];
  let [leftRed, leftGreen, leftBlue, leftCount, leftArea] = [0, 0, 0, 0, 0];
  for (let column = -1; column < width; column++) {
    // An odd column is the first of two between the centers of the same two blocks.
    const isOdd = column & 1;
    if (isOdd) {
      const nextColumn = (column + 1) >> 1;
      const blockColumn =
        nextColumn < lastBlockColumn ? nextColumn : lastBlockColumn;
      const near = 4 * (nearStart + blockColumn);
      const far = 4 * (farStart + blockColumn);
      leftRed = red;
      leftGreen = green;
      leftBlue = blue;
      leftCount = count;
      leftArea = area;
      red = 3 * hazeValues[near] + hazeValues[far];
      green = 3 * hazeValues[near + 1] + hazeValues[far + 1];
      blue = 3 * hazeValues[near + 2] + hazeValues[far + 2];
      count = 3 * hazeValues[near + 3] + hazeValues[far + 3];
      area = 3 * areas[near >> 2] + areas[far >> 2];
    }
    const index = width * row + column;
    if (column >= 0 && (leftCount + count > 0 || fractions[index] < 1)) {
      const offset = 4 * index;
      const fraction = fractions[index];
      const leftRatio = isOdd ? 3 : 1 / 3;
      const weight =
        fraction > 0 ? fraction / (leftRatio * leftArea + area) : 0;
      const leftWeight = leftRatio * weight;
      const detail = 1 - fraction;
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
    replaceRowHaze(density.values, sums, fractions, haze, row);
  }
  return density;
}
