/** Returns the mean of red, green and blue in each cell of a `gridSize` × `gridSize` grid. */
function downsampleFrame({width, height, pixels}, gridSize) {
  const sums = new Float64Array(gridSize * gridSize);
  const channelCounts = new Uint32Array(gridSize * gridSize);
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor((y * gridSize) / height) * gridSize;
    for (let x = 0; x < width; x++) {
      const cellIndex = rowOffset + Math.floor((x * gridSize) / width);
      const offset = 4 * (y * width + x);
      sums[cellIndex] +=
        pixels[offset] + pixels[offset + 1] + pixels[offset + 2];
      channelCounts[cellIndex] += 3;
    }
  }
  return sums.map((sum, cellIndex) => sum / channelCounts[cellIndex]);
}

function subtractMean(values) {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return values.map((value) => value - mean);
}

function computeDotProduct(first, second) {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

/**
 * Compares two images of the same view. Their sizes in pixels may differ.
 * @param {import('../../lib/service-types').Frame} firstFrame
 * @param {import('../../lib/service-types').Frame} secondFrame
 * @param {number} [gridSize] Cells per side after downsampling; at most the shortest side.
 * @returns {number} The Pearson correlation of their brightness, or 0 if either is uniform.
 */
export function correlateFrames(firstFrame, secondFrame, gridSize = 32) {
  const first = subtractMean(downsampleFrame(firstFrame, gridSize));
  const second = subtractMean(downsampleFrame(secondFrame, gridSize));
  const normProduct = Math.sqrt(
    computeDotProduct(first, first) * computeDotProduct(second, second),
  );
  return normProduct === 0 ? 0 : computeDotProduct(first, second) / normProduct;
}
