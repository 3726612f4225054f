/** The weight of a squared color difference, in units of 255², relative to one of the counts. */
const COLOR_WEIGHT = 1 / 255 ** 2;

/** Compares the mean colors of two cells, which finds the edges that the counts do not show. */
function scoreColors(values, first, second) {
  const firstCount = values[first + 3];
  const secondCount = values[second + 3];
  if (firstCount === 0 || secondCount === 0) {
    return 0;
  }
  const red = values[first] * secondCount - values[second] * firstCount;
  const green =
    values[first + 1] * secondCount - values[second + 1] * firstCount;
  const blue =
    values[first + 2] * secondCount - values[second + 2] * firstCount;
  return (
    (COLOR_WEIGHT * (red * red + green * green + blue * blue)) /
    (firstCount * secondCount * (firstCount + secondCount))
  );
}

function writeBlurredRow(output, values, width, rowStart) {
  const {length} = values;
  const up = rowStart > 0 ? -width : 0;
  const down = rowStart + width < length ? width : 0;
  const rowEnd = rowStart + width;
  // Three column sums slide along the row.
  let current =
    values[rowStart + up] + 2 * values[rowStart] + values[rowStart + down];
  let previous = current;
  for (let index = rowStart; index < rowEnd; index++) {
    const next = index + 1;
    const following =
      next < rowEnd
        ? values[next + up] + 2 * values[next] + values[next + down]
        : current;
    output[index] = (previous + 2 * current + following) / 16;
    previous = current;
    current = following;
  }
}

/** Returns `values` after a 3 × 3 binomial blur. */
function blurScores(values, width) {
  const output = new Float32Array(values.length);
  for (let rowStart = 0; rowStart < values.length; rowStart += width) {
    writeBlurredRow(output, values, width, rowStart);
  }
  return output;
}

/** Scores the blocks that start in the even `row`. */
function writeRowScores(scores, {width, height, values}, row) {
  const rowLength = 4 * width;
  let index = (row / 2) * Math.ceil(width / 2);
  // `yN` and `xN` are the offsets of the rows and columns N cells from the block's corner.
  const y0 = rowLength * row;
  const y1 = rowLength * Math.min(row + 1, height - 1);
  const y2 = rowLength * Math.min(row + 2, height - 1);
  for (let x0 = 0; x0 < rowLength; x0 += 8, index++) {
    const x1 = x0 + 4 < rowLength ? x0 + 4 : x0;
    const x2 = x1 + 4 < rowLength ? x1 + 4 : x1;
    const n0 = values[y0 + x0 + 3];
    const n1 = values[y0 + x1 + 3];
    const n2 = values[y0 + x2 + 3];
    const n3 = values[y1 + x0 + 3];
    const n4 = values[y1 + x1 + 3];
    const n5 = values[y1 + x2 + 3];
    const n6 = values[y2 + x0 + 3];
    const n7 = values[y2 + x1 + 3];
    const n8 = values[y2 + x2 + 3];
    const sum = n0 + n1 + n2 + n3 + n4 + n5 + n6 + n7 + n8;
    // A single sample has a variance equal to its mean, too.
    if (sum > 1) {
      const squareSum =
        n0 * n0 +
        n1 * n1 +
        n2 * n2 +
        n3 * n3 +
        n4 * n4 +
        n5 * n5 +
        n6 * n6 +
        n7 * n7 +
        n8 * n8;
      const mean = sum / 9;
      const variance = (squareSum - sum * mean) / 8;
      // One pair of cells on each diagonal finds a color edge of any direction.
      scores[index] =
        variance / mean +
        scoreColors(values, y0 + x1, y1 + x0) +
        scoreColors(values, y1 + x1, y2 + x2);
    }
  }
}

/**
 * Measures how much more nearby cells differ than sampling noise explains. Under Poisson noise
 * the variance of the counts equals their mean, so a score is 1 on average in a uniform area.
 * @param {import('../grid').Grid} sums
 * @returns {Float32Array} For each 2 × 2 block, the variance around it as a multiple of the noise's.
 */
export function computeStructureScores(sums) {
  const blockColumnCount = Math.ceil(sums.width / 2);
  const scores = new Float32Array(
    blockColumnCount * Math.ceil(sums.height / 2),
  ).fill(1);
  for (let row = 0; row < sums.height; row += 2) {
    writeRowScores(scores, sums, row);
  }
  return blurScores(scores, blockColumnCount);
}
