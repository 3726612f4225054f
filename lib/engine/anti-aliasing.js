/** The fraction of the way from a pixel's own alpha to the alpha of its coverage. */
const STRENGTH = 0.55;

/** Below this ratio of a neighborhood's counts, the tone curve is nearly linear across it. */
const MIN_EDGE_RATIO = 1.5;

/**
 * The logarithmic tone curve makes a pixel that a dense line barely touches almost as bright as the
 * line, which shows as stair steps. This treats each pixel as partly covered by its densest
 * neighbor and otherwise by its sparsest, and mixes their alphas in the same proportion.
 * @param {import('./grid').Grid} density
 * @param {Float32Array} alphas The tone curve's result for each cell of `density`.
 * @returns {Float32Array}
 */
export function antiAliasAlphas({width, height, values}, alphas) {
  const output = alphas.slice();
  const strength = STRENGTH;
  const minEdgeRatio = MIN_EDGE_RATIO;
  for (let row = 1; row < height - 1; row++) {
    const rowEnd = (row + 1) * width - 1;
    for (let index = row * width + 1; index < rowEnd; index++) {
      const alpha = alphas[index];
      if (alpha > 0) {
        const columnStep = alphas[index + 1] > alphas[index - 1] ? 1 : -1;
        const rowStep =
          alphas[index + width] > alphas[index - width] ? width : -width;
        const maxIndex =
          index +
          (alphas[index + columnStep] > alphas[index + rowStep]
            ? columnStep
            : rowStep);
        const minIndex =
          index -
          (alphas[index - columnStep] < alphas[index - rowStep]
            ? columnStep
            : rowStep);
        const count = values[4 * index + 3];
        const maxCount = values[4 * maxIndex + 3];
        const minCount = values[4 * minIndex + 3];
        if (
          maxCount > minEdgeRatio * minCount &&
          count < maxCount &&
          count > minCount
        ) {
          const coverage = (count - minCount) / (maxCount - minCount);
          const minAlpha = alphas[minIndex];
          const coverageAlpha =
            minAlpha + coverage * (alphas[maxIndex] - minAlpha);
          output[index] = alpha + strength * (coverageAlpha - alpha);
        }
      }
    }
  }
  return output;
}
