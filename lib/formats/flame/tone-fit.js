import {sampleImage} from '../../engine/frame-render';
import {clampToRange, roundToDecimals} from '../../math/scalar';

const SAMPLE_COUNT = 16384;
const IMAGE_SIZE = 64;
const GAMMA_STEP = 0.1;

/** An alpha that saturates all but the darkest colors. */
const MAX_ALPHA = 10;

/** Each error is divided by the target alpha plus this, so the error of a large alpha is relative. */
const ALPHA_ERROR_FLOOR = 0.5;

/**
 * The pixel counts of a short render. Tone settings convert to and from flam3's only for a given
 * image, because only our tone mapping divides by the peak.
 * @typedef {object} CountDistribution
 * @property {{count: number, pixelCount: number}[]} groups Empty if no sample lands in the view.
 * @property {import('../../engine/exposure').Exposure} exposure
 * @property {number} densityScale Converts a count to a fraction of all samples in a unit of world area.
 */

/** Groups the nonzero pixels of `sums` by the octave of their count. */
function groupPixelCounts(sums) {
  const octaves = [];
  for (let pixelIndex = 0; pixelIndex < IMAGE_SIZE ** 2; pixelIndex++) {
    const count = sums[4 * pixelIndex + 3];
    if (count > 0) {
      const octaveIndex = Math.floor(Math.log2(count));
      octaves[octaveIndex] ??= {countSum: 0, pixelCount: 0};
      octaves[octaveIndex].countSum += count;
      octaves[octaveIndex].pixelCount++;
    }
  }
  return octaves.filter(Boolean).map(({countSum, pixelCount}) => ({
    count: countSum / pixelCount,
    pixelCount,
  }));
}

/**
 * @param {import('../../project/types').Project} project
 * @returns {CountDistribution}
 */
export function measureCountDistribution(project) {
  const {sums, sampleCount, exposure} = sampleImage(project, {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    sampleCount: SAMPLE_COUNT,
  });
  const pixelArea = (2 / (project.camera.zoom * IMAGE_SIZE)) ** 2;
  return {
    groups: groupPixelCounts(sums),
    exposure,
    densityScale: 1 / (sampleCount * pixelArea),
  };
}

/** Solves for the brightness with the least squared error at `gamma`. */
function fitBrightness(levels, gamma, brightnessRange) {
  const sumLevels = (getTerm) =>
    levels.reduce((sum, {intensity, targetAlpha, pixelCount}) => {
      const target = Math.min(MAX_ALPHA, targetAlpha);
      const weight = pixelCount / (ALPHA_ERROR_FLOOR + target) ** 2;
      return sum + weight * getTerm(intensity ** (1 / gamma), target);
    }, 0);
  const idealGain =
    sumLevels((alpha, target) => alpha * target) /
    sumLevels((alpha) => alpha ** 2);
  const brightness = roundToDecimals(
    clampToRange(idealGain ** gamma, brightnessRange),
    2,
  );
  const gain = brightness ** (1 / gamma);
  return {
    brightness,
    gamma,
    error: sumLevels((alpha, target) => (gain * alpha - target) ** 2),
  };
}

/**
 * Fits (intensity · brightness) ^ (1 / gamma) to the `targetAlpha` of each level.
 * @param {{intensity: number, targetAlpha: number, pixelCount: number}[]} levels Must not be empty.
 * @param {Record<'brightness' | 'gamma', {min: number, max: number}>} limits
 * @returns {{brightness: number, gamma: number}}
 */
export function fitTone(levels, limits) {
  const {min, max} = limits.gamma;
  const gammas = Array.from(
    {length: Math.round((max - min) / GAMMA_STEP) + 1},
    (_, index) => roundToDecimals(min + index * GAMMA_STEP, 1),
  );
  const {brightness, gamma} = gammas
    .map((candidate) => fitBrightness(levels, candidate, limits.brightness))
    .reduce((best, fit) => (fit.error < best.error ? fit : best));
  return {brightness, gamma};
}
