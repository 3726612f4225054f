/**
 * Below this count at the reference density, the curve is a straight line to 0. The gamma curve is
 * infinitely steep there, and would turn the slightest trace of density into a visible haze.
 */
export const LINEAR_COUNT_THRESHOLD = 0.05;

/** The alpha that contrast leaves unchanged. */
const CONTRAST_PIVOT = 0.5;

/**
 * Evaluates alpha = (log(1 + count) · brightness / log(1 + maxCount)) ^ (1 / gamma).
 * @param {Pick<import('./tone').Tone, 'countScale' | 'maxCount' | 'brightness' | 'gamma'>} tone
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

/**
 * @param {number} alpha
 * @param {number} contrast 1 is neutral.
 * @returns {number} `alpha` after a power curve through `CONTRAST_PIVOT`.
 */
export function applyContrast(alpha, contrast) {
  return CONTRAST_PIVOT * (alpha / CONTRAST_PIVOT) ** contrast;
}

/**
 * An overexposed color is scaled back into range and then mixed with white, which keeps its hue. The
 * white restores part of the lightness that the scaling removed, so highlights keep their detail. A
 * pale color turns white quickly, and a saturated one slowly.
 * @param {number} overexposure The color's largest channel as a multiple of 255; more than 1.
 * @param {number} lightness The mean of its channels as a fraction of the largest.
 * @returns {number} The fraction of white, from 0 to 1.
 */
export function getHighlightWhiteness(overexposure, lightness) {
  const excess = (overexposure - 1) * lightness * lightness;
  const headroom = 1 - lightness;
  return excess / Math.sqrt(excess * excess + headroom * headroom);
}
