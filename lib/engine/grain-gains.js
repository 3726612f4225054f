import {computeAlpha} from './tone-curve';

const NEIGHBORHOOD_PIXEL_COUNT = 9;

/** With more samples in a neighborhood, the gain is within 2% of 1. */
const MAX_SAMPLE_COUNT = 96;

/** The blur leaves a lone sample's pixel a quarter of its value, which this gain restores. */
const MAX_GAIN = 4;

/** The expected alpha of one pixel when `sampleCount` samples fall at random in its neighborhood. */
function computeExpectedAlpha(alphas, sampleCount) {
  const otherPixelCount = NEIGHBORHOOD_PIXEL_COUNT - 1;
  // The binomial probability that the pixel gets `hitCount` of the samples, starting from none.
  let probability = (otherPixelCount / NEIGHBORHOOD_PIXEL_COUNT) ** sampleCount;
  let expectedAlpha = 0;
  for (let hitCount = 1; hitCount <= sampleCount; hitCount++) {
    probability *= (sampleCount - hitCount + 1) / (hitCount * otherPixelCount);
    expectedAlpha += probability * alphas[hitCount];
  }
  return expectedAlpha;
}

/**
 * Few samples fall unevenly, and the tone curve is concave, so a grainy area is darker than the
 * same area once converged. Each gain lifts a 3 × 3 neighborhood to the alpha of its mean count.
 * @param {import('./tone-mapping').Tone} tone
 * @returns {Float64Array} Indexed by the samples in the neighborhood. Beyond it, the gain is 1.
 */
export function createGrainGains(tone) {
  const alphas = new Float64Array(MAX_SAMPLE_COUNT + 1).map((_, sampleCount) =>
    computeAlpha(tone, sampleCount),
  );
  return alphas.map((_, sampleCount) => {
    if (sampleCount === 0) {
      return 1;
    }
    const meanCount = sampleCount / NEIGHBORHOOD_PIXEL_COUNT;
    return Math.min(
      MAX_GAIN,
      computeAlpha(tone, meanCount) / computeExpectedAlpha(alphas, sampleCount),
    );
  });
}
