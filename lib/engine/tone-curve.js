/**
 * Below this count at the reference density, the curve is a straight line to 0. The gamma curve is
 * infinitely steep there, so the sparsest areas would otherwise brighten with every pass.
 */
export const LINEAR_COUNT_THRESHOLD = 0.5;

/**
 * Evaluates alpha = (log(1 + count) · brightness / log(1 + maxCount)) ^ (1 / gamma).
 * @param {import('./tone-mapping').Tone} tone
 * @param {number} sampleCount A pixel's samples, before `tone.countScale` is applied.
 * @returns {number} 0 or more. It exceeds 1 where the pixel is overexposed.
 */
export function computeAlpha(tone, sampleCount) {
  const {countScale, maxCount, brightness, gamma} = tone;
  const count = sampleCount * countScale;
  const curveCount = Math.max(count, LINEAR_COUNT_THRESHOLD);
  const intensity =
    (Math.log1p(curveCount) * brightness) / Math.log1p(maxCount);
  return intensity ** (1 / gamma) * (count / curveCount);
}
