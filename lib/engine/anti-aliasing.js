/** The fraction of the way from a pixel's alpha to the mean alpha of its four neighbors. */
const BLUR_WEIGHT = 0.16;

/** The fraction of the way from a pixel's alpha to the alpha of its coverage. */
const COVERAGE_WEIGHT = 0.45;

/** Writes all but the first and the last cell of `row`. */
function writeAntiAliasedRow(output, {width, values}, alphas, row) {
  const rowEnd = (row + 1) * width - 1;
  for (let index = row * width + 1; index < rowEnd; index++) {
    const alpha = alphas[index];
    if (alpha > 0) {
      const left = alphas[index - 1];
      const right = alphas[index + 1];
      const above = alphas[index - width];
      const below = alphas[index + width];
      // Each step leads to the denser neighbor on its axis.
      const columnStep = right > left ? 1 : -1;
      const rowStep = below > above ? width : -width;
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
      const minCount = values[4 * minIndex + 3];
      const coverage =
        (values[4 * index + 3] - minCount) /
        (values[4 * maxIndex + 3] - minCount);
      let change = BLUR_WEIGHT * ((left + right + above + below) / 4 - alpha);
      if (coverage > 0 && coverage < 1) {
        const minAlpha = alphas[minIndex];
        change +=
          COVERAGE_WEIGHT *
          (minAlpha + coverage * (alphas[maxIndex] - minAlpha) - alpha);
      }
      output[index] = alpha + change;
    }
  }
}

/**
 * The logarithmic tone curve makes a pixel that a dense line barely touches almost as bright as the
 * line, which shows as stair steps. Besides a slight blur, this treats each pixel as partly covered
 * by its densest neighbor and otherwise by its sparsest, and mixes their alphas in that proportion.
 * @param {import('./grid').Grid} density
 * @param {Float32Array} alphas The tone curve's result for each cell of `density`.
 * @returns {Float32Array}
 */
export function antiAliasAlphas(density, alphas) {
  const output = alphas.slice();
  for (let row = 1; row < density.height - 1; row++) {
    writeAntiAliasedRow(output, density, alphas, row);
  }
  return output;
}
